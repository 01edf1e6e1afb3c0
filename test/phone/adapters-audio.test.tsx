import { GATE, onIos, start, startServer, trackPaths } from './support/adapters'
import { handset } from './support/handset'
import { lock, playlist } from './support/system'
import { freezeTimers, pass } from './support/time'

beforeEach(startServer)

describe('Audio', () => {
  const nowPlaying = {
    title: 'Tide',
    byline: 'Ann',
    chapterTitle: 'One',
    artwork: null,
    span: { lengthSec: 60, sourceStartSec: 0 },
    skipBackSec: 15,
    skipForwardSec: 45,
  }
  const sourcesOf = (app) =>
    trackPaths().map((path) => ({
      ...app.network.media('home', path),
      mimeType: 'audio/mpeg',
      durationSec: 60,
    }))

  async function play(from = { index: 0, offsetSec: 0 }, customHeaders = {}) {
    const app = await start(customHeaders)
    app.audio.setNowPlaying(nowPlaying)
    app.audio.load(1, sourcesOf(app), from, true)
    await pass(1)
    return app
  }

  test('starts at the place asked for, reports no other on the way, and sends the headers', async () => {
    handset.server.control.fault({ kind: 'require-header', name: 'x-gate', value: 'open' })
    const app = await play({ index: 1, offsetSec: 20 }, GATE)
    expect(app.last('status')).toMatchObject({ cue: 1, phase: 'playing', index: 1, offsetSec: 21 })
    expect(app.events.filter(({ index, offsetSec }) => index !== 1 || offsetSec < 20)).toEqual([])
  })

  test('plays at 3x across files with timers frozen, and ends once at the end of the last', async () => {
    const app = await play()
    app.audio.setRate(3)
    lock()
    freezeTimers()
    await pass(30)
    expect(app.last('status')).toMatchObject({ phase: 'playing', index: 1 })
    expect(app.events.some(({ phase }) => phase === 'ended')).toBe(false)
    await pass(31)
    expect(app.last('status')).toMatchObject({ phase: 'ended', index: 2, offsetSec: 60 })
    expect(app.all('failed')).toEqual([])
    playlist().press('play')
    await pass(1)
    expect(playlist().sound().playing).toBe(false)
  })

  test('a load over a playing one is not an end, and keeps the rate, the volume and the lock screen', async () => {
    const app = await play()
    app.audio.setRate(1.5)
    app.audio.setVolume(0.5)
    lock()
    app.audio.load(2, sourcesOf(app), { index: 2, offsetSec: 10 }, true)
    await pass(2)
    expect(app.events.filter(({ phase }) => phase === 'ended' || phase === 'paused')).toEqual([])
    expect(playlist().sound()).toMatchObject({
      playing: true,
      index: 2,
      offsetSec: 13,
      rate: 1.5,
      volume: 0.5,
    })
  })

  test('of two quick seeks the later stands, and a paused player stays paused', async () => {
    const app = await play()
    app.audio.pause()
    app.audio.seek(2, { index: 2, offsetSec: 5 })
    app.audio.seek(3, { index: 1, offsetSec: 40 })
    await pass(2)
    expect(app.last('status')).toMatchObject({ cue: 3, phase: 'paused', index: 1, offsetSec: 40 })
    expect(playlist().sound()).toMatchObject({ playing: false, index: 1, offsetSec: 40 })
  })

  test('a seek made before a load has opened is where it starts', async () => {
    const app = await start()
    app.audio.load(1, sourcesOf(app), { index: 0, offsetSec: 5 }, true)
    app.audio.seek(2, { index: 2, offsetSec: 30 })
    await pass(1)
    expect(app.last('status')).toMatchObject({ cue: 2, phase: 'playing', index: 2, offsetSec: 31 })
  })

  test('a call pauses, its end resumes, and unplugging pauses', async () => {
    const app = await play()
    const phases = []
    for (const happening of ['startCall', 'endCall', 'unplug']) {
      playlist()[happening]()
      await pass(1)
      phases.push(app.last('status').phase)
    }
    expect(phases).toEqual(['paused', 'playing', 'paused'])
  })

  test('a dead stream goes on reporting its last second on a locked phone, and a new load revives it', async () => {
    const app = await play()
    lock()
    const restore = handset.server.control.fault({ kind: 'refuse' })
    await pass(30)
    app.events.length = 0
    await pass(5)
    expect(app.all('status').length).toBeGreaterThanOrEqual(10)
    expect(app.last('status')).toMatchObject({ phase: 'waiting', index: 0, offsetSec: 20 })
    restore()
    app.audio.load(2, sourcesOf(app), { index: 0, offsetSec: 20 }, true)
    await pass(1)
    expect(app.last('status')).toMatchObject({ cue: 2, phase: 'playing', offsetSec: 21 })
  })

  test('a file that cannot be opened is a failure, and the one after it is never reported', async () => {
    handset.server.control.fault({ kind: 'status', status: 401, route: trackPaths()[1] })
    const app = await play({ index: 0, offsetSec: 55 })
    await pass(10)
    expect(app.all('failed')).toMatchObject([{ cue: 1, reason: onIos ? 'unknown' : 'network' }])
    expect(app.events.some(({ index }) => index === 2)).toBe(false)
    expect(playlist().sound().playing).toBe(false)
  })

  test('lock-screen buttons become commands, and move nothing by themselves', async () => {
    const app = await play({ index: 1, offsetSec: 0 })
    playlist().press('skip-back')
    playlist().press('seek', 42)
    await pass(0)
    expect(app.all('command').map(({ command }) => command)).toEqual([
      { name: 'skip-back' },
      { name: 'seek-in-span', offsetSec: 42 },
    ])
    expect(playlist().sound().offsetSec).toBe(1)
  })

  test('the lock screen gets the chapter, the intervals and the cover as a file, until an unload', async () => {
    const app = await play()
    app.audio.setNowPlaying({ ...nowPlaying, artwork: app.network.media('home', '/api/items/tide/cover') })
    await pass(0)
    const { artworkUrl, ...shown } = playlist().lockScreen
    expect(shown).toMatchObject({
      title: 'Tide',
      artist: 'One',
      options: { seekBackwardIntervalSeconds: 15, seekForwardIntervalSeconds: 45 },
    })
    expect(handset.files.get(artworkUrl.replace('file://', '')).length).toBeGreaterThan(0)
    app.audio.unload()
    expect(playlist().lockScreen).toBeNull()
  })

  test.each([
    ['audio/mpeg', 'mp3', true],
    ['audio/mp4', null, true],
    ['application/vnd.apple.mpegurl', null, true],
    ['audio/mp4', 'alac', onIos],
    ['audio/ogg', 'opus', !onIos],
    ['audio/ogg', 'flac', !onIos],
    ['audio/x-ms-wma', 'wmav2', false],
  ])('knows whether it decodes %s with %s', async (mimeType, codec, expected) => {
    expect((await start()).audio.canDecode(mimeType, codec)).toBe(expected)
  })
})
