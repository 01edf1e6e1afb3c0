import { useState } from 'react'
import { useLibraryView } from '@/hooks/use-library-view'
import { SHELF_NAMES, type ShelfName } from '@/core/browse/home/arrange-shelves'
import type { Library } from '@/core/model/item'
import { useTranslation } from '@/i18n'
import { Button, Sheet, space, SwitchRow } from '@/ui'

const FOR_SHOWS: readonly ShelfName[] = ['recentlyAdded', 'downloaded']

export function ShelfChoices({ accountId, library }: { accountId: string; library: Library }) {
  const { t } = useTranslation('library')
  const [open, setOpen] = useState(false)
  const [{ hiddenShelves }, change] = useLibraryView(accountId, library.id)
  const show = (name: ShelfName, shown: boolean) =>
    change({
      hiddenShelves: shown ? hiddenShelves.filter((other) => other !== name) : [...hiddenShelves, name],
    })
  return (
    <>
      <Button
        variant="quiet"
        icon="settings"
        title={t('chooseShelves')}
        style={{ alignSelf: 'center', marginTop: space.lg }}
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} onClose={() => setOpen(false)} title={t('chooseShelves')}>
        {(library.mediaType === 'book' ? SHELF_NAMES : FOR_SHOWS).map((name) => (
          <SwitchRow
            key={name}
            title={t(`shelf.${name}`)}
            value={!hiddenShelves.includes(name)}
            onChange={(shown) => show(name, shown)}
          />
        ))}
      </Sheet>
    </>
  )
}
