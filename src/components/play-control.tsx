import { percentHeard, resumePositionSec, timeLeftSec } from '@/core/model/progress'
import { keyOf, type PlayableRef } from '@/core/model/refs'
import { useFormat, useTranslation } from '@/i18n'
import { Button, IconButton } from '@/ui'
import { useCore } from '@/hooks/core-context'
import { useCanPlay } from '@/hooks/use-can-play'
import { useIsSounding } from '@/hooks/use-item-status'
import { useRowPart, useSelected } from '@/hooks/use-value'

interface Props {
  playableRef: PlayableRef
  durationSec: number
  title: string
  /** An icon with a ring, for a row of a list. */
  compact?: boolean
  /** Beside a choice of places, which starts the sound itself, only Pause is shown. */
  onlyPauses?: boolean
}

/** Play, Resume or Pause for one item. It selects coarse values, so a position tick rarely renders it. */
export function PlayControl({ playableRef, durationSec, title, compact, onlyPauses }: Props) {
  const { player, progress } = useCore()
  const { t } = useTranslation('player')
  const common = useTranslation().t
  const format = useFormat()
  const key = keyOf(playableRef)

  const sounding = useIsSounding(playableRef)
  const opening = useSelected(player.opening, (ref) => ref !== null && keyOf(ref) === key)
  const speed = useSelected(player.speed, () => player.speedOf(playableRef))
  const canPlay = useCanPlay(playableRef)
  const percent = useRowPart(progress.rows, key, (row) =>
    resumePositionSec(row) > 0 ? percentHeard(row) : 0,
  )
  const timeLeft = useRowPart(progress.rows, compact ? null : key, (row) =>
    resumePositionSec(row) > 0 ? format.duration(timeLeftSec(row, durationSec) / speed) : null,
  )

  const active = sounding || opening
  const disabled = !active && !canPlay
  const action = disabled ? t('notDownloaded') : common(active ? 'pause' : percent > 0 ? 'resume' : 'play')
  const icon = disabled ? 'offline' : active ? 'pause' : 'play'
  const onPress = () => (active ? player.pause() : void player.play(playableRef))

  if (onlyPauses && !active) return null
  if (compact) {
    return (
      <IconButton
        icon={icon}
        tone={disabled ? 'soft' : 'accent'}
        label={t('named', { action, title })}
        progress={percent / 100}
        disabled={disabled}
        onPress={onPress}
      />
    )
  }
  return (
    <Button
      icon={icon}
      title={action}
      label={action}
      detail={timeLeft && !disabled ? t('left', { time: timeLeft }) : undefined}
      progress={percent > 0 ? percent / 100 : undefined}
      busy={opening}
      disabled={disabled}
      onPress={onPress}
    />
  )
}
