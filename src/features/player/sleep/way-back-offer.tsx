import { useCore } from '@/hooks/core-context'
import { useSelected } from '@/hooks/use-value'
import { wantsSound } from '@/core/playback/contract'
import { useTranslation } from '@/i18n'
import { Banner, Button } from '@/ui'
import { useWayBack } from './use-way-back'

/** Once sound is back the notice goes, and the offer moves to the timer's sheet. */
export function WayBackOffer() {
  const { sleep, player, drift } = useCore()
  const { t } = useTranslation('bedtime')
  const wayBack = useWayBack()
  const isPlaying = useSelected(player.state, wantsSound)
  if (!wayBack || isPlaying) return null
  const notice = { icon: 'sleep', message: wayBack.message, onDismiss: sleep.dismissWayBack } as const
  const goBack = { title: wayBack.goBack, onPress: () => void sleep.goBack() }
  if (!wayBack.canSearch) return <Banner {...notice} action={goBack} />
  return (
    <Banner {...notice}>
      <Button variant="quiet" {...goBack} />
      <Button variant="quiet" title={t('drift.title')} onPress={drift.start} />
    </Banner>
  )
}
