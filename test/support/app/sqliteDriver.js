/** Wraps a better-sqlite3 database in the expo-sqlite methods that the app uses. */
export function createSqliteDriver(sqlite) {
  return {
    execAsync: async (sql) => void sqlite.exec(sql),
    runAsync: async (sql, parameters) => sqlite.prepare(sql).run(parameters),
    getAllAsync: async (sql, parameters) => sqlite.prepare(sql).all(parameters),
    // The test owns the database, and may inspect it after the app has closed it.
    closeAsync: async () => {},
  };
}
