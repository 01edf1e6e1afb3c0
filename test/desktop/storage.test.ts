import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { mkdir, readdir, readFile, rename, rmdir, stat, truncate, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { buildSync } from 'esbuild'
import { expect, test } from 'vitest'
import { createDiskCache } from '../../desktop/storage/disk-cache'
import { openRowLog } from '../../desktop/storage/row-log'
import { eventually, tempDir } from './support'

const newFile = async () => join(await tempDir(), 'rows.log')

async function reopen(file: string) {
  const { entries, setAside } = await (await openRowLog(file)).load()
  return { rows: Object.fromEntries(entries), setAside }
}

test('a save cut short at any byte counts wholly or not at all, and later saves still stand', async () => {
  const file = await newFile()
  const log = await openRowLog(file)
  await log.write([
    ['a', '"ä\n"'],
    ['gone', '1'],
  ])
  const before = (await stat(file)).size
  await log.write([
    ['b', '"雪"'],
    ['gone', null],
  ])
  const whole = await readFile(file)
  expect(await reopen(file)).toEqual({ rows: { a: '"ä\n"', b: '"雪"' }, setAside: null })

  for (let length = before; length < whole.length; length++) {
    await writeFile(file, whole.subarray(0, length))
    await writeFile(`${file}.copy`, whole.subarray(0, before))
    expect(await reopen(file)).toEqual({ rows: { a: '"ä\n"', gone: '1' }, setAside: null })
  }
  await (await openRowLog(file)).write([['c', '3']])
  expect(await reopen(file)).toEqual({ rows: { a: '"ä\n"', gone: '1', c: '3' }, setAside: null })
})

test('every confirmed save survives a kill of the process, rewrites included', async () => {
  const file = await newFile()
  const writer = `${file}.cjs`
  const contents = `
    import { openRowLog } from './desktop/storage/row-log'
    openRowLog(process.argv[2]).then(async (log) => {
      for (let count = 1; ; count++) {
        await log.write([['first', String(count)], ['bulk', 'x'.repeat(90_000)], ['last', String(count)]])
        console.log(count)
      }
    })`
  buildSync({
    stdin: { contents, resolveDir: process.cwd() },
    bundle: true,
    platform: 'node',
    outfile: writer,
  })
  for (const wanted of [1, 3, 7, 12]) {
    const child = spawn(process.execPath, [writer, file])
    let confirmed = 0
    child.stdout.on('data', (text) => {
      confirmed = Number(String(text).trim().split('\n').at(-1))
      if (confirmed >= wanted) child.kill('SIGKILL')
    })
    await once(child, 'close')
    const { rows, setAside } = await reopen(file)
    expect(Number(rows.first)).toBeGreaterThanOrEqual(Math.max(wanted, confirmed))
    expect([rows.last, setAside]).toEqual([rows.first, null])
  }
})

test('a failed save rejects and changes nothing, and the next one works', async () => {
  const file = await newFile()
  const log = await openRowLog(file)
  await log.write([['a', '1']])
  await rename(file, `${file}.moved`)
  await mkdir(file)
  await expect(log.write([['a', '2']])).rejects.toThrow()
  await rmdir(file)
  await log.write([['b', '3']])
  expect((await reopen(file)).rows).toEqual({ a: '1', b: '3' })
})

test('a save writes as much to a large store as to an empty one, and the file stays bounded', async () => {
  const file = await newFile()
  const log = await openRowLog(file)
  async function growth() {
    const before = (await stat(file)).size
    await log.write([['place', '12.5']])
    return (await stat(file)).size - before
  }
  await log.write([['format', '1']])
  const whenEmpty = await growth()
  await log.write(Array.from({ length: 10_000 }, (_, index) => [`row${index}`, '"twenty characters."']))
  expect(await growth()).toBe(whenEmpty)
  for (let count = 0; count < 20; count++) await log.write([['bulk', 'x'.repeat(200_000)]])
  expect((await stat(file)).size).toBeLessThan(2_000_000)
})

test('a cache drops what was used longest ago to stay within its limit, across restarts', async () => {
  const folder = await tempDir()
  const body = Buffer.alloc(1_000)
  await createDiskCache(folder, { limitBytes: 3_500, reserveBytes: 0 }).write('a/old', body)
  const cache = createDiskCache(folder, { limitBytes: 3_500, reserveBytes: 0 })
  for (const key of ['a/used', 'a/unused', 'a/3']) await cache.write(key, body)
  await eventually(async () => expect(await readdir(folder)).toHaveLength(3))
  await cache.read('a/used')
  await cache.write('a/4', body)
  await eventually(async () => expect(await readdir(folder)).toHaveLength(3))
  expect(await Promise.all(['a/old', 'a/unused', 'a/used'].map(cache.read))).toEqual([null, null, body])
})

test('a cache removes by prefix, and treats a file cut short as missing', async () => {
  const folder = await tempDir()
  const cache = createDiskCache(folder, { limitBytes: 1e6, reserveBytes: 0 })
  const keys = ['a/list/1', 'a/list/2', 'a/Ü \n/../1', 'b/list/1', 'bb/1']
  for (const key of keys) await cache.write(key, Buffer.from(key))
  await cache.remove('a/list/')
  await cache.remove('b/')
  expect((await Promise.all(keys.map(cache.read))).filter(Boolean).map(String)).toEqual([
    'a/Ü \n/../1',
    'bb/1',
  ])
  for (const name of await readdir(folder))
    await truncate(join(folder, name), (await stat(join(folder, name))).size - 1)
  expect(await cache.read('bb/1')).toBeNull()
})

test('what was deleted is gone from the file once the log is closed', async () => {
  const file = await newFile()
  const log = await openRowLog(file)
  await log.write([
    ['kept', '1'],
    ['history', '"A Private Title"'],
  ])
  await log.write([['history', null]])
  await log.close()
  expect(await readFile(file, 'utf8')).not.toContain('Private')
  expect(await reopen(file)).toEqual({ rows: { kept: '1' }, setAside: null })
})
