import type { SQLiteDatabase } from "expo-sqlite";

import type { SqlConnection } from "../databaseStorage";

export function toSqlConnection(database: SQLiteDatabase): SqlConnection {
  return {
    execute: (script) => database.execAsync(script),
    run: async (sql, parameters) => (await database.runAsync(sql, parameters)).changes,
    getAll: (sql, parameters) => database.getAllAsync(sql, parameters),
    close: () => database.closeAsync(),
  };
}
