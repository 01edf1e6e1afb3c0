import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useTranslation } from '@/i18n'
import { FilterField, space, useGutter } from '@/ui'

interface Props {
  text: string
  onText: (text: string) => void
  /** Icon buttons after the field. */
  children?: ReactNode
}

export function FilterBar({ text, onText, children }: Props) {
  const { t } = useTranslation()
  const gutter = useGutter()
  return (
    <View style={[styles.bar, { paddingLeft: gutter, paddingRight: children ? gutter - space.sm : gutter }]}>
      <FilterField label={t('filter')} value={text} onChangeText={onText} style={styles.field} />
      {children ? <View style={styles.buttons}>{children}</View> : null}
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingVertical: space.sm },
  field: { flex: 1, maxWidth: 480 },
  buttons: { flexDirection: 'row' },
})
