/** Inserts rows, whose keys are column names of tableName, in one statement. */
export async function insertRows(transaction, tableName, rows) {
  if (rows.length === 0) {
    return;
  }
  const columnList = Object.keys(rows[0]).join(', ');
  await transaction.queryRows(
    `INSERT INTO ${tableName} (${columnList})
     SELECT ${columnList} FROM json_populate_recordset(NULL::${tableName}, $1)`,
    [JSON.stringify(rows)],
  );
}
