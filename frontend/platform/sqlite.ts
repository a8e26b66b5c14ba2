import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { Platform } from 'react-native';

// Both make a commit durable with the fewest writes. The browser's file system has no WAL.
const JOURNAL = Platform.select({
  web: 'PRAGMA locking_mode = EXCLUSIVE; PRAGMA journal_size_limit = 0; PRAGMA temp_store = MEMORY',
  default: 'PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL',
});

export async function openDatabase(name: string): Promise<SQLiteDatabase> {
  const database = await openDatabaseAsync(`${name}.db`);
  await database.execAsync(JOURNAL);
  return database;
}

export async function eraseDatabase(name: string): Promise<void> {
  // Opening first makes sure that there is a file to delete, and folds in any journal left behind.
  await (await openDatabase(name)).closeAsync();
  await deleteDatabaseAsync(`${name}.db`);
}
