import { useCore } from '@/hooks/core-context'
import { useValue } from '@/hooks/use-value'
import { useTranslation } from '@/i18n'
import { SwitchRow } from '@/ui'

export function SoundSwitches() {
  const { sound } = useCore()
  const { t } = useTranslation('sound')
  const effects = useValue(sound.effects)
  if (!sound.isOffered) return null
  return (['voiceBoost', 'shortSilences'] as const).map((name) => (
    <SwitchRow
      key={name}
      title={t(`${name}.title`)}
      subtitle={t(`${name}.detail`)}
      value={effects[name]}
      onChange={(isOn) => sound.change({ [name]: isOn })}
    />
  ))
}
