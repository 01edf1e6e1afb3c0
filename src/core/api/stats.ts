import * as v from 'valibot'
import type { Stats } from '../model/stats'
import type { Connection } from './connection'

const TOP_ITEM_COUNT = 10

const seconds = v.fallback(v.pipe(v.number(), v.finite(), v.minValue(0)), 0)
const isDay = (key: string) => /^\d{4}-\d\d-\d\d$/.test(key) && !Number.isNaN(Date.parse(key))
const metadata = v.fallback(v.looseObject({ title: v.fallback(v.string(), '') }), { title: '' })

const schema = v.pipe(
  v.object({
    totalTime: seconds,
    days: v.record(v.string(), seconds),
    items: v.record(v.string(), v.object({ timeListening: seconds, mediaMetadata: metadata })),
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

export const fetchStats = (connection: Connection) =>
  connection.request({ path: '/api/me/listening-stats', schema })
