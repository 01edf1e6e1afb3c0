import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import { Directory, Paths } from 'expo-file-system'
import { openDatabaseAsync } from 'expo-sqlite'
import { createStorage } from '@/platform/phone/storage'
import { launchPhone } from './support/phone'
import { killProcess } from './support/system'

const FIXTURES = join(__dirname, '../fixtures')
const STORES = readdirSync(FIXTURES).filter((name) => name.startsWith('store-'))

test.each(STORES)("The saved %s opens whole from the phone's database", async (store) => {
  const read = (file: string) => readFileSync(join(FIXTURES, store, file), 'utf8')
  const phone = await launchPhone({ user: null, url: null })
  await phone.goOffline()
  killProcess()
  const database = await openDatabaseAsync('entries.db', {}, new Directory(Paths.document, 'store').uri)
  await database.execAsync(`DROP TABLE entries; ${read('entries.sql')}`)

  const { entries } = await createStorage({ nowMs: Date.now }).load()
  expect(Object.fromEntries(entries)).toEqual(JSON.parse(read('rows.json')))

  await phone.restart()
  expect(phone.core.storage.setAside.get()).toBeNull()
  expect(phone.core.player.positionSec.get()).toBe(200)
  expect(phone.core.sync.state(phone.core.accounts.activeId.get()).get().waiting).toBe(6)
})
