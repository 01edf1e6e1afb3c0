import initSqlJs from 'sql.js/dist/sql-wasm.js'
import { handset } from '../handset'
import { pathOfUri, writeFile } from './file-system'

const CODES = { 'file is not a database': 26, 'database disk image is malformed': 11 }

let SQL
/** A file's engine stays with its bytes, so it moves and goes with them. */
const engines = new WeakMap()

export async function loadSqlite() {
  SQL = await initSqlJs()
}

export const dumpDatabase = (bytes: Uint8Array) => engines.get(bytes)?.export()

/** Real SQLite, behind expo-sqlite's calls. */
export async function openDatabaseAsync(name: string, _options, directory: string) {
  const path = `${pathOfUri(directory)}/${name}`
  if (!handset.files.has(path)) writeFile(path, new Uint8Array())
  const bytes = handset.files.get(path)
  if (!engines.has(bytes)) engines.set(bytes, new SQL.Database(bytes))
  const engine = engines.get(bytes)
  const { process } = handset
  try {
    engine.run('ROLLBACK')
  } catch {
    // No killed process left a transaction open.
  }

  async function query(sql: string, ...params) {
    await (process.alive ? undefined : new Promise(() => {}))
    if (handset.freeBytes <= 0 && /^(INSERT|DELETE)/.test(sql)) {
      throw new Error('Error code 13: database or disk is full')
    }
    try {
      const { columns = [], values = [] } = engine.exec(sql, params.length > 0 ? params : null)[0] ?? {}
      return values.map((row) => Object.fromEntries(columns.map((column, index) => [column, row[index]])))
    } catch (error) {
      throw new Error(`Error code ${CODES[error.message] ?? 1}: ${error.message}`)
    }
  }

  return {
    execAsync: query,
    runAsync: query,
    getAllAsync: query,
    getFirstAsync: async (sql, ...params) => (await query(sql, ...params))[0] ?? null,
    async withTransactionAsync(task) {
      try {
        await query('BEGIN')
        await task()
        await query('COMMIT')
      } catch (error) {
        await query('ROLLBACK').catch(() => {})
        throw error
      }
    },
    async closeAsync() {},
  }
}
