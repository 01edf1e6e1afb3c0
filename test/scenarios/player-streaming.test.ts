import { describe, expect, test } from 'vitest'
import { createListener } from '../fakes/listener'

const isTranscode = ({ source }) => source.uri.includes('/hls/')

describe.each([
  ['a player that reports errors', true],
  ['a player that only falls silent', false],
])('with timers frozen and %s', (_, reportsErrors) => {
  async function locked(options = {}) {
    const listener = await createListener(options)
    listener.device.audio.traits.reportsErrors = reportsErrors
    listener.device.setLocked(true)
    return listener
  }

  test('a stream plays through three files on 20 s tokens with no extra tap', async () => {
    const { play, heard, row } = await locked({ server: { accessTokenSec: 20 } })
    await play('bells', 94)
    expect([heard().playedSec, row('bells').finishedAtMs]).toEqual([
      expect.closeTo(90, 0),
      expect.any(Number),
    ])
  })

  test('after a pause that outlasts the token, a seek beyond the buffer plays at the right place', async () => {
    const { player, play, wait, heard } = await locked({ server: { accessTokenSec: 20 } })
    await play('bells', 5)
    player.pause()
    await wait(40)
    player.resume()
    player.seek(70)
    await wait(5)
    expect([heard().phase, heard().positionSec]).toEqual(['playing', expect.closeTo(75, 0)])
  })

  test.each(['/', '/file/'])(
    'when connections to %s are reset it waits, then resumes by itself at the last second heard',
    async (route) => {
      const { player, play, wait, heard, phase, control } = await locked()
      await play('long', 5)
      const restore = control.fault({ kind: 'reset', route })
      await wait(90)
      expect([phase(), player.positionSec.get()]).toEqual(['waiting', expect.closeTo(20)])
      restore()
      await wait(40)
      expect([phase(), isTranscode(heard())]).toEqual(['playing', false])
      player.pause()
      await wait(1)
      expect(heard().positionSec).toBeCloseTo(heard().playedSec, 0)
      expect(control.stats().totalTime).toBeCloseTo(heard().playedSec, -0.3)
    },
  )

  test('a file that turns out not to decode is transcoded from the same place', async () => {
    const { device, play, heard } = await locked()
    device.audio.traits.failsToDecode = ({ uri }) => uri.includes('/file/')
    await play('weir', 70, { fromSec: 120 })
    expect([heard().phase, isTranscode(heard())]).toEqual(['playing', true])
    expect(heard().positionSec - heard().playedSec).toBeCloseTo(120)
  })

  test('when nothing decodes there is a plain error, and the position is kept', async () => {
    const { device, player, play, phase, row } = await locked()
    device.audio.traits.failsToDecode = () => true
    await play('weir', 150, { fromSec: 120 })
    expect([phase(), player.failure.get().cause.kind, row('weir').positionSec]).toEqual([
      'failed',
      'unplayable',
      120,
    ])
  })

  test('a transcode outlives a restart of the server', async () => {
    const { play, wait, heard, server } = await locked()
    await play('lossless', 5)
    server.restart()
    await wait(60)
    expect([heard().phase, heard().positionSec]).toEqual(['playing', expect.closeTo(heard().playedSec, 0)])
    expect(heard().positionSec).toBeGreaterThan(50)
  })
})

test('an unsupported codec starts a server transcode at the saved position', async () => {
  const { device, play, wait, heard, control } = await createListener({ server: { hlsMisses: 3 } })
  control.listen('lossless', { toSec: 120, listenedSec: 120 })
  device.core.progress.check(device.ref('lossless'))
  await wait(1)
  await play('lossless', 10)
  expect([heard().phase, isTranscode(heard())]).toEqual(['playing', true])
  expect(heard().positionSec - heard().playedSec).toBeCloseTo(120)
})

test('a transcode is played in the item’s own time, and ends', async () => {
  const { device, player, play, wait, heard, row, control } = await createListener()
  control.listen('lossless', { toSec: 215, listenedSec: 215 })
  device.core.progress.check(device.ref('lossless'))
  await wait(1)
  await play('lossless', 2)
  expect([heard().positionSec, player.positionSec.get()]).toEqual([expect.closeTo(217), expect.closeTo(217)])
  await wait(30)
  expect(row('lossless').finishedAtMs).not.toBeNull()
})

test('looking at a book opens its file at the saved place, but not on cellular and never a transcode', async () => {
  const { device, player, wait, control } = await createListener()
  control.listen('weir', { toSec: 250, listenedSec: 250 })
  device.core.progress.check(device.ref('weir'))
  player.prepare(device.ref('lossless'))
  await wait(1)
  device.setConnection('cellular')
  player.prepare(device.ref('weir'))
  await wait(1)
  expect([device.audio.prepared(), control.openSessions()]).toEqual([null, []])

  device.setConnection('unmetered')
  player.prepare(device.ref('weir'))
  await wait(1)
  const uri = expect.stringContaining(control.item('weir').media.tracks[2].contentUrl)
  expect(device.audio.prepared()).toEqual({ uri, offsetSec: expect.closeTo(10, 0) })
})

