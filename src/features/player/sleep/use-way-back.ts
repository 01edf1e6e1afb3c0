import { useCore } from '@/hooks/core-context'
import { useSelected, useValue } from '@/hooks/use-value'
import { keyOf } from '@/core/model/refs'
import { useFormat, useTranslation } from '@/i18n'

/** The words for going back to where the timer was set. They name the book when the timer ran on into another. */
export function useWayBack() {
  const { sleep, player, drift } = useCore()
  const { t } = useTranslation('player')
  const format = useFormat()
  const place = useValue(sleep.wayBack)
  const canSearch = useValue(drift.isOffered)
  const loadedKey = useSelected(player.state, ({ playable }) => playable && keyOf(playable.ref))
  if (!place) return null
  const time = format.clock(place.positionSec)
  const title = keyOf(place.ref) === loadedKey ? undefined : place.title
  const stopped = title ? t('sleep.stoppedLater', { title }) : t('sleep.stopped')
  const goBack = t('sleep.goBack', { time })
  return {
    canSearch,
    message: place.ranOutOfAudio ? t('ranOut', { ns: 'bedtime', title: place.title }) : stopped,
    goBack,
    goBackNamed: title ? t('sleep.goBackIn', { time, title }) : goBack,
  }
}
