import { Directory, Paths } from 'expo-file-system'
import type { SQLiteDatabase } from 'expo-sqlite'
import { createTurns } from '@/core/model/turns'
import type { Clock, Storage } from '@/core/ports'
import { isDamage, openEntries } from './database'

const SAVE = `INSERT OR REPLACE INTO entries
  SELECT key, value FROM json_each(?) WHERE type != 'null'`
const DELETE = `DELETE FROM entries
  WHERE key IN (SELECT key FROM json_each(?) WHERE type = 'null')`

export function createStorage(clock: Clock): Storage {
  const folder = () => new Directory(Paths.document, 'store')
  let database: SQLiteDatabase | null = null
  const inTurn = createTurns()

  async function open() {
    return (database ??= await openEntries(folder(), 'FULL'))
  }

  async function save(json: string) {
    const opened = await open()
    await opened.withTransactionAsync(async () => {
      await opened.runAsync(SAVE, json)
      await opened.runAsync(DELETE, json)
    })
  }

  return {
    async load() {
      try {
        const rows = await (await open()).getAllAsync<{ key: string; value: string }>('SELECT * FROM entries')
        return { entries: rows.map(({ key, value }) => [key, value]), setAside: null }
      } catch (error) {
        if (!isDamage(error)) throw error
        await database?.closeAsync()
        database = null
        const setAside = `store-damaged-${clock.nowMs()}`
        folder().rename(setAside)
        return { entries: [], setAside }
      }
    },
    // One connection holds one transaction at a time.
    write: (changes) => inTurn(() => save(JSON.stringify(Object.fromEntries(changes)))),
  }
}
