import { useState } from 'react'
import { MinutesField } from '@/components/minutes-field'
import { useFormat, useTranslation } from '@/i18n'
import { Inset, Row, Sheet, space } from '@/ui'
import { useSettings } from './use-settings'

export function NightlyLength() {
  const { t } = useTranslation('settings')
  const format = useFormat()
  const { value: minutes, onChange } = useSettings()('nightlySleepMinutes')
  const [isOpen, setOpen] = useState(false)

  function save(typedMinutes: number) {
    onChange(typedMinutes)
    setOpen(false)
  }

  return (
    <>
      <Row
        chevron
        title={t('nightly.length')}
        value={format.spoken(minutes * 60)}
        onPress={() => setOpen(true)}
      />
      <Sheet open={isOpen} onClose={() => setOpen(false)} title={t('nightly.length')}>
        <Inset style={{ paddingVertical: space.sm }}>
          <MinutesField
            autoFocus
            label={t('nightly.minutes')}
            action={t('save', { ns: 'common' })}
            initialMinutes={minutes}
            onSubmit={save}
          />
        </Inset>
      </Sheet>
    </>
  )
}
