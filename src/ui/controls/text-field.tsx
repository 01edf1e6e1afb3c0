import { useEffect, useId, useState, type Ref } from 'react'
import {
  TextInput,
  View,
  type StyleProp,
  type TextInputInstance,
  type TextInputProps,
  type ViewStyle,
} from 'react-native'
import { useTranslation } from '@/i18n'
import { host } from '../host'
import { useFieldInView } from '../layout/reveal'
import { Text } from '../text/text'
import { makeStyles, useTheme } from '../theme/theme'
import { TARGET, radius, space, typeScale } from '../theme/tokens'
import { Icon } from './icon'
import { IconButton } from './icon-button'

export type FieldHandle = TextInputInstance

const verbatim = { autoCapitalize: 'none', autoCorrect: false, spellCheck: false } as const

const KINDS = {
  text: {},
  code: verbatim,
  url: { ...verbatim, inputMode: 'url', autoComplete: 'url' },
  username: { ...verbatim, autoComplete: 'username' },
  password: { ...verbatim, autoComplete: 'current-password' },
  secret: { ...verbatim, autoComplete: 'off' },
  number: { inputMode: 'numeric' },
} satisfies Record<string, TextInputProps>

interface FieldProps extends Omit<TextInputProps, 'style' | 'ref'> {
  label: string
  style?: StyleProp<ViewStyle>
  ref?: Ref<FieldHandle>
}

const useStyles = makeStyles(({ colors }) => ({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: radius.md,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  filter: { borderColor: colors.sunken, backgroundColor: colors.sunken, paddingLeft: space.md },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TARGET,
    paddingHorizontal: space.md,
    fontSize: typeScale.body.size * host.textScale,
    color: colors.ink,
  },
}))

function useFocusRing({ onFocus, onBlur }: Pick<TextInputProps, 'onFocus' | 'onBlur'>) {
  const [focused, setFocused] = useState(false)
  const { colors } = useTheme()
  const inputProps: TextInputProps = {
    placeholderTextColor: colors.inkSoft,
    cursorColor: colors.accent,
    onFocus(event) {
      setFocused(true)
      onFocus?.(event)
    },
    onBlur(event) {
      setFocused(false)
      onBlur?.(event)
    },
  }
  return { focused, inputProps }
}

export function TextField({
  label,
  kind = 'text',
  error,
  hint,
  style,
  ...rest
}: FieldProps & { kind?: keyof typeof KINDS; error?: string | null; hint?: string }) {
  const { t } = useTranslation()
  const styles = useStyles()
  const noteId = useId()
  const { focused, inputProps } = useFocusRing(rest)
  const view = useFieldInView(focused)
  const [revealed, setRevealed] = useState(false)
  const masked = kind === 'password' || kind === 'secret'
  const note = error || hint

  useEffect(() => {
    if (error) host.announce(error)
  }, [error])

  return (
    <View ref={view} style={[styles.field, style]}>
      <Text variant="small" strong aria-hidden>
        {label}
      </Text>
      <View style={[styles.box, !!error && styles.invalid, focused && styles.focused]}>
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          aria-describedby={note ? noteId : undefined}
          secureTextEntry={masked && !revealed}
          style={styles.input}
          {...KINDS[kind]}
          {...rest}
          {...inputProps}
        />
        {masked && (
          <IconButton
            icon={revealed ? 'hide' : 'show'}
            label={t(revealed ? 'conceal' : 'reveal')}
            tone="soft"
            size={20}
            onPress={() => setRevealed(!revealed)}
          />
        )}
      </View>
      {note ? (
        <Text id={noteId} variant="small" tone={error ? 'danger' : 'soft'} role={error ? 'alert' : undefined}>
          {note}
        </Text>
      ) : null}
    </View>
  )
}

export function FilterField({
  label,
  style,
  ...rest
}: FieldProps & { value: string; onChangeText: (text: string) => void }) {
  const { t } = useTranslation()
  const styles = useStyles()
  const { focused, inputProps } = useFocusRing(rest)
  return (
    <View style={[styles.box, styles.filter, focused && styles.focused, style]}>
      <Icon name="search" size={18} tone="soft" />
      <TextInput
        aria-label={label}
        placeholder={label}
        enterKeyHint="search"
        autoComplete="off"
        style={styles.input}
        {...verbatim}
        {...rest}
        {...inputProps}
      />
      {rest.value !== '' && (
        <IconButton
          icon="close"
          label={t('clearField')}
          tone="soft"
          size={18}
          onPress={() => rest.onChangeText('')}
        />
      )}
    </View>
  )
}
