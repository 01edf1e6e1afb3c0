import { keyOf, type PlayableRef } from '@/core/model/refs'
import { useTranslation } from '@/i18n'
import { useCore } from './core-context'
import { useSelected } from './use-value'

/** "Playing on Laptop" while another device plays the item, and otherwise null. */
export function usePlayingElsewhere(ref: PlayableRef): string | null {
  const { t } = useTranslation('devices')
  return useSelected(useCore().progress.handOff.playingElsewhere, (others) => {
    const other = others.find((one) => keyOf(one.ref) === keyOf(ref))
    if (!other) return null
    return other.deviceName ? t('playingOn', { name: other.deviceName }) : t('playingElsewhere')
  })
}
