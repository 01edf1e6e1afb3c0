import type { OtherDevice } from './other-device'

/** A Play on this device, for as long as it wants sound. */
interface OwnPlay {
  /** On the server's clock, as other devices are told it. */
  sinceMs: number
  deviceId: string
  positionSec: number
  /** It began at a place that may be out of date, and the server has yet to say. */
  isUninformed: boolean
  /** The device that has been asked to stop and say where. */
  awaitedDeviceId: string | null
}

export type Turn =
  /** Pause, and tell the other device where. */
  | 'answer'
  /** Pause. The other device has gone on from our place. */
  | 'hand-over'
  /** Pause, and keep our place as a choice. */
  | 'yield'
  /** Play on, from the other device's place. */
  | 'follow'
  /** Play on, from our own. */
  | 'overrule'

export const ANSWER_WITHIN_MS = 5_000
/** A device without a socket learns of a Play at its next sync, and of another client's at the second report. */
const NOTICED_WITHIN_MS = 45_000
/** What the fastest speed plays in that time. */
const GOES_ON_WITHIN_SEC = 135

/** Both devices work it out alike, so exactly one of them is the later. */
function isLaterPlay(other: OtherDevice, own: Pick<OwnPlay, 'sinceMs' | 'deviceId'>): boolean {
  return other.sinceMs === own.sinceMs ? other.session.deviceId > own.deviceId : other.sinceMs > own.sinceMs
}

function wayToPause(own: OwnPlay, other: OtherDevice, nowMs: number): Turn {
  const sharedMs = nowMs - other.sinceMs
  const aheadSec = own.positionSec - other.positionSec
  if (sharedMs > NOTICED_WITHIN_MS || Math.abs(aheadSec) > GOES_ON_WITHIN_SEC) return 'yield'
  return other.runsThisApp && sharedMs < ANSWER_WITHIN_MS && aheadSec >= 0 ? 'answer' : 'hand-over'
}

/** What a device that is playing does about another's report. Null leaves it to the rule for two places. */
export function turnAfter(own: OwnPlay, other: OtherDevice, nowMs: number): Turn | null {
  if (other.isPlaying && isLaterPlay(other, own)) return wayToPause(own, other, nowMs)
  if (own.awaitedDeviceId === other.session.deviceId) return 'follow'
  if (own.isUninformed) return other.isPlaying ? 'follow' : null
  return 'overrule'
}
