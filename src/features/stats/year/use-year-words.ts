import type { YearReview } from '@/core/stats/year'
import { useFormat, useTranslation } from '@/i18n'

export type YearWords = ReturnType<typeof useYearWords>

export function useYearWords({ year, listenedSec, daysListened, finished, top }: YearReview) {
  const { t } = useTranslation('stats')
  const format = useFormat()
  const counts = { hours: Math.round(listenedSec / 3600), books: finished.length, days: daysListened }
  const heading = t('year.heading', { year })
  const figures = (['hours', 'books', 'days'] as const).map((unit) => ({
    value: format.number(counts[unit]),
    label: t(`year.${unit}`, { count: counts[unit] }),
  }))
  const lists = (['authors', 'narrators', 'genres'] as const)
    .map((kind) => ({ label: t(`year.${kind}`), names: top[kind] }))
    .filter(({ names }) => names.length > 0)
  const spoken = [
    heading,
    ...figures.map(({ value, label }) => `${value} ${label}`),
    ...lists.map(({ label, names }) => `${label}: ${names.join(', ')}`),
    finished.flatMap(({ title }) => title || []).join(', '),
  ].join('. ')
  return { heading, figures, lists, spoken }
}
