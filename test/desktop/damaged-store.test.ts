import { readFile, rm, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { expect, test } from 'vitest'
import { openRowLog } from '../../desktop/storage/row-log'
import { openWindow, tempDir, testHost } from './support'

const ROWS = { a: 'first', b: 'second', c: 'third' }
const edit = (file: string, change: (text: string) => string) =>
  readFile(file, 'utf8').then((text) => writeFile(file, change(text)))

async function savedLog() {
  const file = join(await tempDir(), 'rows.log')
  const log = await openRowLog(file)
  await log.write([['b', 'outdated']])
  for (const row of Object.entries(ROWS)) await log.write([row])
  return { file, log }
}

async function reopen(file: string) {
  const { entries, ...found } = await (await openRowLog(file)).load()
  return { rows: Object.fromEntries(entries), ...found }
}

test('a log that is cut anywhere, or has any one byte wrong, is reported and wholly restored', async () => {
  const { file } = await savedLog()
  const whole = await readFile(file)
  for (let offset = 0; offset < whole.length; offset += 3) {
    const flipped = Buffer.from(whole)
    flipped[offset] ^= 1
    for (const damaged of [whole.subarray(0, offset), flipped]) {
      await Promise.all([writeFile(file, damaged), writeFile(`${file}.copy`, whole)])
      expect(await reopen(file), `at ${offset}`).toMatchObject({ rows: ROWS, damage: 'repaired' })
    }
  }
}, 120_000)

test('a damaged log is set aside untouched, and reported once', async () => {
  const { file } = await savedLog()
  await edit(file, (text) => text.replace('second', 'secund'))
  const damaged = await readFile(file, 'utf8')
  expect(await readFile((await reopen(file)).setAside, 'utf8')).toBe(damaged)
  expect(await reopen(file)).toEqual({ rows: ROWS, setAside: null })
})

test('a deleted log comes back from its copy, also when it goes while the app runs', async () => {
  const { file, log } = await savedLog()
  await rm(file)
  await log.write([['d', 'fourth']])
  await rm(file)
  expect(await reopen(file)).toEqual({ rows: { ...ROWS, d: 'fourth' }, setAside: null, damage: 'repaired' })
})

test('two logs that are damaged in different places give the newest of each row', async () => {
  const { file } = await savedLog()
  await edit(file, (text) => text.replace('second', 'secund'))
  await edit(`${file}.copy`, (text) => text.replace('third', 'thurd'))
  expect(await reopen(file)).toMatchObject({ rows: ROWS, damage: 'partly-lost' })
})

test('a damaged copy is made anew without a word', async () => {
  const { file } = await savedLog()
  await writeFile(`${file}.copy`, 'noise')
  const log = await openRowLog(file)
  expect((await log.load()).damage).toBeUndefined()
  await log.close()
  await rm(file)
  expect((await reopen(file)).rows).toEqual(ROWS)
})

test('a folder that has lost both logs says so, and a new one does not', async () => {
  const first = await testHost()
  expect((await openWindow(first.url)).welcome.stored.damage).toBeUndefined()
  await first.close()
  for (const name of ['rows.log', 'rows.log.copy']) await rm(join(first.dataDir, name))
  const second = await testHost({ dataDir: first.dataDir })
  expect((await openWindow(second.url)).welcome.stored.damage).toBe('partly-lost')
})
