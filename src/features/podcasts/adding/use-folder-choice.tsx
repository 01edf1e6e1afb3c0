import { useState } from 'react'
import { useCore } from '@/hooks/core-context'
import { useValue } from '@/hooks/use-value'
import { useTranslation } from '@/i18n'
import { ChoiceRow } from '@/ui'

/** Where new shows go, and the rows that change it. Until the admin chooses: the library on screen and its first folder. */
export function useFolderChoice() {
  const { libraries } = useCore()
  const { t } = useTranslation('podcasts')
  const selectedId = useValue(libraries.selected)?.id
  const choices = useValue(libraries.list).filter(
    ({ mediaType, folders }) => mediaType === 'podcast' && folders.length > 0,
  )
  const [libraryId, setLibraryId] = useState(selectedId)
  const [folderId, setFolderId] = useState<string | null>(null)
  const library = choices.find(({ id }) => id === libraryId) ?? choices[0]
  const folder = library?.folders.find(({ id }) => id === folderId) ?? library?.folders[0]
  if (!library || !folder) return null
  const rows = (
    <>
      <ChoiceRow
        title={t('add.library')}
        options={choices.map(({ id, name }) => ({ value: id, label: name }))}
        value={library.id}
        onChange={setLibraryId}
      />
      <ChoiceRow
        title={t('add.folder')}
        options={library.folders.map(({ id, path }) => ({ value: id, label: path }))}
        value={folder.id}
        onChange={setFolderId}
      />
    </>
  )
  return { place: { libraryId: library.id, folder }, rows }
}
