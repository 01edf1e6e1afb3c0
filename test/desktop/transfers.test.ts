import { existsSync } from 'node:fs'
import { readdir, readFile, stat, symlink, mkdir, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { expect, test } from 'vitest'
import { connected, eventually, openWindow, plainServer } from './support'

const PATH = 'book/one.mp3'

async function downloading(files?, hostOptions?) {
  const world = await connected(files, {}, hostOptions)
  const { window, host, trackPath, control } = world
  const file = join(host.dataDir, 'downloads', PATH)
  const start = (path = PATH, index = 0) =>
    window.call('startTransfer', { path, routeId: 'home', sourcePath: `${trackPath(index)}/download` })
  const ending = async (type: string) => (await window.heard(({ event }) => event?.type === type)).event
  const asked = () => control.requests.filter(({ path }) => path.endsWith('/download'))
  async function getPart() {
    control.fault({ kind: 'stall', afterBytes: 100_000, times: 1 })
    await start()
    await eventually(async () => expect((await stat(`${file}~part`)).size).toBe(100_000))
    await window.call('pauseTransfer', { path: PATH })
  }
  return { ...world, file, start, ending, asked, getPart }
}

test('a paused transfer goes on by byte range with the present token, and only then has its name', async () => {
  const { server, control, window, file, bytes, start, ending, asked, getPart } = await downloading()
  await getPart()
  expect(await window.call('inspectFile', { path: PATH })).toBeNull()
  control.expireAccessTokens()
  await start()
  expect(await ending('failed')).toMatchObject({ reason: 'refused', status: 401 })

  await window.route(server.url, { authorization: `Bearer ${control.accessToken()}` })
  await start()
  await ending('finished')
  expect(asked().at(-1)).toMatchObject({ status: 206, headers: { range: 'bytes=99999-' } })
  expect((await readFile(file)).equals(bytes())).toBe(true)
  expect(await readdir(join(file, '..'))).toEqual(['one.mp3'])
  expect(await window.call('inspectFile', { path: PATH })).toEqual({
    sizeBytes: bytes().length,
    head: [...bytes().subarray(0, 64)],
  })
  const served = await fetch(`${window.origin}${window.root}/file/downloads/${PATH}`, {
    headers: { range: 'bytes=-9' },
  })
  expect(Buffer.from(await served.arrayBuffer())).toEqual(bytes().subarray(-9))
})

test('a partial file that is already whole is finished, not refused', async () => {
  const { file, bytes, start, ending, getPart } = await downloading()
  await getPart()
  await writeFile(`${file}~part`, bytes())
  await start()
  await ending('finished')
  expect((await readFile(file)).equals(bytes())).toBe(true)
})

test('a file replaced on the server is never spliced onto the old one', async () => {
  const { control, file, bytes, start, ending, getPart } = await downloading()
  await getPart()
  control.replaceFile('tide', 0)
  await start()
  await ending('finished')
  expect((await readFile(file)).equals(bytes())).toBe(true)
})

test('a range of another version is thrown away, even from a proxy that ignores If-Range', async () => {
  const { window, file, start, ending, getPart } = await downloading()
  await getPart()
  await window.route(
    await plainServer(({ headers }, response) => {
      const range = headers.range ? { 'content-range': 'bytes 99999-100001/100002' } : {}
      response.writeHead(headers.range ? 206 : 200, { etag: '"new"', ...range }).end('new')
    }),
  )
  await start()
  await ending('finished')
  expect(await readFile(file, 'utf8')).toBe('new')
})

test('a cut connection is a failure that keeps what has arrived', async () => {
  const { control, file, start, ending } = await downloading()
  control.fault({ kind: 'cut', times: 1 })
  await start()
  expect(await ending('failed')).toMatchObject({ reason: 'network' })
  expect([existsSync(file), existsSync(`${file}~part`)]).toEqual([false, true])
})

test.runIf(existsSync('/dev/full'))('a full disk is named as such', async () => {
  const { file, start, ending } = await downloading()
  await mkdir(join(file, '..'))
  await symlink('/dev/full', `${file}~part`)
  await start()
  expect(await ending('failed')).toMatchObject({ reason: 'no-space' })
})

test('every folder that it is handed moves at once, file by file, and removal stops a folder’s transfers', async () => {
  const { control, window, host, start, asked, trackPath } = await downloading([30, 30, 30, 30])
  control.fault({ kind: 'stall', route: '/download' })
  for (const [index, path] of ['a/1.mp3', 'a/2.mp3', 'b/1.mp3', 'c/1.mp3'].entries()) await start(path, index)
  await eventually(() => expect(asked()).toHaveLength(3))
  await window.call('pauseTransfer', { path: 'a/1.mp3' })
  await eventually(() => expect(asked()).toHaveLength(4))
  expect(asked()[3].path).toContain(trackPath(1))

  await window.call('removeFiles', { path: 'a' })
  expect(await window.call('listTransfers')).toEqual(['b/1.mp3', 'c/1.mp3'])
  expect(await window.call('listFolders')).toEqual(['b', 'c'])
  expect(existsSync(join(host.dataDir, 'downloads', 'a'))).toBe(false)
})

test('downloads go on after the window has closed, and the host leaves only when they are done', async () => {
  const { window, host, file, start } = await downloading(undefined, { graceMs: 1 })
  let finish
  await window.route(await plainServer((_, response) => (finish = () => response.end('sound'))))
  await start()
  await eventually(() => expect(finish).toBeDefined())
  await window.close()
  const next = await openWindow(host.url)
  expect(await next.call('listTransfers')).toEqual([PATH])
  await next.close()

  setTimeout(finish, 50)
  await host.unneeded
  expect(await readFile(file, 'utf8')).toBe('sound')
})
