import { useMemo } from 'react'
import type { Episode } from '@/core/model/item'
import { useFormat, useTranslation } from '@/i18n'

/** Feeds often leave out a title, a date or a duration. */
export function useEpisodeWords() {
  const { t } = useTranslation('podcasts')
  const format = useFormat()
  return useMemo(
    () => ({
      title: ({ title }: Pick<Episode, 'title'>) => title.trim() || t('untitled'),
      date: ({ publishedAtMs }: Pick<Episode, 'publishedAtMs'>) =>
        (publishedAtMs !== null && format.date(publishedAtMs)) || t('noDate'),
      length: ({ durationSec }: Pick<Episode, 'durationSec'>) =>
        durationSec > 0 ? format.duration(durationSec) : null,
      counted: (count: number) => ({ count, number: format.number(count) }),
    }),
    [t, format],
  )
}
