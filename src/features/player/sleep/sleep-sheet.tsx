import { MinutesField } from '@/components/minutes-field'
import { useCore } from '@/hooks/core-context'
import { useSelected, useValue } from '@/hooks/use-value'
import type { Playable } from '@/core/model/item'
import { SLEEP_CHOICES_MIN } from '@/core/playback/sleep/contract'
import { useTranslation } from '@/i18n'
import { Inset, Row, Sheet, Text, space } from '@/ui'
import { useWayBack } from './use-way-back'

interface Props {
  playable: Playable
  open: boolean
  onClose: () => void
}

export function SleepSheet({ playable, ...sheet }: Props) {
  const { sleep, drift, settings } = useCore()
  const { t } = useTranslation('player')
  const bedtime = useTranslation('bedtime').t
  const isRunning = useValue(sleep.mode) !== 'off'
  const typedMinutes = useSelected(settings.values, (values) => values.typedSleepMinutes)
  const wayBack = useWayBack()
  const itemEnd = playable.ref.episodeId === null ? 'sleep.bookEnd' : 'sleep.episodeEnd'

  function choose(action: () => unknown) {
    sheet.onClose()
    action()
  }
  const startMinutes = (minutes: number) => choose(() => sleep.startMinutes(minutes))

  function startTyped(minutes: number) {
    settings.change({ typedSleepMinutes: minutes })
    startMinutes(minutes)
  }

  return (
    <Sheet {...sheet} title={t('sleep.title')}>
      {isRunning && <Row icon="close" title={t('sleep.turnOff')} onPress={() => choose(sleep.cancel)} />}
      {wayBack && <Row icon="undo" title={wayBack.goBackNamed} onPress={() => choose(sleep.goBack)} />}
      {wayBack?.canSearch && (
        <Row icon="search" title={bedtime('drift.title')} onPress={() => choose(drift.start)} />
      )}
      {SLEEP_CHOICES_MIN.map((minutes) => (
        <Row
          key={minutes}
          icon="clock"
          title={t('sleep.minutes', { minutes })}
          onPress={() => startMinutes(minutes)}
        />
      ))}
      <Row
        icon="chapters"
        title={t(playable.chapters.length > 0 ? 'sleep.chapterEnd' : itemEnd)}
        onPress={() => choose(sleep.startUntilChapterEnd)}
      />
      <Inset gap={space.md} style={{ paddingVertical: space.sm }}>
        <MinutesField
          label={bedtime('minutes.label')}
          action={bedtime('minutes.start')}
          initialMinutes={typedMinutes}
          onSubmit={startTyped}
        />
        <Text variant="small" tone="soft">
          {bedtime(sleep.feelsShakes ? 'again.byShake' : 'again.byKey')}
        </Text>
      </Inset>
    </Sheet>
  )
}
