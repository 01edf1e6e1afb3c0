import { useFormat, useTranslation } from '@/i18n'
import { ChoiceRow, Screen, Section, SwitchRow } from '@/ui'
import { NightlyLength } from './nightly-length'
import { useSettings } from './use-settings'

const HALF_HOURS = Array.from({ length: 48 }, (_, half) => half * 30)

export function ListeningSettings() {
  const { t } = useTranslation('settings')
  const format = useFormat()
  const setting = useSettings()
  const spans = (['chapter', 'book'] as const).map((value) => ({
    value,
    label: t(`listening.span.${value}`),
  }))
  const times = HALF_HOURS.map((value) => ({ value, label: format.timeOfDay(value) }))
  const nightly = setting('nightlySleep')

  return (
    <Screen title={t('listening.title')} back narrow>
      <SwitchRow
        divider
        title={t('listening.smartRewind')}
        subtitle={t('listening.smartRewindDetail')}
        {...setting('smartRewind')}
      />
      <SwitchRow
        divider
        title={t('listening.autoplay')}
        subtitle={t('listening.autoplayDetail')}
        {...setting('autoplayNext')}
      />
      <ChoiceRow title={t('listening.span.title')} options={spans} {...setting('scrubberSpan')} />
      <Section title={t('nightly.section')}>
        <SwitchRow
          divider={nightly.value}
          title={t('nightly.title')}
          subtitle={t('nightly.detail')}
          {...nightly}
        />
        {nightly.value && (
          <>
            <ChoiceRow divider title={t('nightly.from')} options={times} {...setting('nightlyFromMinute')} />
            <ChoiceRow
              divider
              title={t('nightly.until')}
              options={times}
              {...setting('nightlyUntilMinute')}
            />
            <NightlyLength />
          </>
        )}
      </Section>
    </Screen>
  )
}
