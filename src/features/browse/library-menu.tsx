import { useState } from 'react'
import { useCore } from '@/hooks/core-context'
import { useValue } from '@/hooks/use-value'
import { useTranslation } from '@/i18n'
import { Button, Chip, ChoiceSheet, IconButton, useLayout } from '@/ui'

/** What the rest of a phone's header takes. */
const TITLE_AND_ACTIONS_WIDTH = 268

export function LibraryMenu() {
  const { libraries } = useCore()
  const { t } = useTranslation('library')
  const { wide, cramped, contentWidth } = useLayout()
  const [open, setOpen] = useState(false)
  const list = useValue(libraries.list)
  const selected = useValue(libraries.selected)
  if (!selected) return null

  const opener = { label: t('libraryNamed', { name: selected.name }), onPress: () => setOpen(true) }

  function refresh() {
    setOpen(false)
    void libraries.refresh()
  }

  return (
    <>
      {!cramped ? (
        <Chip
          menu
          title={selected.name}
          style={{ maxWidth: wide ? 260 : contentWidth - TITLE_AND_ACTIONS_WIDTH }}
          {...opener}
        />
      ) : (
        <IconButton icon={selected.mediaType} {...opener} />
      )}
      <ChoiceSheet
        open={open}
        onClose={() => setOpen(false)}
        title={t('library')}
        options={list.map(({ id, name, mediaType }) => ({
          value: id,
          label: name,
          icon: mediaType,
          detail: t(`libraryKind.${mediaType}`),
        }))}
        value={selected.id}
        onChange={libraries.select}
        footer={<Button variant="secondary" icon="refresh" title={t('refresh')} onPress={refresh} />}
      />
    </>
  )
}
