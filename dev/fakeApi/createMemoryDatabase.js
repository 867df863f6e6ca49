function matchesFields(row, fields) {
  return Object.entries(fields).every(([name, value]) => row[name] === value);
}

function copyRow(row) {
  return { ...row };
}

/** Rows are camelCase objects. `fields` selects rows by equality, and returned rows are copies. */
function createMemoryTable() {
  let rows = [];
  let lastSequenceNumber = 0;

  function listRows(fields = {}) {
    return rows.filter((row) => matchesFields(row, fields)).map(copyRow);
  }

  function insertRow(row) {
    lastSequenceNumber += 1;
    rows.push({ ...row, sequenceNumber: lastSequenceNumber });
    return copyRow(rows.at(-1));
  }

  function updateRows(fields, changes) {
    return rows
      .filter((row) => matchesFields(row, fields))
      .map((row) => copyRow(Object.assign(row, changes)));
  }

  return {
    listRows,
    insertRow,
    updateRows,
    findRow: (fields) => listRows(fields)[0] ?? null,
    upsertRow: (fields, changes) =>
      updateRows(fields, changes)[0] ?? insertRow({ ...fields, ...changes }),
    deleteRows(fields = {}) {
      const deletedRows = listRows(fields);
      rows = rows.filter((row) => !matchesFields(row, fields));
      return deletedRows;
    },
  };
}

/** Holds tables under their SQL names, each created on first use. */
export function createMemoryDatabase() {
  const tablesByName = new Map();

  return {
    getTable(name) {
      if (!tablesByName.has(name)) {
        tablesByName.set(name, createMemoryTable());
      }
      return tablesByName.get(name);
    },
    listTables: () => [...tablesByName.values()],
  };
}
