import { useCore } from '@/hooks/core-context'
import { AwaitingCopy, CopyProgress, LibraryBanner, NoLibrary } from '@/components/library-notices'
import { useCatalogue, useListing } from '@/hooks/use-catalogue'
import { useRouteParams } from '@/hooks/use-route-params'
import { useSelected, useValue } from '@/hooks/use-value'
import { NO_FILTER, orderBy } from '@/core/browse/titles/view'
import type { Catalogue } from '@/core/catalogue/contract'
import { NAMED_KINDS, SUBJECT_KINDS, type NamedKind } from '@/core/catalogue/listing/groups'
import { fold } from '@/core/model/text'
import { useTranslation } from '@/i18n'
import { EmptyState, Screen } from '@/ui'
import { AwaitingCollections } from './awaiting-collections'
import { GroupBooks } from './group/group-books'
import { AuthorBooks } from './group/author-books'
import { Titles } from './titles/titles'
import { useCollectionName, useCollections } from './use-collections'

export function GroupScreen() {
  const { accounts, libraries } = useCore()
  const {
    library,
    kind,
    name = '',
    id,
  } = useRouteParams<Partial<Record<'library' | 'kind' | 'name' | 'id', string>>>()
  const accountId = useValue(accounts.activeId)
  const catalogue = useCatalogue(useSelected(libraries.selected, (selected) => library ?? selected?.id))
  const hasLibraries = useSelected(libraries.list, (list) => list.length > 0)
  const collectionName = useCollectionName(catalogue, id)
  const namedKind = NAMED_KINDS.find((known) => known === kind)
  const subjectKind = SUBJECT_KINDS.find((known) => known === kind)

  function content() {
    if (accountId === null || !catalogue) return hasLibraries ? <Gone /> : <NoLibrary />
    const shared = { accountId, catalogue }
    if (subjectKind)
      return (
        <Titles
          {...shared}
          preset={{ order: orderBy('title'), filter: { ...NO_FILTER, [subjectKind]: name } }}
        />
      )
    return namedKind ? (
      <NamedGroup {...shared} kind={namedKind} name={name} />
    ) : (
      <Collection {...shared} id={id} />
    )
  }

  return (
    <Screen title={collectionName ?? name} back scroll={false}>
      {catalogue && <LibraryBanner catalogue={catalogue} />}
      {catalogue && <CopyProgress catalogue={catalogue} />}
      {content()}
    </Screen>
  )
}

interface Props {
  accountId: string
  catalogue: Catalogue
}

function NamedGroup({ accountId, catalogue, kind, name }: Props & { kind: NamedKind; name: string }) {
  const listing = useListing(catalogue)
  const group = listing?.groups[kind].get(fold(name))
  if (listing && group?.kind === 'author')
    return <AuthorBooks accountId={accountId} listing={listing} author={group} />
  if (group) return <GroupBooks accountId={accountId} group={group} />
  return listing?.complete ? <Gone /> : <AwaitingCopy catalogue={catalogue} />
}

function Collection({ accountId, catalogue, id }: Props & { id: string | undefined }) {
  const { groups, failure } = useCollections(catalogue)
  const group = groups?.find((collection) => collection.id === id)
  if (group) return <GroupBooks accountId={accountId} group={group} />
  return groups ? <Gone /> : <AwaitingCollections catalogue={catalogue} failure={failure} />
}

function Gone() {
  const { t } = useTranslation('library')
  return <EmptyState title={t('groupEmpty')} message={t('groupEmptyHint')} />
}
