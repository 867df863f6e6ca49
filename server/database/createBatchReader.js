import DataLoader from 'dataloader';

/** Returns a statement that runs text once for each record in its JSON parameter. */
function buildBatchText({ text, parameterTypes }) {
  const columns = parameterTypes.map((type, index) => `parameter_${index + 1} ${type}`);
  const rowQuery = text.replace(/\$(\d+)/g, 'batch.parameter_$1');
  return `
    SELECT batch.index AS "batchIndex", result.*
    FROM json_to_recordset($1) AS batch (index integer, ${columns.join(', ')}),
      LATERAL (SELECT * FROM (${rowQuery}) AS row_query LIMIT 1) AS result`;
}

function buildBatchRecord(values, index) {
  const record = { index };
  for (const [valueIndex, value] of values.entries()) {
    record[`parameter_${valueIndex + 1}`] = value;
  }
  return record;
}

/**
 * Returns readRow(values), which resolves to the first row of query, or null. The calls of one turn
 * of the event loop share a round trip, and fail together. Nothing is cached.
 */
export function createBatchReader(queryRows, query) {
  const batchText = buildBatchText(query);

  async function readBatch(valueLists) {
    const records = valueLists.map(buildBatchRecord);
    const rows = valueLists.map(() => null);
    for (const { batchIndex, ...row } of await queryRows(batchText, [JSON.stringify(records)])) {
      rows[batchIndex] = row;
    }
    return rows;
  }

  const loader = new DataLoader(readBatch, { batchScheduleFn: setImmediate, cache: false });
  return (values) => loader.load(values);
}
