import type { ViewStyle } from 'react-native'
import { useCore } from '@/hooks/core-context'
import { useSelected, useValue } from '@/hooks/use-value'
import type { Playable } from '@/core/model/item'
import { keyOf } from '@/core/model/refs'
import { wantsSound } from '@/core/playback/contract'
import { SLEEP_CHOICES_MIN, SLEEP_EXTENSION_MIN } from '@/core/playback/sleep/contract'
import { useFormat, useTranslation } from '@/i18n'
import { Banner, Chip, IconButton, Menu, type MenuAction } from '@/ui'
import { useChapterIndex } from './use-playback'

export function SleepButton(button: { onPress: () => void; style: ViewStyle }) {
  const { sleep } = useCore()
  const { t } = useTranslation('player')
  const format = useFormat()
  const running = useValue(sleep.mode) !== 'off'
  const remainingSec = useValue(sleep.remainingSec)
  // Whole minutes keep a screen reader from announcing each second.
  const spoken = format.spoken(Math.ceil(remainingSec / 60) * 60)
  return (
    <IconButton
      icon="sleep"
      filled={running}
      tone={running ? 'accent' : undefined}
      label={running ? t('sleep.running', { time: spoken }) : t('sleep.title')}
      caption={running ? format.clock(remainingSec) : t('sleep.caption')}
      {...button}
    />
  )
}

/** One tap for more time, shown while the timer runs. */
export function ExtendSleep({ playable }: { playable: Playable }) {
  const { sleep } = useCore()
  const { t } = useTranslation('player')
  const mode = useValue(sleep.mode)
  const isLastChapter = useChapterIndex(playable) === playable.chapters.length - 1
  if (mode === 'off') return null
  const byChapter = mode === 'chapter' && !isLastChapter
  const title = byChapter
    ? t('sleep.extendChapter')
    : t('sleep.extendMinutes', { minutes: SLEEP_EXTENSION_MIN })
  return <Chip icon="sleep" title={title} onPress={sleep.extend} />
}

export function SleepSheet({
  playable,
  ...sheet
}: {
  playable: Playable
  open: boolean
  onClose: () => void
}) {
  const { sleep } = useCore()
  const { t } = useTranslation('player')
  const running = useValue(sleep.mode) !== 'off'
  const wayBack = useWayBackAction()
  const itemEnd = playable.ref.episodeId === null ? 'sleep.bookEnd' : 'sleep.episodeEnd'
  const lengths = SLEEP_CHOICES_MIN.map((minutes): MenuAction => ({
    title: t('sleep.minutes', { minutes }),
    icon: 'clock',
    onPress: () => sleep.startMinutes(minutes),
  }))
  return (
    <Menu
      {...sheet}
      title={t('sleep.title')}
      actions={[
        running && { title: t('sleep.turnOff'), icon: 'close', onPress: sleep.cancel },
        wayBack !== null && {
          title: wayBack.elsewhere
            ? t('sleep.goBackIn', { time: wayBack.time, title: wayBack.elsewhere })
            : wayBack.title,
          icon: 'undo',
          onPress: wayBack.onPress,
        },
        ...lengths,
        {
          title: t(playable.chapters.length > 0 ? 'sleep.chapterEnd' : itemEnd),
          icon: 'chapters',
          onPress: sleep.startUntilChapterEnd,
        },
      ]}
    />
  )
}

/** It names the book when the timer ran on into another. */
function useWayBackAction() {
  const { sleep, player } = useCore()
  const { t } = useTranslation('player')
  const format = useFormat()
  const place = useValue(sleep.wayBack)
  const loadedKey = useSelected(player.state, ({ playable }) => playable && keyOf(playable.ref))
  if (!place) return null
  const time = format.clock(place.positionSec)
  const elsewhere = keyOf(place.ref) === loadedKey ? undefined : place.title
  return { time, elsewhere, title: t('sleep.goBack', { time }), onPress: () => void sleep.goBack() }
}

/** Once sound is back the notice goes, and the offer moves to the timer's menu. */
export function WayBackOffer() {
  const { sleep, player } = useCore()
  const { t } = useTranslation('player')
  const wayBack = useWayBackAction()
  const isPlaying = useSelected(player.state, wantsSound)
  if (!wayBack || isPlaying) return null
  const { elsewhere, title, onPress } = wayBack
  return (
    <Banner
      icon="sleep"
      message={elsewhere ? t('sleep.stoppedLater', { title: elsewhere }) : t('sleep.stopped')}
      action={{ title, onPress }}
      onDismiss={sleep.dismissWayBack}
    />
  )
}
