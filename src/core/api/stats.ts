import * as v from 'valibot'
import type { Stats } from '../model/stats'
import type { Connection } from './connection'
import { amount, text } from './fields'

const TOP_ITEM_COUNT = 10

const isDay = (key: string) => /^\d{4}-\d\d-\d\d$/.test(key) && !Number.isNaN(Date.parse(key))
const metadata = v.fallback(v.looseObject({ title: text }), { title: '' })

const schema = v.pipe(
  v.object({
    totalTime: amount,
    days: v.record(v.string(), amount),
    items: v.record(v.string(), v.object({ timeListening: amount, mediaMetadata: metadata })),
  }),
  v.transform(({ totalTime, days, items }): Stats => ({
    totalSec: totalTime,
    secByDay: Object.fromEntries(Object.entries(days).filter(([day, sec]) => isDay(day) && sec > 0)),
    topItems: Object.entries(items)
      .filter(([, item]) => item.timeListening > 0)
      .sort(([, a], [, b]) => b.timeListening - a.timeListening)
      .slice(0, TOP_ITEM_COUNT)
      .map(([itemId, { timeListening, mediaMetadata }]) => ({
        itemId,
        title: mediaMetadata.title,
        mediaType: 'feedUrl' in mediaMetadata ? 'podcast' : 'book',
        timeSec: timeListening,
      })),
  })),
)

/** The server adds up every session of the account, which takes a small machine long after some years. */
const TIMEOUT_MS = 60_000

export const fetchStats = (connection: Connection) =>
  connection.request({ path: '/api/me/listening-stats', schema, timeoutMs: TIMEOUT_MS })
