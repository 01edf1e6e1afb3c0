import { useCallback, useMemo, useState, type ReactElement } from 'react'
import { View } from 'react-native'
import { useCore } from '@/bindings/core-context'
import { GroupRow, groupRowHeight } from '@/bindings/group-row'
import { AwaitingCopy } from '@/bindings/library-notices'
import { useListing } from '@/bindings/use-catalogue'
import { named } from '@/core/library/browse'
import type { Catalogue } from '@/core/library/contract'
import type { Group, GroupKind, NamedKind } from '@/core/library/groups'
import { useTranslation } from '@/i18n'
import { EmptyState, List, READING_WIDTH, useLayout } from '@/ui'
import { AwaitingCollections } from './awaiting-collections'
import { FilterBar } from './filter-bar'
import { useCollections } from './use-collections'

interface TabProps {
  accountId: string
  catalogue: Catalogue
}

export function NamedGroupsTab({ accountId, catalogue, kind }: TabProps & { kind: NamedKind }) {
  const listing = useListing(catalogue)
  const groups = useMemo(() => [...(listing?.groups[kind].values() ?? [])], [listing, kind])
  const awaiting = listing?.complete ? null : <AwaitingCopy catalogue={catalogue} />
  return <GroupList accountId={accountId} kind={kind} groups={groups} awaiting={awaiting} />
}

export function CollectionsTab({ accountId, catalogue }: TabProps) {
  const { groups, failure } = useCollections(catalogue)
  const awaiting = groups ? null : <AwaitingCollections catalogue={catalogue} failure={failure} />
  return <GroupList accountId={accountId} kind="collection" groups={groups ?? []} awaiting={awaiting} />
}

interface ListProps {
  accountId: string
  kind: GroupKind
  groups: readonly Group[]
  /** Shown for an empty list that may yet fill. */
  awaiting: ReactElement | null
}

const keyOf = (group: Group) => group.id ?? group.foldedName

function GroupList({ accountId, kind, groups, awaiting }: ListProps) {
  const { libraries } = useCore()
  const { t } = useTranslation('library')
  const { fontScale, gutter } = useLayout()
  const [text, setText] = useState('')
  const shown = useMemo(() => named(groups, text), [groups, text])
  const renderGroup = useCallback(
    (group: Group) => <GroupRow accountId={accountId} group={group} />,
    [accountId],
  )
  const empty =
    groups.length > 0 ? (
      <EmptyState
        icon="search"
        title={t('noMatches')}
        action={{ title: t('showAll'), onPress: () => setText('') }}
      />
    ) : (
      <EmptyState
        icon={kind === 'collection' ? 'folder' : kind}
        title={t(`empty.${kind}`)}
        message={t(`emptyHint.${kind}`)}
      />
    )
  return (
    <View style={{ flex: 1, maxWidth: READING_WIDTH + 2 * gutter }}>
      <FilterBar text={text} onText={setText} />
      <List
        data={shown}
        keyOf={keyOf}
        renderItem={renderGroup}
        itemHeight={groupRowHeight(kind, fontScale)}
        empty={awaiting ?? empty}
        resetKey={text}
        onRefresh={() => void libraries.refresh()}
      />
    </View>
  )
}
