import { useDeferredValue } from 'react'
import { StyleSheet, View } from 'react-native'
import { useCore } from '@/hooks/core-context'
import { useValue } from '@/hooks/use-value'
import type { ShownShelf } from '@/core/browse/home/arrange-shelves'
import { useLayout, wideShelfWidth } from '@/ui'
import { ContinueListening } from './continue-listening'
import { HomeShelf } from './home-shelf'

/** These fill the screen. The others wait until it has been drawn. */
const FIRST_LINES = 3
/** A heading with its action needs the room of this many covers. */
const NARROWEST_IN_COVERS = 2

type Line = [first: ShownShelf, beside?: ShownShelf]

function linesOf(shelves: readonly ShownShelf[], leavesRoom: (shelf: ShownShelf) => boolean): Line[] {
  const lines: Line[] = []
  for (const shelf of shelves) {
    const last = lines[lines.length - 1]
    if (
      last?.length === 1 &&
      ![last[0].name, shelf.name].includes('continueListening') &&
      leavesRoom(last[0])
    )
      last[1] = shelf
    else lines.push([shelf])
  }
  return lines
}

/** On a wide screen, a short shelf has the next one beside it. */
export function Shelves({ accountId }: { accountId: string }) {
  const { wide, contentWidth, fontScale, gutter } = useLayout()
  const shelves = useValue(useCore().home.shown)
  const lineCount = useDeferredValue(shelves.length, FIRST_LINES)
  const widthOf = ({ items }: ShownShelf) =>
    gutter + wideShelfWidth(Math.max(items.length, NARROWEST_IN_COVERS))
  const lines = linesOf(
    shelves,
    (shelf) => wide && fontScale <= 1 && contentWidth - widthOf(shelf) >= wideShelfWidth(NARROWEST_IN_COVERS),
  )

  return lines.slice(0, Math.max(lineCount, FIRST_LINES)).map(([first, beside]) => {
    if (first.name === 'continueListening')
      return <ContinueListening key={first.name} accountId={accountId} items={first.items} />
    const restWidth = contentWidth - widthOf(first)
    return (
      <View key={first.name} style={beside && styles.beside}>
        <View style={beside && { width: widthOf(first) + gutter, marginRight: -gutter }}>
          <HomeShelf accountId={accountId} shelf={first} />
        </View>
        {beside && (
          <View key={beside.name} style={{ width: restWidth }}>
            <HomeShelf accountId={accountId} shelf={beside} width={restWidth} />
          </View>
        )}
      </View>
    )
  })
}

const styles = StyleSheet.create({ beside: { flexDirection: 'row' } })
