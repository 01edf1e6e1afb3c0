/** At rest the force is 1 g, and turning over in bed adds little to it. */
const JOLT_G = 1.5
/** Android gives only five readings a second, so few jolts can be asked for. One alone is a phone put down. */
const JOLTS_APART_MS = { min: 150, max: 1500 }

/** Gives a function that takes each reading of the accelerometer, and says whether it completes a shake. */
export function createShakeDetector() {
  let lastJoltAtMs = -Infinity
  return (forceG: number, atMs: number): boolean => {
    const apartMs = atMs - lastJoltAtMs
    if (forceG < JOLT_G || apartMs < JOLTS_APART_MS.min) return false
    lastJoltAtMs = atMs
    return apartMs <= JOLTS_APART_MS.max
  }
}
