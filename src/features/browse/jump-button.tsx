import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import type { JumpPoint } from '@/core/browse/jump-points'
import { useTranslation } from '@/i18n'
import { Button, IconButton, Inset, Sheet, space } from '@/ui'

/** A shorter list is quicker to scroll through. */
export const SHORTEST_JUMPED_LIST = 30

interface Props {
  count: number
  /** Asked only when the sheet opens. */
  jumpPoints: () => JumpPoint[]
  onJump: (index: number) => void
}

export function JumpButton({ count, jumpPoints, onJump }: Props) {
  const { t } = useTranslation('library')
  const [open, setOpen] = useState(false)

  function jumpTo(index: number) {
    setOpen(false)
    onJump(index)
  }

  return (
    <>
      <IconButton
        icon="jump"
        size={20}
        label={t('jump.title')}
        caption={t('jump.short')}
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} onClose={() => setOpen(false)} title={t('jump.title')}>
        <Inset>
          <View style={styles.keys}>
            {open &&
              jumpPoints().map(({ label, index }) => (
                <Button
                  key={index}
                  variant="secondary"
                  title={label}
                  style={styles.key}
                  onPress={() => jumpTo(index)}
                />
              ))}
          </View>
          <View style={styles.keys}>
            <Button
              variant="quiet"
              icon="moveUp"
              title={t('jump.start')}
              style={styles.end}
              onPress={() => jumpTo(0)}
            />
            <Button
              variant="quiet"
              icon="moveDown"
              title={t('jump.end')}
              style={styles.end}
              onPress={() => jumpTo(count - 1)}
            />
          </View>
        </Inset>
      </Sheet>
    </>
  )
}

const styles = StyleSheet.create({
  keys: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  key: { minWidth: 56, paddingHorizontal: space.sm },
  end: { flex: 1 },
})
