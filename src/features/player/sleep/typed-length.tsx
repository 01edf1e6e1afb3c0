import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useCore } from '@/hooks/core-context'
import { LONGEST_SLEEP_MIN, parseMinutes } from '@/core/playback/sleep/typed-minutes'
import { useFormat, useTranslation } from '@/i18n'
import { Button, Text, TextField, space } from '@/ui'

/** A field for any number of minutes. It starts with the last one typed. */
export function TypedLength({ onStart }: { onStart: (minutes: number) => void }) {
  const { settings } = useCore()
  const { t } = useTranslation('bedtime')
  const format = useFormat()
  const [typed, setTyped] = useState(() => String(settings.values.get().typedSleepMinutes ?? ''))
  const [isRefused, setRefused] = useState(false)

  function start() {
    const minutes = parseMinutes(typed)
    if (minutes === null) return setRefused(true)
    settings.change({ typedSleepMinutes: minutes })
    onStart(minutes)
  }

  return (
    <View style={styles.row}>
      <TextField
        kind="number"
        label={t('minutes.label')}
        value={typed}
        error={isRefused ? t('minutes.refused', { most: format.number(LONGEST_SLEEP_MIN) }) : null}
        selectTextOnFocus
        returnKeyType="done"
        onChangeText={(text) => {
          setTyped(text)
          setRefused(false)
        }}
        onSubmitEditing={start}
        style={styles.field}
      />
      <View style={styles.besideField}>
        <Text variant="small" aria-hidden>
          {'\u00a0'}
        </Text>
        <Button variant="secondary" title={t('minutes.start')} onPress={start} />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
  field: { flex: 1 },
  // An empty line as high as the field's label keeps the button level with it at any text size.
  besideField: { gap: 7 },
})
