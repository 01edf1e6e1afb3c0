import { useState } from 'react'
import { Switch, View } from 'react-native'
import { Icon } from '../controls/icon'
import { host } from '../host'
import { ChoiceSheet, type Choice } from '../overlays/menu'
import { makeStyles, useTheme } from '../theme/theme'
import { radius } from '../theme/tokens'
import { Row, type RowProps } from './row'

type Shared = Omit<RowProps, 'value' | 'onPress' | 'accessory'>

const useStyles = makeStyles(({ colors }) => ({
  inert: { pointerEvents: 'none' },
  track: {
    width: 44,
    height: 26,
    padding: 3,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  trackOn: { alignItems: 'flex-end', borderColor: colors.accent, backgroundColor: colors.accent },
  knob: { width: 18, height: 18, borderRadius: radius.sm, backgroundColor: colors.outline },
  knobOn: { backgroundColor: colors.onAccent },
  box: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
    borderWidth: 1.5,
    borderColor: colors.outline,
  },
  boxOn: { borderColor: colors.accent, backgroundColor: colors.accent },
}))

type ToggleProps = Shared & { value: boolean; onChange: (value: boolean) => void }

/** The whole row is the switch. Phones draw their own. */
export function SwitchRow({ value, onChange, ...row }: ToggleProps) {
  const styles = useStyles()
  const { colors } = useTheme()
  const picture = host.isDesktop ? (
    <View style={[styles.track, value && styles.trackOn]}>
      <View style={[styles.knob, value && styles.knobOn]} />
    </View>
  ) : (
    <View aria-hidden style={styles.inert}>
      <Switch
        value={value}
        trackColor={{ true: colors.accent, false: colors.outline }}
        thumbColor={value ? colors.onAccent : undefined}
      />
    </View>
  )
  return (
    <Row {...row} role="switch" aria-checked={value} onPress={() => onChange(!value)} accessory={picture} />
  )
}

export function CheckRow({ value, onChange, leading, ...row }: ToggleProps) {
  const styles = useStyles()
  const box = (
    <View style={[styles.box, value && styles.boxOn]}>
      {value && <Icon name="check" size={16} tone="onAccent" />}
    </View>
  )
  return (
    <Row
      {...row}
      role="checkbox"
      aria-checked={value}
      onPress={() => onChange(!value)}
      leading={
        <>
          {box}
          {leading}
        </>
      }
    />
  )
}

type ChoiceRowProps<T> = Shared & { options: readonly Choice<T>[]; value: T; onChange: (value: T) => void }

/** Shows the current choice, and opens a sheet of the others. */
export function ChoiceRow<T extends string | number | boolean | null>({
  options,
  value,
  onChange,
  ...row
}: ChoiceRowProps<T>) {
  const [open, setOpen] = useState(false)
  return (
    <>
      <Row
        {...row}
        chevron
        value={options.find((option) => option.value === value)?.label}
        onPress={() => setOpen(true)}
      />
      <ChoiceSheet
        open={open}
        onClose={() => setOpen(false)}
        title={row.title}
        options={options}
        value={value}
        onChange={onChange}
      />
    </>
  )
}
