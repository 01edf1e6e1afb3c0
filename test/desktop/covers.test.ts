import { readFileSync } from 'node:fs'
import { readdir, readFile, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { expect, test } from 'vitest'
import { isWholePicture } from '../../desktop/relay/whole-picture'
import { openWindow, plainServer, testHost } from './support'

const WEBP = readFileSync('demo-server/demo/assets/covers/tide.webp')
const PATH = '/api/items/tide/cover?ts=1'

async function serving(replies: Buffer[]) {
  const host = await testHost()
  const window = await openWindow(host.url)
  const reply = (_, response) => response.setHeader('content-type', 'image/webp').end(replies.shift())
  await window.route(await plainServer(reply))
  const cover = async () => Buffer.from(await (await window.cover(PATH)).arrayBuffer())
  return { window, cover, folder: join(host.dataDir, 'cache', 'covers') }
}

test.each([WEBP, readFileSync('assets/favicon.png')])(
  'no part of a picture passes for the whole (%#)',
  (picture) => {
    expect(isWholePicture(picture)).toBe(true)
    for (const length of [0, 4, 12, 100, picture.length - 1]) {
      expect(isWholePicture(picture.subarray(0, length))).toBe(false)
    }
  },
)

test('a cover that comes empty or cut is asked for again, and neither the host nor the browser keeps it', async () => {
  const cut = WEBP.subarray(0, 500)
  const { window, cover } = await serving([Buffer.alloc(0), cut, Buffer.alloc(0), WEBP])
  expect((await window.cover(PATH)).headers.get('cache-control')).toBe('no-store')
  expect(await cover()).toEqual(WEBP)
  expect(await cover()).toEqual(WEBP)
})

test('an empty cover that an earlier version cached is replaced', async () => {
  const { cover, folder } = await serving([WEBP, WEBP])
  await cover()
  const file = join(folder, (await readdir(folder))[0])
  await writeFile(file, `${(await readFile(file, 'latin1')).split(' ')[0]} 0\n`)
  expect(await cover()).toEqual(WEBP)
})
