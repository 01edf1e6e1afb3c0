import { Redirect } from 'expo-router'
import { useCore } from '@/hooks/core-context'
import { CopyProgress, LibraryBanner, NoLibrary } from '@/components/library-notices'
import { useCatalogue } from '@/hooks/use-catalogue'
import { useRouteParams } from '@/hooks/use-route-params'
import { useValue } from '@/hooks/use-value'
import { SHELF_NAMES, WHOLE_SHELF } from '@/core/browse/home/arrange-shelves'
import { useTranslation } from '@/i18n'
import { Screen } from '@/ui'
import { Titles } from './titles/titles'

/** All that belongs on one of Home's shelves. */
export function ShelfScreen() {
  const { accounts, libraries } = useCore()
  const { t } = useTranslation('library')
  const linked = useRouteParams().name
  const accountId = useValue(accounts.activeId)
  const catalogue = useCatalogue(useValue(libraries.selected)?.id)
  const name = SHELF_NAMES.find((known) => known === linked)
  const preset = name && WHOLE_SHELF[name]
  if (!name || !preset) return <Redirect href="/" />
  return (
    <Screen title={t(`shelf.${name}`)} back scroll={false}>
      {accountId !== null && catalogue ? (
        <>
          <LibraryBanner catalogue={catalogue} />
          <CopyProgress catalogue={catalogue} />
          <Titles key={catalogue.libraryId} accountId={accountId} catalogue={catalogue} preset={preset} />
        </>
      ) : (
        <NoLibrary />
      )}
    </Screen>
  )
}
