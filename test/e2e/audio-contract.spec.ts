import { expect } from '@playwright/test'
import { audioContract } from '../contracts/audio/contract'
import { test } from './support/audio-adapter'

for (const [name, run] of Object.entries(audioContract)) test(name, ({ player }) => run(player))

/** As WebKitGTK sometimes does. Seeks are lost meanwhile. */
function openWithoutLength() {
  const { prototype } = HTMLMediaElement
  const { duration, currentTime } = Object.getOwnPropertyDescriptors(prototype)
  let isKnown = false
  Object.defineProperties(prototype, {
    duration: {
      get() {
        setTimeout(() => (isKnown = true), 100)
        return isKnown ? duration.get.call(this) : 0
      },
    },
    currentTime: {
      get: currentTime.get,
      set(toSec) {
        if (isKnown) currentTime.set.call(this, toSec)
      },
    },
  })
}

test('a file that opens with a length of zero still starts at its place', async ({ player, page }) => {
  await page.evaluate(openWithoutLength)
  await player.send('load', 1, await player.sources([600]), { index: 0, offsetSec: 300 }, true)
  await player.until(({ phase }) => phase === 'playing')
  expect(player.events.filter(({ type, offsetSec }) => type !== 'status' || offsetSec < 300)).toEqual([])
})

test('an element that starts again by itself is a failed seek, and the place stands', async ({
  player,
  page,
}) => {
  await player.send('load', 1, await player.sources([600]), { index: 0, offsetSec: 300 }, true)
  await player.until(({ phase }) => phase === 'playing')
  await page.evaluate(() => (document.querySelector('audio').currentTime = 0))
  expect(await player.until(({ type }) => type === 'failed')).toMatchObject({ reason: 'seek' })
  expect(player.events.filter(({ offsetSec }) => offsetSec < 300)).toEqual([])
})
