import { StyleSheet, View } from 'react-native'
import { useCore } from '@/hooks/core-context'
import { useSelected } from '@/hooks/use-value'
import { useFormat, useTranslation } from '@/i18n'
import { Icon, Slider, host, space } from '@/ui'

export function Volume() {
  const { settings } = useCore()
  const { t } = useTranslation('player')
  const format = useFormat()
  const volume = useSelected(settings.values, (values) => values.volume)
  const change = (value: number | null) => value !== null && settings.change({ volume: value })
  if (host.hasVolumeButtons) return null
  return (
    <View style={styles.row}>
      <Icon name={volume === 0 ? 'mute' : 'volume'} size={18} tone="soft" />
      <Slider
        snap
        label={t('volume')}
        value={volume}
        max={1}
        step={0.05}
        valueText={format.percent}
        onPreview={change}
        onChange={change}
        style={styles.slider}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingHorizontal: space.md },
  slider: { width: 88 },
})
