import assert from 'node:assert/strict'
import type { AudioEvent } from '../../../src/core/ports'
import type { Player } from './player'

const isPlaying = (cue: number) => (event) => event.phase === 'playing' && event.cue === cue
const isEnded = (event) => event.phase === 'ended'
const isFailure = (event) => event.type === 'failed'
const ofType = <Type extends AudioEvent['type']>(events: AudioEvent[], type: Type) =>
  events.filter((event): event is Extract<AudioEvent, { type: Type }> => event.type === type)

/** Every status is at the place or a little after it, however slow the machine. */
function assertFrom(events: AudioEvent[], cue: number, index: number, fromSec: number) {
  const isThere = (status) =>
    status.index === index && status.offsetSec > fromSec - 0.6 && status.offsetSec < fromSec + 90
  const statuses = ofType(events, 'status').filter((status) => status.cue === cue)
  assert.deepEqual(
    statuses.filter((status) => !isThere(status)),
    [],
  )
}

function assertEnds(events: AudioEvent[], lengthsSec: number[]) {
  const ends = ofType(events, 'source-ended')
  assert.deepEqual(
    ends.map(({ index, lengthSec }) => [index, Math.round(lengthSec)]),
    [...lengthsSec.entries()],
  )
  for (const end of ends) {
    const before = ofType(events.slice(0, events.indexOf(end)), 'status')
    assert.deepEqual(
      before.filter((status) => status.index > end.index || isEnded(status)),
      [],
    )
  }
  assert.deepEqual(events.filter(isFailure), [])
}

/** What the core relies on, from the fake and from each adapter alike. */
export const audioContract: Record<string, (player: Player) => Promise<void>> = {
  async 'it starts at the place asked for, and reports no other on the way'(player) {
    await player.send('load', 1, await player.sources([600, 600]), { index: 1, offsetSec: 300 }, true)
    await player.until(({ offsetSec }) => offsetSec > 300.3)
    assertFrom(player.events, 1, 1, 300)
  },

  async 'of two quick seeks the later stands, and a paused player stays paused'(player) {
    await player.send('load', 1, await player.sources([600, 600]), { index: 0, offsetSec: 5 }, false)
    await player.send('seek', 2, { index: 0, offsetSec: 500 })
    await player.send('seek', 3, { index: 1, offsetSec: 200 })
    await player.until(({ cue }) => cue === 3)
    assert.deepEqual(
      ofType(player.events, 'status').filter(({ phase }) => phase !== 'paused'),
      [],
    )
    await player.send('play')
    await player.until(isPlaying(3))
    assertFrom(player.events, 3, 1, 200)
  },

  async 'a seek while playing goes on from the new place, and a pause is reported'(player) {
    await player.send('load', 1, await player.sources([600]), { index: 0, offsetSec: 400 }, true)
    await player.until(isPlaying(1))
    await player.send('seek', 2, { index: 0, offsetSec: 100 })
    await player.until(isPlaying(2))
    await player.send('pause')
    await player.until(({ phase }) => phase === 'paused')
    assertFrom(player.events, 2, 0, 100)
  },

  async 'files that are longer or shorter than stated play to their true ends, and say so first'(player) {
    const sources = await player.sources([
      { durationSec: 1, trueDurationSec: 3 },
      { durationSec: 60, trueDurationSec: 2 },
      { durationSec: 1, trueDurationSec: 2 },
    ])
    await player.send('load', 1, sources, { index: 0, offsetSec: 0 }, true)
    const last = await player.until(isEnded)
    assertEnds(player.events, [3, 2, 2])
    assert.deepEqual([last.index, Math.round(last.offsetSec)], [2, 2])
  },

  async 'a place beyond the stated length is reached'(player) {
    const sources = await player.sources([{ durationSec: 100, trueDurationSec: 600 }])
    await player.send('load', 1, sources, { index: 0, offsetSec: 300 }, true)
    await player.until(isPlaying(1))
    assertFrom(player.events, 1, 0, 300)
  },

  async 'a place beyond the true end gives the true length, and then the next file'(player) {
    const sources = await player.sources([{ durationSec: 600, trueDurationSec: 100 }, 600])
    await player.send('load', 1, sources, { index: 0, offsetSec: 300 }, true)
    await player.until(({ phase, index }) => phase === 'playing' && index === 1)
    assertEnds(player.events, [100])
  },

  async 'a seek after the end plays again'(player) {
    await player.send('load', 1, await player.sources([600]), { index: 0, offsetSec: 599 }, true)
    await player.until(isEnded)
    await player.send('seek', 2, { index: 0, offsetSec: 100 })
    await player.until(isPlaying(2))
    assertEnds(player.events, [600])
    assertFrom(player.events, 2, 0, 100)
  },

  async 'a seek that does not land is a failure, after which the place stands and statuses go on'(player) {
    await player.breakSeeking()
    await player.send('load', 1, await player.sources([600]), { index: 0, offsetSec: 300 }, true)
    assert.equal((await player.until(isFailure)).reason, 'seek')
    await player.until(({ phase }) => phase === 'waiting')
    await player.until(({ phase }) => phase === 'waiting')
    assert.deepEqual(player.events.filter(isPlaying(1)), [])
    assertFrom(player.events, 1, 0, 300)
  },

  async 'a file that the server refuses is a failure, and is neither ended nor passed over'(player) {
    const sources = await player.sources([1, 600, 600])
    player.control.fault({ kind: 'status', status: 404, route: player.trackPath(1) })
    await player.send('load', 1, sources, { index: 0, offsetSec: 0 }, true)
    assert.notEqual((await player.until(isFailure)).reason, 'decode')
    assert.deepEqual(
      ofType(player.events, 'source-ended').map(({ index }) => index),
      [0],
    )
    assert.deepEqual(
      ofType(player.events, 'status').filter(({ index }) => index === 2),
      [],
    )
  },

  async 'a transcode keeps the time of the item, after a far seek too, and ends with it'(player) {
    const source = await player.transcode([500, 701], { savedSec: 905 })
    await player.send('load', 1, [source], { index: 0, offsetSec: 905 }, true)
    await player.until(isPlaying(1))
    await player.send('seek', 2, { index: 0, offsetSec: 100 })
    await player.until(isPlaying(2))
    await player.send('seek', 3, { index: 0, offsetSec: 1199 })
    await player.until(isEnded)
    assertFrom(player.events, 1, 0, 905)
    assertFrom(player.events, 2, 0, 100)
    assertEnds(player.events, [1201])
  },

  async 'a transcode whose last segment is never made still ends'(player) {
    const source = await player.transcode([242], { savedSec: 239 })
    await player.send('load', 1, [source], { index: 0, offsetSec: 239 }, true)
    await player.until(isEnded)
    assertEnds(player.events, [242])
  },
}
