import { WEB_CLIENT_NAME, type ItemSession } from '../../api/item-sessions'
import type { Place } from '../../model/progress'
import type { PlayableRef } from '../../model/refs'
import { SPEED } from '../../settings/settings'
import { saysPlaying } from './play-stamp'

/** What another device's latest report says of its listening to one item. */
export interface OtherDevice extends Place {
  ref: PlayableRef
  session: ItemSession
  runsThisApp: boolean
  /** When Play was pressed there, on the server's clock. */
  sinceMs: number
  isPlaying: boolean
  /** Null until two reports have shown it. */
  speed: number | null
  nextReportDueMs: number
}

type Report = Pick<OtherDevice, 'ref' | 'session' | 'runsThisApp' | 'positionSec' | 'atMs'>

/** Some clients report only once a minute on mobile data. */
export const LONGEST_REPORT_GAP_MS = 90_000
const USUAL_REPORT_GAP_MS = 15_000
const SHORTEST_REPORT_GAP_MS = 3_000
const REPORT_MAY_BE_LATE_MS = 15_000
/** The web client reports this long after playing on in a session that it had paused. */
const RESUMED_BEFORE_REPORT_MS = 10_000

/** Null unless playing can have led from one to the other. */
export function speedBetween(before: Place, after: Place): number | null {
  const gapMs = after.atMs - before.atMs
  const speed = ((after.positionSec - before.positionSec) * 1000) / gapMs
  const isPlausible = speed > SPEED.min * 0.8 && speed < SPEED.max * 1.2
  return gapMs >= SHORTEST_REPORT_GAP_MS && isPlausible ? speed : null
}

function estimatedSinceMs({ session, atMs }: Report): number {
  const isNew = atMs - session.startedAtMs < LONGEST_REPORT_GAP_MS
  return isNew ? Math.min(session.startedAtMs, atMs) : atMs - RESUMED_BEFORE_REPORT_MS
}

/**
 * Another client does not say whether it is playing. The web client reports only while it does, and as it closes.
 * For any other, it takes two reports with sound between them.
 */
export function afterReport(earlier: OtherDevice | undefined, report: Report): OtherDevice {
  const { session, runsThisApp, atMs } = report
  const before = earlier && atMs - earlier.atMs <= LONGEST_REPORT_GAP_MS ? earlier : undefined
  const measured = before ? speedBetween(before, report) : null
  const gapMs = before && !runsThisApp ? atMs - before.atMs : 0
  return {
    ...report,
    deviceName: session.deviceName,
    sinceMs: runsThisApp ? session.startedAtMs : (before?.sinceMs ?? estimatedSinceMs(report)),
    isPlaying: runsThisApp ? saysPlaying(atMs) : measured !== null || session.clientName === WEB_CLIENT_NAME,
    speed: (before?.isPlaying === false && runsThisApp ? null : measured) ?? before?.speed ?? null,
    nextReportDueMs: atMs + Math.max(gapMs, USUAL_REPORT_GAP_MS),
  }
}

export const playsUntilMs = (other: OtherDevice) =>
  other.isPlaying ? other.nextReportDueMs + REPORT_MAY_BE_LATE_MS : -Infinity

/** Only to be shown. Playback never starts at a guess, which could skip audio. */
export function livePositionSec(other: OtherDevice, nowMs: number, usualSpeed: number): number {
  const playedMs = Math.max(Math.min(nowMs, playsUntilMs(other)) - other.atMs, 0)
  return other.positionSec + (playedMs / 1000) * (other.speed ?? usualSpeed)
}
