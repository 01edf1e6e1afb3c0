import { audioContract } from '../contracts/audio/contract'
import { createPlayer } from '../contracts/audio/player'
import { start, startServer } from './support/adapters'
import { handset } from './support/handset'
import { playlist } from './support/system'
import { pass } from './support/time'

beforeEach(startServer)

async function startPlayer() {
  const app = await start()
  return createPlayer({
    server: handset.server,
    media: (path) => app.network.media('home', path),
    send: (method, ...args) => app.audio[method](...args),
    step: () => pass(0.25).then(() => app.events.splice(0)),
    breakSeeking: () => (playlist().engine.canSeek = false),
  })
}

for (const [name, run] of Object.entries(audioContract)) test(name, async () => run(await startPlayer()))

test('an engine that starts from zero is silenced', async () => {
  const player = await startPlayer()
  player.breakSeeking()
  player.send('load', 1, await player.sources([600]), { index: 0, offsetSec: 300 }, true)
  await pass(5)
  expect(playlist().sound()).toMatchObject({ playing: false, soundedSec: 0 })
})

test('a stream that stops short is a failure, until it stops at the same place again', async () => {
  const player = await startPlayer()
  const sources = await player.sources([600, 600])
  const outcomes = []
  for (const cue of [1, 2]) {
    player.send('load', cue, sources, { index: 0, offsetSec: 100 }, true)
    await player.until((event) => event.cue === cue && event.offsetSec > 101)
    playlist().engine.open(1)
    outcomes.push(await player.until(({ type }) => type !== 'status'))
  }
  expect(outcomes).toMatchObject([
    { type: 'failed', reason: 'network' },
    { type: 'source-ended', index: 0, lengthSec: expect.closeTo(101.5, 0) },
  ])
})

test('a place past the estimated length of an MP3 is a failed seek, and not its end', async () => {
  const player = await startPlayer()
  player.send('load', 1, await player.sources([17]), { index: 0, offsetSec: 24 }, true)
  expect(await player.until(({ type }) => type !== 'status')).toMatchObject({
    type: 'failed',
    reason: 'seek',
  })
})
