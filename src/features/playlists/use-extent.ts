import type { Playlist } from '@/core/model/playlist'
import { useFormat, useTranslation } from '@/i18n'

/** "3 items · 9 h 5 min" */
export function useExtent() {
  const { t } = useTranslation('playlists')
  const format = useFormat()
  return ({ entries }: Playlist) => {
    const totalSec = entries.reduce((sum, entry) => sum + entry.durationSec, 0)
    const count = t('entries', { count: entries.length })
    return totalSec > 0 ? `${count} · ${format.duration(totalSec)}` : count
  }
}
