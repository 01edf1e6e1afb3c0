import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useCore } from '@/hooks/core-context'
import { useRowPart } from '@/hooks/use-value'
import { keyOf, type ItemRef } from '@/core/model/refs'
import { useFormat, useTranslation } from '@/i18n'
import { IconButton, Inset, Sheet, Slider, Text, space } from '@/ui'

const SKIP_SEC = { min: 0, max: 300, step: 1 }
const BUTTON_STEP_SEC = 5

/** Sets how much of each episode's opening and closing is skipped. */
export function SkipsButton({ showRef }: { showRef: ItemRef }) {
  const { shows } = useCore()
  const { t } = useTranslation('sound')
  const [open, setOpen] = useState(false)
  const isSet = useRowPart(shows.rows, keyOf(showRef), (row) => Boolean(row?.skipStartSec || row?.skipEndSec))
  return (
    <>
      <IconButton
        icon="trim"
        tone={isSet ? 'accent' : undefined}
        label={t('skips.title')}
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} onClose={() => setOpen(false)} title={t('skips.title')}>
        <Inset gap={space.md}>
          <Skip showRef={showRef} name="skipStartSec" />
          <Skip showRef={showRef} name="skipEndSec" />
          <Text variant="small" tone="soft">
            {t('skips.hint')}
          </Text>
        </Inset>
      </Sheet>
    </>
  )
}

function Skip({ showRef, name }: { showRef: ItemRef; name: 'skipStartSec' | 'skipEndSec' }) {
  const { shows } = useCore()
  const { t } = useTranslation('sound')
  const format = useFormat()
  const savedSec = useRowPart(shows.rows, keyOf(showRef), () => shows.of(showRef)[name])
  const [draggedSec, setDraggedSec] = useState<number | null>(null)
  const shownSec = draggedSec ?? savedSec
  const label = t(`skips.${name}`)
  const save = (sec: number) =>
    shows.change(showRef, { [name]: Math.min(Math.max(Math.round(sec), SKIP_SEC.min), SKIP_SEC.max) })
  return (
    <View>
      <View style={styles.row}>
        <Text strong>{label}</Text>
        <Text tabular>{shownSec === 0 ? t('skips.none') : format.spoken(shownSec)}</Text>
      </View>
      <View style={styles.row}>
        <IconButton
          icon="minus"
          label={t('skips.less', { label })}
          disabled={savedSec <= SKIP_SEC.min}
          onPress={() => save(savedSec - BUTTON_STEP_SEC)}
        />
        <Slider
          {...SKIP_SEC}
          snap
          label={label}
          value={savedSec}
          valueText={format.spoken}
          onPreview={setDraggedSec}
          onChange={save}
          style={styles.slider}
        />
        <IconButton
          icon="add"
          label={t('skips.more', { label })}
          disabled={savedSec >= SKIP_SEC.max}
          onPress={() => save(savedSec + BUTTON_STEP_SEC)}
        />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: space.sm },
  slider: { flex: 1 },
})
