/** Matches the elements of one JSON array parameter, which has no limit on its element count. */
export const IN_JSON_ARRAY = 'IN (SELECT value FROM json_each(?))';

/**
 * Inserts `rows` with one statement. Every call crosses the native bridge, so this is an order of
 * magnitude faster than one INSERT per row. `table`, `columns` and `onConflict` must be constants.
 */
export async function insertRows(transaction, { table, columns, onConflict = '' }, rows) {
  if (rows.length === 0) return;
  const expressions = columns.map((_column, index) => `value ->> ${index}`);
  // SQLite needs the WHERE clause to tell ON CONFLICT from a join constraint.
  await transaction.run(
    `INSERT INTO ${table} (${columns}) SELECT ${expressions} FROM json_each(?) WHERE true ${onConflict}`,
    [JSON.stringify(rows.map((row) => columns.map((column) => row[column])))],
  );
}
