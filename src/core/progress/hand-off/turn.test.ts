import { expect, test } from 'vitest'
import { seededRandom } from '../../../../demo-server/library/random'
import { turnAfter } from './turn'

const NOW_MS = 1e6
const PLAYS_ON = ['follow', 'overrule']

const asSeen = ({ deviceId, sinceMs, positionSec }) => ({
  session: { deviceId },
  sinceMs,
  positionSec,
  isPlaying: true,
  runsThisApp: true,
})

test('of two devices that play one item, exactly one plays on, and never the one with the earlier Play', () => {
  const { below, pick } = seededRandom(1)
  const playOn = (deviceId, otherId) => ({
    deviceId,
    sinceMs: NOW_MS - pick([0, 1, 4000, 20_000, 600_000]),
    positionSec: below(400),
    isUninformed: pick([true, false]),
    awaitedDeviceId: pick([null, otherId]),
  })
  for (let round = 0; round < 500; round++) {
    const [a, b] = [playOn('a', 'b'), playOn('b', 'a')]
    const playsOn = (own, other) => PLAYS_ON.includes(turnAfter(own, asSeen(other), NOW_MS))
    expect(playsOn(a, b)).not.toBe(playsOn(b, a))
    if (a.sinceMs !== b.sinceMs) expect(playsOn(a, b)).toBe(a.sinceMs > b.sinceMs)
  }
})
