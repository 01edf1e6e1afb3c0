import { atom, type ReadableAtom } from 'nanostores'
import * as v from 'valibot'
import type { UserStore } from '../store/user-store'

export const SKIP_CHOICES_SEC = [10, 15, 30, 45, 60] as const
export const THEME_CHOICES = ['system', 'light', 'dark', 'black'] as const
export const SPEED = { min: 0.5, max: 3, step: 0.1 } as const

/** The nearest speed on offer. Dividing, unlike multiplying by 0.1, gives numbers such as 1.2 exactly. */
export function nearestSpeed(speed: number): number {
  const stepped = Math.round(speed / SPEED.step) / Math.round(1 / SPEED.step)
  return Math.min(Math.max(stepped, SPEED.min), SPEED.max)
}

export const SPEED_CHOICES = Array.from(
  { length: Math.round((SPEED.max - SPEED.min) / SPEED.step) + 1 },
  (_, steps) => nearestSpeed(SPEED.min + steps * SPEED.step),
)

export const speedSchema = v.pipe(v.number(), v.minValue(SPEED.min), v.maxValue(SPEED.max))

const minuteOfDay = v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(24 * 60 - 1))
const flag = (byDefault: boolean) => v.optional(v.boolean(), byDefault)

const settingsSchema = v.object({
  theme: v.optional(v.picklist(THEME_CHOICES), 'system'),
  skipBackSec: v.optional(v.picklist(SKIP_CHOICES_SEC), 15),
  skipForwardSec: v.optional(v.picklist(SKIP_CHOICES_SEC), 30),
  defaultSpeed: v.optional(speedSchema, 1),
  /** Empty for the model's name. */
  deviceName: v.optional(v.string(), ''),
  wifiOnly: flag(true),
  smartRewind: flag(true),
  scrubberSpan: v.optional(v.picklist(['chapter', 'book']), 'chapter'),
  /** After the queue, go on to the next in the series or show. */
  autoplayNext: flag(false),
  volume: v.optional(v.pipe(v.number(), v.minValue(0), v.maxValue(1)), 1),
  nightlySleep: flag(false),
  nightlyFromMinute: v.optional(minuteOfDay, 22 * 60),
  nightlyUntilMinute: v.optional(minuteOfDay, 6 * 60),
  nightlySleepMinutes: v.optional(v.pipe(v.number(), v.minValue(1)), 30),
  /** The last length that was typed for the sleep timer. */
  typedSleepMinutes: v.optional(v.nullable(v.number()), null),
  autoDownloadCurrent: flag(false),
  autoDownloadNextInSeries: flag(false),
  autoDownloadLimitBytes: v.optional(v.pipe(v.number(), v.minValue(0)), 5e9),
  removeFinishedDownloads: flag(false),
})

export type SettingValues = v.InferOutput<typeof settingsSchema>

export interface Settings {
  values: ReadableAtom<SettingValues>
  change(change: Partial<SettingValues>): void
}

const ROW_ID = 'app'

export function createSettings(store: UserStore): Settings {
  const table = store.table('settings', settingsSchema)
  const values = atom(table.get(ROW_ID) ?? v.parse(settingsSchema, {}))
  return {
    values,
    change(change) {
      const next = { ...values.get(), ...change }
      table.set(ROW_ID, next)
      values.set(next)
    },
  }
}
