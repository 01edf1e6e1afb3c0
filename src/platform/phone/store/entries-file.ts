import { Directory, Paths } from 'expo-file-system'
import type { SQLiteDatabase } from 'expo-sqlite'
import { holdsData, isDamage, openEntries } from '../database'

const READ = 'SELECT json_group_object(CAST(key AS TEXT), CAST(value AS TEXT)) AS json FROM entries'
const SAVE = `INSERT OR REPLACE INTO entries
  SELECT key, value FROM json_each(?) WHERE type != 'null'`
const DELETE = `DELETE FROM entries
  WHERE key IN (SELECT key FROM json_each(?) WHERE type = 'null')`

export type Changes = Iterable<readonly [key: string, json: string | null]>

/** One database of the store. Its calls must not overlap, since a connection holds one transaction at a time. */
export function createEntriesFile(folderName: string, sync: 'FULL' | 'NORMAL') {
  const folder = () => new Directory(Paths.document, folderName)
  let database: SQLiteDatabase | null = null
  const open = async () => (database ??= await openEntries(folder(), sync))

  async function close() {
    await database?.closeAsync().catch(() => {})
    database = null
  }

  return {
    /** All rows as one JSON object, which crosses into JavaScript faster than a row each. Null when damaged. */
    async read(): Promise<string | null> {
      try {
        return (await (await open()).getFirstAsync<{ json: string }>(READ))?.json ?? null
      } catch (error) {
        if (isDamage(error)) return null
        if (holdsData(folder())) throw error
        return '{}'
      }
    },

    async save(changes: Changes, { replacesAll = false } = {}) {
      const json = JSON.stringify(Object.fromEntries(changes))
      const opened = await open()
      try {
        await opened.execAsync('BEGIN')
        if (replacesAll) await opened.runAsync('DELETE FROM entries')
        await opened.runAsync(SAVE, json)
        await opened.runAsync(DELETE, json)
        await opened.execAsync('COMMIT')
      } catch (error) {
        // On a full disk SQLite has rolled back already, and expo-sqlite's helper would throw that in place of the cause.
        await opened.execAsync('ROLLBACK').catch(() => {})
        throw error
      }
    },

    async moveTo(newName: string) {
      await close()
      if (folder().exists) folder().rename(newName)
    },

    async delete() {
      await close()
      if (folder().exists) folder().delete()
    },
  }
}
