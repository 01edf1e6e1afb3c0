import { Directory, Paths } from 'expo-file-system'
import { Image } from 'expo-image'
import type { SQLiteDatabase } from 'expo-sqlite'
import type { Cache } from '@/core/ports'
import { isDamage, openEntries } from './database'

/** The free space that the catalogue leaves to saves. */
const RESERVE_BYTES = 20_000_000

export function createCache(): Cache & { clear(): Promise<void> } {
  const folder = new Directory(Paths.cache, 'catalogue')
  let opening: Promise<SQLiteDatabase> | null = null

  async function query<Result>(
    statement: (database: SQLiteDatabase) => Promise<Result>,
    mayStartOver = true,
  ): Promise<Result> {
    const opened = (opening ??= openEntries(folder, 'NORMAL'))
    let database: SQLiteDatabase | undefined
    try {
      database = await opened
      return await statement(database)
    } catch (error) {
      const damaged = isDamage(error)
      if (opening === opened && (damaged || !database)) {
        opening = null
        if (damaged) folder.delete()
      }
      if (damaged && mayStartOver) return query(statement, false)
      throw error
    }
  }

  return {
    async read(key) {
      const row = await query((database) =>
        database.getFirstAsync<{ value: string }>('SELECT value FROM entries WHERE key = ?', key),
      )
      return row?.value ?? null
    },
    async write(key, text) {
      if (Paths.availableDiskSpace - text.length < RESERVE_BYTES)
        throw new Error('The disk is too full to cache more.')
      await query((database) => database.runAsync('INSERT OR REPLACE INTO entries VALUES (?, ?)', key, text))
    },
    /** Deletes the files, covers included, since deleting rows needs space and frees none. */
    async clear() {
      const opened = opening
      opening = null
      await opened?.then((database) => database.closeAsync()).catch(() => {})
      if (folder.exists) folder.delete()
      await Image.clearDiskCache()
    },
    async remove(prefix) {
      await query((database) => database.runAsync('DELETE FROM entries WHERE instr(key, ?) = 1', prefix))
    },
  }
}
