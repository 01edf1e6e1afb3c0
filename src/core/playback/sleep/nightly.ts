import type { SettingValues } from '../../settings/settings'

const DAY_MIN = 24 * 60

type Schedule = Pick<SettingValues, 'nightlySleep' | 'nightlyFromMinute' | 'nightlyUntilMinute'>

/** Minutes left of tonight's schedule, by the device's local time; 0 outside it. It may span midnight. */
export function nightLeftMin(schedule: Schedule, nowMs: number): number {
  if (!schedule.nightlySleep) return 0
  const now = new Date(nowMs)
  const sinceStart = (minute: number) => (minute - schedule.nightlyFromMinute + DAY_MIN) % DAY_MIN
  const lengthMin = sinceStart(schedule.nightlyUntilMinute) || DAY_MIN
  return Math.max(lengthMin - sinceStart(now.getHours() * 60 + now.getMinutes()), 0)
}
