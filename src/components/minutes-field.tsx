import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { LONGEST_SLEEP_MIN, parseMinutes } from '@/core/playback/sleep/typed-minutes'
import { useFormat, useTranslation } from '@/i18n'
import { Button, Text, TextField, space } from '@/ui'

interface Props {
  label: string
  action: string
  initialMinutes: number | null
  autoFocus?: boolean
  onSubmit: (minutes: number) => void
}

/** A field for any length of the sleep timer, with its button. */
export function MinutesField({ label, action, initialMinutes, autoFocus, onSubmit }: Props) {
  const { t } = useTranslation('bedtime')
  const format = useFormat()
  const [typed, setTyped] = useState(String(initialMinutes ?? ''))
  const [isRefused, setRefused] = useState(false)

  function submit() {
    const minutes = parseMinutes(typed)
    if (minutes === null) setRefused(true)
    else onSubmit(minutes)
  }

  return (
    <View style={styles.row}>
      <TextField
        kind="number"
        label={label}
        autoFocus={autoFocus}
        value={typed}
        error={isRefused ? t('minutes.refused', { most: format.number(LONGEST_SLEEP_MIN) }) : null}
        selectTextOnFocus
        returnKeyType="done"
        onChangeText={(text) => {
          setTyped(text)
          setRefused(false)
        }}
        onSubmitEditing={submit}
        style={styles.field}
      />
      <View style={styles.besideField}>
        <Text variant="small" aria-hidden>
          {'\u00a0'}
        </Text>
        <Button variant="secondary" title={action} onPress={submit} />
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
