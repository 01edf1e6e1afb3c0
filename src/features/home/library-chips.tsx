import { useCore } from '@/hooks/core-context'
import { useValue } from '@/hooks/use-value'
import { useTranslation } from '@/i18n'
import { Chip, ChipRow, useLayout } from '@/ui'

export function LibraryChips() {
  const { libraries } = useCore()
  const { t } = useTranslation('library')
  const selected = useValue(libraries.selected)
  const list = useValue(libraries.list)
  // The sidebar lists them.
  if (useLayout().mode === 'sidebar') return null
  return (
    <ChipRow>
      {list.map(({ id, name, mediaType }) => (
        <Chip
          key={id}
          title={name}
          label={`${name}, ${t(`libraryKind.${mediaType}`)}`}
          icon={mediaType}
          selected={id === selected?.id}
          onPress={() => libraries.select(id)}
        />
      ))}
    </ChipRow>
  )
}
