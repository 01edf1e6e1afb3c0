import type { Directory } from 'expo-file-system'
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite'

/** A table of keys and texts, alone in its folder so that the folder can be moved or deleted whole. */
export async function openEntries(folder: Directory, sync: 'FULL' | 'NORMAL'): Promise<SQLiteDatabase> {
  folder.create({ intermediates: true, idempotent: true })
  const database = await openDatabaseAsync('entries.db', { useNewConnection: true }, folder.uri)
  try {
    await database.execAsync(`
      PRAGMA journal_mode = WAL;
      PRAGMA synchronous = ${sync};
      CREATE TABLE IF NOT EXISTS entries (key TEXT PRIMARY KEY, value TEXT NOT NULL);`)
    return database
  } catch (error) {
    await database.closeAsync()
    throw error
  }
}

/** SQLITE_CORRUPT and SQLITE_NOTADB. A full or busy disk is no reason to give up a file. */
export function isDamage(error: unknown): boolean {
  return /Error code (11|26)\b/.test(String(error))
}
