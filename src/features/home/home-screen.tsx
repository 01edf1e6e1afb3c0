import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useCore } from '@/hooks/core-context'
import { AwaitingCopy, CopyProgress, LibraryBanner, NoLibrary } from '@/components/library-notices'
import { SearchButton } from '@/components/search-button'
import { SyncStatusLink } from '@/components/sync-status'
import { useCatalogue } from '@/hooks/use-catalogue'
import { useValue } from '@/hooks/use-value'
import type { Library } from '@/core/model/item'
import { useTranslation } from '@/i18n'
import { EmptyState, Screen } from '@/ui'
import { ShelfChoices } from './shelf-choices'
import { Shelves } from './shelves'
import { LibraryChips } from './library-chips'
import { OtherDevices } from './other-devices'
import { PersonSwitcher } from './person-switcher'
import { RestoreQuestion } from './restore-question'

interface Props {
  /** Draws the shelves of episodes that open a podcast library's Home. */
  episodeShelves: (libraryId: string) => ReactNode
}

export function HomeScreen({ episodeShelves }: Props) {
  const { accounts, libraries, home } = useCore()
  const { t } = useTranslation('library')
  const accountId = useValue(accounts.activeId)
  const library = useValue(libraries.selected)
  const catalogue = useCatalogue(library?.id)
  const shelves = useValue(home.shelves)
  if (accountId === null) return null

  return (
    <Screen
      title={t('tabs.home', { ns: 'common' })}
      actions={
        <>
          <View style={{ maxWidth: 180 }}>
            <SyncStatusLink accountId={accountId} />
          </View>
          <PersonSwitcher accountId={accountId} />
          <SearchButton />
        </>
      }
    >
      <LibraryChips />
      {catalogue ? <LibraryBanner catalogue={catalogue} /> : <NoLibrary />}
      <OtherDevices accountId={accountId} />
      <RestoreQuestion />
      {catalogue && !shelves && <AwaitingCopy catalogue={catalogue} />}
      {library?.mediaType === 'podcast' && shelves && episodeShelves(library.id)}
      {library && shelves?.recentlyAdded.length === 0 && <EmptyLibrary library={library} />}
      <Shelves key={library?.id} accountId={accountId} />
      {library && Boolean(shelves?.recentlyAdded.length) && (
        <ShelfChoices accountId={accountId} library={library} />
      )}
      {catalogue && <CopyProgress catalogue={catalogue} />}
    </Screen>
  )
}

function EmptyLibrary({ library }: { library: Library }) {
  const { t } = useTranslation('library')
  if (library.mediaType === 'book')
    return <EmptyState title={t('empty.titles')} message={t('emptyHint.titles')} />
  const action = { title: t('addPodcast'), onPress: () => router.push('/podcast-search') }
  return <EmptyState icon="podcast" title={t('empty.shows')} message={t('emptyHint.shows')} action={action} />
}
