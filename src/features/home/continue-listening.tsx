import { StyleSheet, View } from 'react-native'
import type { ItemSummary } from '@/core/model/item'
import { useTranslation } from '@/i18n'
import { Section, Shelf, useLayout } from '@/ui'
import { HomeTile } from './home-tile'
import { LastHeard } from './last-heard'

const SIDE_BY_SIDE_FROM_WIDTH = 1040
const LAST_HEARD_WIDTH = 608
const SHELF_GAP = 24

export function ContinueListening({
  accountId,
  items,
}: {
  accountId: string
  items: readonly ItemSummary[]
}) {
  const { t } = useTranslation('library')
  const { contentWidth, fontScale, gutter } = useLayout()
  const [last, ...earlier] = items
  if (!last) return null
  const beside = earlier.length > 0 && contentWidth / fontScale >= SIDE_BY_SIDE_FROM_WIDTH
  return (
    <Section title={t('shelf.continueListening')}>
      <View style={beside && styles.beside}>
        <View style={beside && { width: LAST_HEARD_WIDTH, marginRight: SHELF_GAP - gutter }}>
          <LastHeard accountId={accountId} item={last} />
        </View>
        {earlier.length > 0 && (
          <Shelf
            width={beside ? contentWidth - LAST_HEARD_WIDTH - SHELF_GAP + gutter : undefined}
            data={earlier}
            keyOf={({ id }) => id}
            renderItem={(item, size) => <HomeTile accountId={accountId} item={item} size={size} />}
          />
        )}
      </View>
    </Section>
  )
}

const styles = StyleSheet.create({ beside: { flexDirection: 'row' } })
