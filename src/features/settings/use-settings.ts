import { useCore } from '@/hooks/core-context'
import { useValue } from '@/hooks/use-value'
import type { SettingValues } from '@/core/settings/settings'

/** Returns a function that gives a row the `value` and `onChange` of one setting. */
export function useSettings() {
  const { settings } = useCore()
  const values = useValue(settings.values)
  return <Key extends keyof SettingValues>(key: Key) => ({
    value: values[key],
    onChange: (value: SettingValues[Key]) => settings.change({ [key]: value }),
  })
}
