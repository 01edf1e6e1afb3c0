import { expect, type Page } from '@playwright/test'
import type { Player } from '../contracts/audio/player'
import { test } from './support/audio-adapter'
import { listenToPitch, makeFile, risingTone } from './support/real-audio'

/** Checks the element's clock against the pitch that comes out of it. */
async function expectHeardFrom(
  page: Page,
  player: Player,
  heardSec: () => Promise<number>,
  cue: number,
  fromSec: number,
) {
  const { offsetSec } = await player.until((event) => event.cue === cue && event.phase === 'playing')
  expect(offsetSec).toBeGreaterThan(fromSec - 0.1)
  const clockSec = () => page.evaluate(() => document.querySelector('audio').currentTime)
  const errorSec = async () => Math.abs(((await heardSec()) ?? Infinity) - (await clockSec()))
  await expect.poll(errorSec, { intervals: [100] }).toBeLessThan(1)
}

test('each place in a VBR file without a header is exact, beyond its estimated length too', async ({
  player,
  page,
}) => {
  const inputs = `-f lavfi -i anoisesrc=d=20:r=44100 ${risingTone(280, 20)} -filter_complex concat=n=2:v=0:a=1`
  const file = makeFile('rip.mp3', `${inputs} -q:a 2 -write_xing 0`)
  expect(file.durationSec).toBeLessThan(200)
  const heardSec = await listenToPitch(page)
  await player.send('load', 0, await player.sources([file]), { index: 0, offsetSec: 240 }, true)
  for (const [cue, offsetSec] of [240, 40, 35].entries()) {
    if (cue > 0) await player.send('seek', cue, { index: 0, offsetSec })
    await expectHeardFrom(page, player, heardSec, cue, offsetSec)
  }
  await player.send('seek', 3, { index: 0, offsetSec: 400 })
  expect((await player.until(({ type }) => type !== 'status')).lengthSec).toBeCloseTo(300, 0)
})

test('a VBR file without a header plays from its start to its true end', async ({ player }) => {
  const inputs =
    '-f lavfi -i anoisesrc=d=3:r=44100 -f lavfi -i sine=300:d=13 -filter_complex concat=n=2:v=0:a=1'
  const file = makeFile('rip.mp3', `${inputs} -q:a 2 -write_xing 0`)
  await player.send('setRate', 4)
  await player.send('load', 1, await player.sources([file]), { index: 0, offsetSec: 0 }, true)
  expect((await player.until(({ type }) => type !== 'status')).lengthSec).toBeCloseTo(16, 0)
  expect(player.events.some(({ offsetSec }) => offsetSec > file.durationSec + 1 && offsetSec < 15.9)).toBe(
    true,
  )
})

test('a place is reached through a proxy that drops ranges and lengths', async ({ player, page }) => {
  const sources = await player.sources([makeFile('tone.mp3', `${risingTone(200)} -b:a 128k`)])
  for (const kind of ['no-ranges', 'no-lengths'] as const) player.control.fault({ kind, route: '/file/' })
  const heardSec = await listenToPitch(page)
  await player.send('load', 1, sources, { index: 0, offsetSec: 170 }, true)
  await expectHeardFrom(page, player, heardSec, 1, 170)
})

test('replies that end early are played through without a failure', async ({ player }) => {
  const sources = await player.sources([makeFile('tone.mp3', `${risingTone(12)} -b:a 320k`)])
  player.control.fault({ kind: 'end-early', afterBytes: 100_000, route: '/file/' })
  await player.send('setRate', 4)
  await player.send('load', 1, sources, { index: 0, offsetSec: 0 }, true)
  expect(await player.until(({ type }) => type !== 'status')).toMatchObject({
    lengthSec: expect.closeTo(12, 0),
  })
})
