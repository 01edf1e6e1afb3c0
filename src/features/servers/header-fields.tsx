import { StyleSheet, View } from 'react-native'
import type { CustomHeader } from '@/core/accounts/contract'
import { MAX_HEADERS } from '@/core/sign-in/check-headers'
import { useTranslation } from '@/i18n'
import { Button, IconButton, Text, TextField, space } from '@/ui'

interface Props {
  headers: CustomHeader[]
  onChange(headers: CustomHeader[]): void
  error: string | null
}

export function HeaderFields({ headers, onChange, error }: Props) {
  const { t } = useTranslation('servers')
  const change = (index: number, part: Partial<CustomHeader>) =>
    onChange(headers.map((header, at) => (at === index ? { ...header, ...part } : header)))

  return (
    <View style={styles.all}>
      <View>
        <Text strong>{t('headers.title')}</Text>
        <Text variant="small" tone="soft">
          {t('headers.hint')}
        </Text>
      </View>
      {headers.map((header, index) => (
        <View key={index} style={styles.header}>
          <View style={styles.fields}>
            <TextField
              kind="code"
              label={t('headers.name', { number: index + 1 })}
              value={header.name}
              hint={header.address && t('headers.onlyFor', { address: header.address })}
              onChangeText={(name) => change(index, { name })}
              style={styles.field}
            />
            <TextField
              kind="secret"
              label={t('headers.value', { number: index + 1 })}
              value={header.value}
              onChangeText={(value) => change(index, { value })}
              style={styles.field}
            />
          </View>
          <IconButton
            icon="delete"
            size={20}
            tone="soft"
            label={t('headers.remove', { number: index + 1 })}
            onPress={() => onChange(headers.filter((_, at) => at !== index))}
          />
        </View>
      ))}
      {error && (
        <Text role="alert" variant="small" tone="danger">
          {error}
        </Text>
      )}
      {headers.length < MAX_HEADERS && (
        <Button
          variant="secondary"
          icon="add"
          title={t('headers.add')}
          onPress={() => onChange([...headers, { name: '', value: '' }])}
          style={styles.add}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  all: { gap: space.md },
  header: { flexDirection: 'row', alignItems: 'flex-end', gap: space.xs },
  fields: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  field: { flexGrow: 1, flexShrink: 1, flexBasis: 170 },
  add: { alignSelf: 'flex-start' },
})
