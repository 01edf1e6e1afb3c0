import { Platform, View } from 'react-native'
import type { IconName } from '../controls/glyphs'
import { Icon } from '../controls/icon'
import { List } from '../lists/list'
import { Row } from '../lists/row'
import { AnchorContext } from './anchor'
import type { Point } from './popover-place'
import { Sheet, type SheetProps } from './sheet'
import { LEAVING_MS } from './sheet-queue'

type Shared = Pick<SheetProps, 'open' | 'onClose' | 'title'>

export interface MenuAction {
  title: string
  subtitle?: string
  icon?: IconName
  danger?: boolean
  disabled?: boolean
  onPress: () => void
}

interface MenuProps extends Shared {
  actions: readonly (MenuAction | false | null | undefined)[]
  /** Where it was asked for. In a large desktop window it opens there. */
  at?: Point
}

const LONG_LIST = 40

export function Menu({ actions, at, ...sheet }: MenuProps) {
  function run(action: () => void) {
    sheet.onClose()
    // On iOS the sheet belongs to the screen under it, which the action may take away.
    if (Platform.OS === 'ios') setTimeout(action, LEAVING_MS)
    else action()
  }
  const menu = (
    <Sheet {...sheet}>
      {actions.map(
        (action) => action && <Row key={action.title} {...action} onPress={() => run(action.onPress)} />,
      )}
    </Sheet>
  )
  return at ? <AnchorContext value={at}>{menu}</AnchorContext> : menu
}

export interface Choice<T> {
  value: T
  label: string
  detail?: string
  icon?: IconName
}

interface ChoiceProps<T> extends Shared, Pick<SheetProps, 'footer'> {
  options: readonly Choice<T>[]
  value: T | undefined
  onChange: (value: T) => void
}

export function ChoiceSheet<T extends string | number | boolean | null>({
  options,
  value,
  onChange,
  ...sheet
}: ChoiceProps<T>) {
  const long = options.length > LONG_LIST
  const keyOf = (option: Choice<T>) => String(option.value)
  const row = (option: Choice<T>) => (
    <Row
      key={keyOf(option)}
      role="radio"
      aria-checked={option.value === value}
      title={option.label}
      subtitle={option.detail}
      icon={option.icon}
      accessory={option.value === value && <Icon name="check" tone="accent" />}
      onPress={() => {
        sheet.onClose()
        onChange(option.value)
      }}
    />
  )
  return (
    <Sheet {...sheet} scroll={!long}>
      <View role="radiogroup" aria-label={sheet.title} style={long && { flex: 1 }}>
        {long ? (
          <List
            initialIndex={options.findIndex((option) => option.value === value)}
            data={options}
            keyOf={keyOf}
            renderItem={row}
          />
        ) : (
          options.map(row)
        )}
      </View>
    </Sheet>
  )
}
