import { useFormat, useTranslation } from '@/i18n'
import { ChoiceRow, Screen, Section, SwitchRow } from '@/ui'
import { useSettings } from './use-settings'

const LIMITS_BYTES = [1e9, 2e9, 5e9, 10e9, 20e9, 50e9]

export function AutomaticDownloadSettings() {
  const { t } = useTranslation('settings')
  const format = useFormat()
  const setting = useSettings()
  const limits = LIMITS_BYTES.map((value) => ({ value, label: format.bytes(value) }))
  return (
    <Screen title={t('automatic.title')} back narrow>
      <SwitchRow
        divider
        title={t('automatic.current')}
        subtitle={t('automatic.currentDetail')}
        {...setting('autoDownloadCurrent')}
      />
      <SwitchRow
        divider
        title={t('automatic.next')}
        subtitle={t('automatic.nextDetail')}
        {...setting('autoDownloadNextInSeries')}
      />
      <ChoiceRow
        title={t('automatic.limit')}
        subtitle={t('automatic.limitDetail')}
        options={limits}
        {...setting('autoDownloadLimitBytes')}
      />
      <Section title={t('automatic.cleanUp')}>
        <SwitchRow
          title={t('automatic.removeFinished')}
          subtitle={t('automatic.removeFinishedDetail')}
          {...setting('removeFinishedDownloads')}
        />
      </Section>
    </Screen>
  )
}
