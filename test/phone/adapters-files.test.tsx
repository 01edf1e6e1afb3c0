import { onIos, onlyOn, signIn, start, startServer, trackPaths } from './support/adapters'
import { handset } from './support/handset'
import { killProcess, setLink } from './support/system'
import { pass } from './support/time'

beforeEach(startServer)

describe('Files', () => {
  const path = 'book/one.mp3'
  const transfer = (more = {}) => ({
    path,
    routeId: 'home',
    sourcePath: `${trackPaths()[0]}/download`,
    allowCellular: true,
    ...more,
  })
  const original = () => Buffer.from(handset.server.control.fileBytes('tide', 0))
  const saved = () => Buffer.from(handset.files.get(`/app/documents/downloads/${path}`) ?? [])
  const downloadsOnDisk = () => [...handset.files.keys()].filter((name) => name.includes('/downloads/'))
  const ranges = () =>
    handset.server.control.requests
      .map(({ headers }) => headers.range)
      .filter((range) => range !== 'bytes=0-0')

  async function halfway() {
    handset.transferBytesPerSec = original().length / 10
    const app = await start()
    await app.files.start(transfer())
    await pass(5)
    return app
  }

  test('a file appears only when it is whole, and leaves nothing else behind', async () => {
    const app = await halfway()
    expect(await app.files.inspect(path)).toBeNull()
    expect(app.last('progressed').receivedBytes).toBeGreaterThan(0)
    await pass(6)
    expect(app.last('finished')).toEqual({ type: 'finished', path })
    expect(await app.files.inspect(path)).toEqual({
      sizeBytes: original().length,
      head: Uint8Array.from(original().subarray(0, 64)),
    })
    expect(downloadsOnDisk()).toEqual([app.files.source(path).uri.replace('file://', '')])
    expect(await app.files.folders()).toEqual(['book'])
  })

  test('a paused transfer continues by range after a restart', async () => {
    await (await halfway()).files.pause(path)
    killProcess()
    const app = await start()
    expect(await app.files.reattach()).toEqual([])
    await app.files.start(transfer())
    await pass(6)
    expect(saved().equals(original())).toBe(true)
    expect(ranges()).toEqual([undefined, expect.stringMatching(/^bytes=[1-9]/)])
  })

  test('a transfer survives a kill: iOS goes on by itself, and Android continues the file', async () => {
    await halfway()
    killProcess()
    const app = await start()
    expect(await app.files.reattach()).toEqual(onIos ? [path] : [])
    if (!onIos) await app.files.start(transfer())
    await pass(6)
    expect(app.all('finished')).toHaveLength(1)
    expect(saved().equals(original())).toBe(true)
  })

  test('after its token has expired, Android continues a file and iOS fetches it again', async () => {
    const app = await halfway()
    await app.files.pause(path)
    handset.server.control.expireAccessTokens()
    await signIn(app)
    await app.files.start(transfer())
    await pass(6)
    expect(app.all('failed')).toEqual(onIos ? [{ type: 'failed', path, reason: 'refused', status: 401 }] : [])
    if (onIos) await app.files.start(transfer())
    await pass(onIos ? 11 : 0)
    expect(saved().equals(original())).toBe(true)
  })

  test('a paused transfer goes on at the new address, never the old', async () => {
    const app = await halfway()
    await app.files.pause(path)
    await signIn(app, 'https://away.test')
    await app.files.start(transfer())
    expect([...handset.transfers.values()].map(({ options }) => new URL(options.url).host)).toEqual([
      'away.test',
    ])
  })

  test('a transfer paused before its first byte still runs when started again', async () => {
    const { files } = await start()
    await Promise.all([files.start(transfer()), files.pause(path), files.start(transfer())])
    await pass(1)
    expect(saved().equals(original())).toBe(true)
  })

  onlyOn('android')('a file whose source has changed is not spliced onto the old part', async () => {
    const app = await halfway()
    await app.files.pause(path)
    expect(handset.transfers.size).toBe(0)
    const sourcePath = `${trackPaths()[1]}/download`
    handset.files.set(`/app/documents/downloads/${path}.version`, Buffer.from('W/"older"'))
    await app.files.start(transfer({ sourcePath }))
    await pass(11)
    expect(saved().equals(Buffer.from(handset.server.control.fileBytes('tide', 1)))).toBe(true)
  })

  onlyOn('android')('a file that arrived whole while the app was dead is not asked for again', async () => {
    await halfway()
    killProcess()
    handset.transfers.clear()
    handset.files.set(`/app/documents/downloads/${path}.part`, original())
    const app = await start()
    await app.files.start(transfer())
    expect(app.events).toEqual([{ type: 'finished', path }])
    expect(ranges()).toHaveLength(1)
  })

  test('a Wi-Fi only transfer waits on cellular', async () => {
    const app = await start()
    setLink('cellular')
    await app.files.start(transfer({ allowCellular: false }))
    await pass(2)
    expect(ranges()).toEqual([])
    setLink('wifi')
    await pass(1)
    expect(app.all('finished')).toHaveLength(1)
  })

  test('a refusal and a full disk are named, and leave no file', async () => {
    const app = await start()
    const restore = handset.server.control.fault({ kind: 'status', status: 403 })
    await app.files.start(transfer())
    await pass(1)
    restore()
    handset.freeBytes = 1000
    await app.files.start(transfer())
    await pass(1)
    expect(app.all('failed')).toMatchObject([{ reason: 'refused', status: 403 }, { reason: 'no-space' }])
    expect(await app.files.inspect(path)).toBeNull()
  })

  test.each([path, 'book'])(
    'removing %s ends its transfer, running or paused, and its partial file',
    async (target) => {
      for (const paused of [false, true]) {
        const app = await halfway()
        if (paused) await app.files.pause(path)
        await app.files.remove('boo')
        expect(handset.transfers.size + downloadsOnDisk().length).toBeGreaterThan(0)
        await app.files.remove(target)
        await pass(6)
        expect([...handset.transfers.keys(), ...downloadsOnDisk()]).toEqual([])
      }
    },
  )

  onlyOn('ios')('an app woken by a transfer has time to hand over more before it sleeps', async () => {
    const { files } = await start()
    await files.start(transfer())
    await pass(5)
    expect(handset.sleepRequests).toBe(0)
    await pass(20)
    expect(handset.sleepRequests).toBe(1)
  })

  test('a path cannot leave the downloads folder', async () => {
    const { files } = await start()
    await expect(files.remove('../store')).rejects.toThrow("Not a download's path")
  })
})
