import { keyOf } from '@/core/model/refs'
import { createWorld } from './world'

const chaptersAt = (...starts: number[]) =>
  starts.map((startSec, index) => ({ title: `Chapter ${index + 1}`, startSec }))
const series = (sequence: string) => [{ name: 'Lamps', sequence }]
const episode = (id: string, day: number) => ({
  id,
  title: id,
  durationSec: 30,
  publishedAtMs: Date.UTC(2026, 0, day),
})

const LIBRARY = {
  books: [
    { id: 'weir', title: 'Weir', files: [120, 120, 120, 120], chapters: chaptersAt(0, 90, 200, 400) },
    { id: 'bells', title: 'Bells', files: [30, 30, 30], chapters: 0 },
    { id: 'long', title: 'Long', files: [7200, 7200], chapters: chaptersAt(0, 5000) },
    { id: 'lossless', title: 'Lossless', durationSec: 240, codec: 'alac' },
    { id: 'lamp-1', title: 'First Lamp', durationSec: 30, series: series('1') },
    { id: 'lamp-2', title: 'Second Lamp', durationSec: 30, series: series('2') },
    { id: 'paper', title: 'Paper', ebookOnly: true },
  ],
  shows: [{ id: 'notes', title: 'Notes', episodes: [episode('e1', 1), episode('e2', 2), episode('e3', 3)] }],
}

/** One signed-in device in front of a small library that suits tests of playback. */
export async function createListener({ server = {}, ...deviceOptions } = {}) {
  const world = createWorld({ library: LIBRARY, ...server })
  let slow = null
  async function link(request, send) {
    if (slow && request.url.includes(slow.route))
      await new Promise((done) => world.time.setTimer(slow.ms, done))
    return send(request)
  }
  const device = await world.device({ link, ...deviceOptions })
  return {
    ...world,
    device,
    otherDevice: world.device,
    /** Holds up requests to a route, on the manual clock. */
    delay: (route: string, ms: number) => void (slow = { route, ms }),
    player: device.core.player,
    /** Presses Play, and lets that many seconds pass. */
    async play(itemId: string, seconds: number, { fromSec = undefined, episodeId = null } = {}) {
      await world.until(device.core.player.play(device.ref(itemId, episodeId), { fromSec }))
      await world.wait(seconds)
    },
    async download(itemId: string) {
      device.core.downloads.add([device.ref(itemId)])
      for (let tries = 0; tries < 60 && !device.core.downloads.local(device.ref(itemId)); tries++)
        await world.wait(1)
    },
    heard: () => device.audio.now(),
    phase: () => device.core.player.state.get().phase,
    loadedId: () => {
      const ref = device.core.player.state.get().playable?.ref
      return ref?.episodeId ?? ref?.itemId
    },
    row: (itemId: string, episodeId = null) =>
      device.core.progress.rows.get(keyOf(device.ref(itemId, episodeId))),
  }
}
