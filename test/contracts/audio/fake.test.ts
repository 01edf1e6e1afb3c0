import { expect, test } from 'vitest'
import { createStandIn } from '../../../demo-server/stand-in'
import { withItemTime } from '../../../src/platform/transcode/with-item-time'
import { createFakeAudio } from '../../fakes/audio'
import { createManualClock } from '../../fakes/clock'
import { audioContract } from './contract'
import { createPlayer } from './player'

function start(wrap = (engine, _server) => engine) {
  const clock = createManualClock()
  const server = createStandIn({ now: clock.nowMs })
  const engine = createFakeAudio(clock, { fetch: server.fetch })
  const audio = wrap(engine, server)
  const events = []
  audio.listen((event) => events.push(event))
  const headers = { authorization: `Bearer ${server.control.accessToken()}` }
  const player = createPlayer({
    server,
    media: (path) => ({ uri: `https://books.test${path}`, headers }),
    send: (method, ...args) => audio[method](...args),
    step: () => clock.advance(100).then(() => events.splice(0)),
    breakSeeking: () => (engine.traits.seekOutcome = () => 'refused'),
  })
  return { player, engine }
}

for (const [name, run] of Object.entries(audioContract)) test(`the fake: ${name}`, () => run(start().player))

const inItemTime = (engine, server) => withItemTime(engine, ({ uri }, request) => server.fetch(uri, request))

test('each load and far seek of a transcode is corrected by the lead of its own run', async () => {
  const { player, engine } = start(inItemTime)
  const source = await player.transcode([500, 700], { savedSec: 905 })
  const leadsSec = []
  player.send('load', 0, [source], { index: 0, offsetSec: 905 }, true)
  for (const [cue, offsetSec] of [905, 890, 100, 910].entries()) {
    if (cue > 0) player.send('seek', cue, { index: 0, offsetSec })
    const status = await player.until((event) => event.cue === cue && event.phase === 'playing')
    expect(status.offsetSec).toBeCloseTo(offsetSec, 0)
    expect(engine.now().volume).toBe(1)
    leadsSec.push(Math.round(status.offsetSec - engine.now().offsetSec))
  }
  expect(leadsSec.map(Math.abs)).toEqual([5, 5, 0, 5])
})

test('a transcode that holds another part of the item fails, and is never heard', async () => {
  const { player, engine } = start(inItemTime)
  const source = await player.transcode([100, { durationSec: 100, codec: 'wma' }, 100], { savedSec: 100 })
  player.send('load', 1, [source], { index: 0, offsetSec: 110 }, true)
  expect(await player.until(({ type }) => type === 'failed')).toMatchObject({ reason: 'seek' })
  expect(await player.until(({ type }) => type === 'status')).toMatchObject({
    phase: 'waiting',
    offsetSec: 110,
  })
  expect(engine.now().volume).toBe(0)
})

test('a transcode whose segments cannot be measured plays by its playlist', async () => {
  const { player, engine } = start((inner) => withItemTime(inner, () => Promise.reject(new Error('refused'))))
  player.send('load', 1, [await player.transcode([600], { savedSec: 0 })], { index: 0, offsetSec: 50 }, true)
  expect((await player.until(({ phase }) => phase === 'playing')).offsetSec).toBeCloseTo(50, 0)
  expect(engine.now().volume).toBe(1)
})
