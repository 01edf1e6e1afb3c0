import { useState } from 'react'
import { useCore } from '@/hooks/core-context'
import { useSharing } from '@/hooks/use-sharing'
import { useSelected } from '@/hooks/use-value'
import { cleanDeviceName, MAX_DEVICE_NAME_LENGTH } from '@/core/model/device-name'
import { STATE_PLAYLIST_NAME } from '@/core/shared-state/contract'
import { useTranslation } from '@/i18n'
import { Button, Inset, Row, Section, Sheet, space, SwitchRow, TextField } from '@/ui'

export function DeviceSettings({ accountId }: { accountId: string }) {
  const { settings, device } = useCore()
  const { t } = useTranslation('devices')
  const { choice, needsUpdate, choose } = useSharing(accountId)
  const name = useSelected(settings.values, (values) => values.deviceName)
  const [typed, setTyped] = useState<string | null>(null)

  function save() {
    settings.change({ deviceName: cleanDeviceName(typed ?? name) })
    setTyped(null)
  }

  return (
    <Section title={t('title')}>
      <Row
        divider
        chevron
        title={t('name.title')}
        value={name || device.model}
        onPress={() => setTyped(name)}
      />
      <SwitchRow
        title={t('share.title')}
        subtitle={needsUpdate ? t('share.needsUpdate') : t('share.detail', { playlist: STATE_PLAYLIST_NAME })}
        value={choice === 'on'}
        onChange={choose}
      />
      <Sheet open={typed !== null} onClose={save} title={t('name.title')}>
        <Inset style={{ paddingVertical: space.sm }}>
          <TextField
            autoFocus
            label={t('name.title')}
            hint={t('name.hint', { model: device.model })}
            placeholder={device.model}
            maxLength={MAX_DEVICE_NAME_LENGTH}
            value={typed ?? name}
            onChangeText={setTyped}
            onSubmitEditing={save}
          />
          <Button title={t('save', { ns: 'common' })} onPress={save} />
        </Inset>
      </Sheet>
    </Section>
  )
}
