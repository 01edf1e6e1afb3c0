import { screen } from '@testing-library/react-native'
import { createPorts } from '@/platform/create-ports'
import { dumpDatabase } from './support/doubles/sqlite'
import { handset } from './support/handset'
import { launchPhone } from './support/phone'

const MAIN = '/app/documents/store/entries.db'
const COPY = '/app/documents/store-copy/entries.db'
const ROWS = { a: '"first"', b: '"second"' }

function damage(path: string, change: (bytes: Buffer) => Buffer) {
  handset.files.set(path, change(Buffer.from(dumpDatabase(handset.files.get(path)))))
}
const misspell = (bytes: Buffer) =>
  Buffer.from(bytes.toString('latin1').replaceAll('second', 'secund'), 'latin1')

async function reopen() {
  const { storage } = await createPorts()
  const { entries, damage } = await storage.load()
  return { storage, found: { rows: Object.fromEntries(entries), damage } }
}

test.each([
  ['is cut', () => damage(MAIN, (bytes) => bytes.subarray(0, bytes.length * 0.3))],
  ['is emptied', () => damage(MAIN, () => Buffer.alloc(0))],
  ['is deleted', () => handset.files.delete(MAIN)],
  ['has one wrong byte', () => damage(MAIN, misspell)],
])('a store that %s is reported and restored from its copy', async (_, harm) => {
  await (await reopen()).storage.write(Object.entries(ROWS))
  harm()
  const { storage, found } = await reopen()
  expect(found).toEqual({ rows: ROWS, damage: 'repaired' })
  await storage.write([['c', '3']])
  expect((await reopen()).found).toEqual({ rows: { ...ROWS, c: '3' } })
})

test('a wrong byte in the copy never reaches the store', async () => {
  await (await reopen()).storage.write(Object.entries(ROWS))
  damage(COPY, misspell)
  expect((await reopen()).found).toEqual({ rows: ROWS })
})

test('the catalogue leaves a reserve, and is given up for a save', async () => {
  const { storage, cache } = await createPorts()
  await cache.write('k', 'v')
  handset.freeBytes = 3_700_000
  await expect(cache.write('l', 'v')).rejects.toThrow('too full')
  handset.freeBytes = 0
  await expect(storage.write([['a', '1']])).rejects.toThrow('full')
  expect(handset.folders.has('/app/cache/catalogue')).toBe(false)
})

test('Welcome reports a store of which nothing could be read', async () => {
  handset.folders.add('/app/documents/store')
  handset.files.set(MAIN, Buffer.from('not a database '.repeat(100)))
  await launchPhone({ user: null })
  expect(screen.getByText('Some stored data was damaged')).toBeOnTheScreen()
})
