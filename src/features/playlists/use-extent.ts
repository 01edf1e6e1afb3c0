import type { Playlist } from '@/core/model/playlist'
import { useFormat, useTranslation } from '@/i18n'
import { dotted } from '@/ui'

/** "3 items · 9 h 5 min" */
export function useExtent() {
  const { t } = useTranslation('playlists')
  const format = useFormat()
  return ({ entries }: Playlist) => {
    const totalSec = entries.reduce((sum, entry) => sum + entry.durationSec, 0)
    const count = t('entries', { count: entries.length })
    return dotted(count, totalSec > 0 && format.duration(totalSec))
  }
}
