import { type Directory, File } from 'expo-file-system'
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite'

const FILE_NAME = 'entries.db'

async function connect(folder: Directory, setUp: string): Promise<SQLiteDatabase> {
  const database = await openDatabaseAsync(FILE_NAME, { useNewConnection: true }, folder.uri)
  try {
    await database.execAsync(setUp)
    return database
  } catch (error) {
    await database.closeAsync()
    throw error
  }
}

/** A table of keys and texts, alone in its folder so that the folder can be moved or deleted whole. */
export async function openEntries(folder: Directory, sync: 'FULL' | 'NORMAL'): Promise<SQLiteDatabase> {
  folder.create({ intermediates: true, idempotent: true })
  const setUp = `
    PRAGMA journal_mode = WAL;
    PRAGMA synchronous = ${sync};
    CREATE TABLE IF NOT EXISTS entries (key TEXT PRIMARY KEY, value TEXT NOT NULL);`
  try {
    return await connect(folder, setUp)
  } catch (error) {
    if (isDamage(error)) throw error
    // Even to read, SQLite needs 32 kB of disk for its log's index, unless this connection is the only one.
    return connect(folder, `PRAGMA locking_mode = EXCLUSIVE; ${setUp}`)
  }
}

export const holdsData = (folder: Directory) =>
  [FILE_NAME, `${FILE_NAME}-wal`].some((name) => (new File(folder, name).size ?? 0) > 0)

/** SQLITE_CORRUPT and SQLITE_NOTADB. A full or busy disk is no reason to give up a file. */
export const isDamage = (error: unknown) => /Error code (11|26)\b/.test(String(error))

/** SQLITE_FULL, and the errors of input, output and opening that a full disk also gives. */
export const mayBeFullDisk = (error: unknown) => /Error code (10|13|14)\b|ENOSPC|space/i.test(String(error))
