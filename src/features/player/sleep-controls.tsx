import type { ViewStyle } from 'react-native'
import { useCore } from '@/bindings/core-context'
import { useValue } from '@/bindings/use-value'
import type { Playable } from '@/core/model/item'
import { SLEEP_CHOICES_MIN, SLEEP_EXTENSION_MIN } from '@/core/sleep/contract'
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

export function WayBackOffer() {
  const { sleep } = useCore()
  const { t } = useTranslation('player')
  const format = useFormat()
  const place = useValue(sleep.wayBack)
  if (!place) return null
  const title = t('sleep.goBack', { time: format.clock(place.positionSec) })
  return (
    <Banner
      icon="sleep"
      message={t('sleep.stopped')}
      action={{ title, onPress: () => void sleep.goBack() }}
      onDismiss={sleep.dismissWayBack}
    />
  )
}
