import { setStringAsync } from 'expo-clipboard'
import { router } from 'expo-router'
import { useCore } from '@/hooks/core-context'
import { useActiveAccount } from '@/hooks/use-account'
import { SKIP_CHOICES_SEC, SPEED_CHOICES, THEME_CHOICES } from '@/core/settings/settings'
import { useFormat, useTranslation } from '@/i18n'
import { ChoiceRow, dotted, host, Row, Screen, Section, SwitchRow, useToast } from '@/ui'
import { DeviceSettings } from './device-settings'
import { useClearDownloads } from './use-clear-downloads'
import { useSettings } from './use-settings'

export function SettingsScreen() {
  const { t } = useTranslation('settings')
  const format = useFormat()
  const { accounts, downloads, device } = useCore()
  const account = useActiveAccount()
  const setting = useSettings()
  const clearing = useClearDownloads()
  const toast = useToast()
  const skips = SKIP_CHOICES_SEC.map((value) => ({
    value,
    label: t('short.seconds', { ns: 'common', count: value }),
  }))
  const speeds = SPEED_CHOICES.map((value) => ({ value, label: format.speed(value) }))
  const themes = THEME_CHOICES.map((value) => ({ value, label: t(`theme.${value}`) }))

  async function copyDiagnostics() {
    const copied = await setStringAsync(accounts.diagnostics()).catch(() => false)
    toast({ message: t(copied ? 'diagnostics.done' : 'diagnostics.failed') })
  }

  return (
    <Screen title={t('tabs.settings', { ns: 'common' })} narrow>
      <Row
        divider
        icon="server"
        title={t('servers')}
        subtitle={account && dotted(account.label, account.username)}
        chevron
        onPress={() => router.push('/servers')}
      />
      <ChoiceRow icon="theme" title={t('theme.title')} options={themes} {...setting('theme')} />
      <Section title={t('playback')}>
        <ChoiceRow divider title={t('skipBack')} options={skips} {...setting('skipBackSec')} />
        <ChoiceRow divider title={t('skipForward')} options={skips} {...setting('skipForwardSec')} />
        <ChoiceRow divider title={t('defaultSpeed')} options={speeds} {...setting('defaultSpeed')} />
        <Row
          title={t('listening.title')}
          subtitle={t('listening.summary')}
          chevron
          onPress={() => router.push('/settings/listening')}
        />
      </Section>
      <Section title={t('tabs.downloads', { ns: 'common' })}>
        {downloads.canAvoidCellular && <SwitchRow divider title={t('wifiOnly')} {...setting('wifiOnly')} />}
        <Row
          divider
          title={t('automatic.title')}
          chevron
          onPress={() => router.push('/settings/automatic-downloads')}
        />
        <Row
          danger
          title={t('clear.title')}
          value={clearing.isChecking ? t('checking', { ns: 'downloads' }) : undefined}
          onPress={clearing.clear}
        />
      </Section>
      {account && <DeviceSettings accountId={account.id} />}
      <Section title={t('about')}>
        <Row
          divider
          title={t('diagnostics.title')}
          subtitle={t('diagnostics.detail')}
          onPress={copyDiagnostics}
        />
        {host.hasKeyboard && (
          <Row divider title={t('shortcuts.title', { ns: 'shell' })} value={t('shortcutsHint')} />
        )}
        <Row divider title={t('language')} subtitle={t('languageDetail')} />
        <Row title={t('version')} value={device.appVersion} />
      </Section>
    </Screen>
  )
}
