import type { Database, SqlJsStatic } from 'sql.js';

/** expo-sqlite's async API over a real SQLite in memory. */
export function connectionTo(database: Database) {
  const getAllAsync = async (sql, params = []) => {
    const statement = database.prepare(sql, params);
    try {
      const rows = [];
      while (statement.step()) rows.push(statement.getAsObject());
      return rows;
    } finally {
      statement.free();
    }
  };
  return {
    execAsync: async (sql) => void database.exec(sql),
    runAsync: getAllAsync,
    getAllAsync,
    closeAsync: async () => database.close(),
  };
}

export const memoryConnection = (sqlite: SqlJsStatic) => connectionTo(new sqlite.Database());
