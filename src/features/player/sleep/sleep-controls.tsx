import type { ViewStyle } from 'react-native'
import { useCore } from '@/hooks/core-context'
import { useValue } from '@/hooks/use-value'
import type { Playable } from '@/core/model/item'
import { SLEEP_EXTENSION_MIN } from '@/core/playback/sleep/contract'
import { useFormat, useTranslation } from '@/i18n'
import { Chip, IconButton } from '@/ui'
import { useChapterIndex } from '../use-playback'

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