test('sound does not wait for a session, a book opens and closes one, and an episode needs none', async () => {
  const { player, play, wait, heard, delay, control } = await createListener()
  delay('/play', 3000)
  await play('weir', 1)
  expect(heard().positionSec).toBeCloseTo(1)
  await wait(4)
  expect(control.openSessions()).toHaveLength(1)
  await play('notes', 5, { episodeId: 'e1' })
  player.close()
  expect(control.openSessions()).toEqual([])
  expect(control.requests.filter(({ path }) => path.includes('/play/'))).toEqual([])
})

test.each([
  ['desktop', true],
  ['ios', false],
])('on %s, a book with a huge index starts through the transcode: %s', async (platform, expected) => {
  const { play, heard, control } = await createListener({ platform })
  control.addBook({ id: 'tome', title: 'Tome', durationSec: 72_000, codec: 'aac' })
  await play('tome', 5)
  expect([heard().phase, isTranscode(heard())]).toEqual(['playing', expected])
})

test('a player that passes over a broken file neither skips it nor finishes the book', async () => {
  const { device, play, wait, heard, row } = await createListener()
  for (const fromSec of [10, 370]) {
    await play('weir', 10, { fromSec })
    device.audio.passOverFile()
    await wait(5)
    expect([heard().positionSec, row('weir').finishedAtMs]).toEqual([expect.closeTo(fromSec + 15, 0), null])
  }
})

test('a file that is replaced on the server mid-stream is found again', async () => {
  const { play, wait, heard, control } = await createListener()
  await play('weir', 5)
  control.replaceFile('weir', 0)
  await wait(40)
  expect([heard().phase, isTranscode(heard())]).toEqual(['playing', false])
  expect(heard().positionSec).toBeCloseTo(heard().playedSec, 0)
})

test('an item that is deleted on the server mid-stream stops with a plain error', async () => {
  const { player, play, wait, phase, control } = await createListener()
  await play('weir', 5)
  control.removeItem('weir')
  await wait(30)
  expect([phase(), player.failure.get().cause.kind]).toEqual(['failed', 'no-audio'])
})

test('in a tunnel, what was buffered under an earlier token still plays', async () => {
  const { device, player, play, wait, heard } = await createListener({ server: { accessTokenSec: 20 } })
  device.audio.traits.bufferSec = 600
  await play('long', 40)
  player.pause()
  device.setConnection('none')
  await wait(5)
  player.skipBack()
  player.resume()
  await wait(20)
  expect([heard().phase, player.positionSec.get()]).toEqual(['playing', expect.closeTo(45)])
})

test('a pause during an outage is final', async () => {
  const { device, player, play, wait, heard, phase } = await createListener()
  await play('weir', 5)
  device.setConnection('none')
  await wait(30)
  player.pause()
  device.setConnection('unmetered')
  await wait(30)
  expect([phase(), heard().phase]).toEqual(['paused', 'paused'])
})

test('with no connection and no download, Play says "Not downloaded"', async () => {
  const { device, player, play, phase } = await createListener()
  device.setConnection('none')
  await play('weir', 1)
  expect([phase(), player.failure.get().cause.kind]).toEqual(['idle', 'not-downloaded'])
})

test('a finished download takes over mid-stream, and the stream does when it is removed', async () => {
  const { device, play, wait, until, download, heard } = await createListener()
  await play('bells', 5)
  await download('bells')
  device.setConnection('none')
  await wait(40)
  expect([heard().phase, heard().source.uri.startsWith('http')]).toEqual(['playing', false])

  device.setConnection('unmetered')
  await until(device.core.downloads.remove(device.ref('bells')))
  await wait(5)
  expect([heard().phase, heard().source.uri.startsWith('http')]).toEqual(['playing', true])
  expect(heard().positionSec).toBeCloseTo(heard().playedSec, 0)
})

test('a plain-http stream loses its token on another network, and goes on once the server is known again', async () => {
  const { device, until, signIn, addAddress, play, wait, heard, phase } = await createListener()
  const leaveHome = addAddress('http://192.168.1.5')
  await until(device.core.accounts.remove(device.ref('long').accountId))
  await signIn(device, undefined, 'http://192.168.1.5')
  await wait(10)
  await play('long', 10)
  device.setLocked(true)
  leaveHome()
  device.setNetwork('cafe')
  await wait(10)
  expect([phase(), heard().source.headers]).toEqual(['waiting', {}])

  addAddress('http://192.168.1.5')
  device.setNetwork('home')
  await wait(20)
  expect([phase(), device.core.player.positionSec.get()]).toEqual(['playing', expect.closeTo(28, -1)])
})
