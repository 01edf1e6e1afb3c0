import { useCallback, useMemo, useRef, useState, type ReactElement } from 'react'
import { View } from 'react-native'
import { useCore } from '@/hooks/core-context'
import { GroupRow, groupRowHeight, hasOrder } from '@/components/group-row'
import { AwaitingCopy } from '@/components/library-notices'
import { useListing } from '@/hooks/use-catalogue'
import { filterByName } from '@/core/browse/filter-by-name'
import type { Catalogue } from '@/core/catalogue/contract'
import type { Group, NamedKind } from '@/core/catalogue/listing/groups'
import { groupKeyIn } from '@/core/catalogue/listing/sorted-listing'
import { nameJumpPoints } from '@/core/browse/jump-points'
import { useTranslation } from '@/i18n'
import { EmptyState, Grid, List, READING_WIDTH, useLayout, type ListHandle } from '@/ui'
import { AwaitingCollections } from './awaiting-collections'
import { FilterBar } from './filter-bar'
import { GroupTile } from './group-tile'
import { JumpButton, SHORTEST_JUMPED_LIST } from './jump-button'
import { useCollections } from './use-collections'

interface TabProps {
  accountId: string
  catalogue: Catalogue
}

export function NamedGroupsTab({ accountId, catalogue, kind }: TabProps & { kind: NamedKind }) {
  const listing = useListing(catalogue)
  const groups = useMemo(() => [...(listing?.groups[kind].values() ?? [])], [listing, kind])
  const awaiting = listing?.complete ? null : <AwaitingCopy catalogue={catalogue} />
  return (
    <GroupList
      accountId={accountId}
      kind={kind}
      groups={groups}
      ignoredPrefixes={listing?.ignoredPrefixes}
      awaiting={awaiting}
    />
  )
}

export function CollectionsTab({ accountId, catalogue }: TabProps) {
  const { groups, failure } = useCollections(catalogue)
  const awaiting = groups ? null : <AwaitingCollections catalogue={catalogue} failure={failure} />
  return <GroupList accountId={accountId} kind="collection" groups={groups ?? []} awaiting={awaiting} />
}

interface ListProps {
  accountId: string
  kind: NamedKind | 'collection'
  groups: readonly Group[]
  ignoredPrefixes?: readonly string[]
  /** Shown for an empty list that may yet fill. */
  awaiting: ReactElement | null
}

const keyOf = (group: Group) => group.id ?? group.foldedName

function GroupList({ accountId, kind, groups, ignoredPrefixes = [], awaiting }: ListProps) {
  const { libraries } = useCore()
  const { t } = useTranslation('library')
  const { fontScale, gutter, wide } = useLayout()
  const [text, setText] = useState('')
  const list = useRef<ListHandle>(null)
  const shown = useMemo(() => filterByName(groups, text), [groups, text])
  const renderGroup = useCallback(
    (group: Group) => <GroupRow accountId={accountId} group={group} />,
    [accountId],
  )
  const renderTile = useCallback(
    (group: Group, size: number) => <GroupTile accountId={accountId} group={group} size={size} />,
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
  const asCovers = wide && hasOrder(kind)
  const shared = {
    data: shown,
    empty: awaiting ?? empty,
    resetKey: text,
    onRefresh: () => void libraries.refresh(),
  }
  return (
    <View style={{ flex: 1, maxWidth: asCovers ? undefined : READING_WIDTH + 2 * gutter }}>
      <FilterBar text={text} onText={setText}>
        {shown.length >= SHORTEST_JUMPED_LIST && (
          <JumpButton
            count={shown.length}
            jumpPoints={() => nameJumpPoints(shown, groupKeyIn({ ignoredPrefixes }, kind))}
            onJump={(index) => list.current?.jumpTo(index)}
          />
        )}
      </FilterBar>
      {asCovers ? (
        <Grid ref={list} {...shared} renderItem={renderTile} />
      ) : (
        <List
          ref={list}
          {...shared}
          keyOf={keyOf}
          renderItem={renderGroup}
          itemHeight={groupRowHeight(kind, fontScale)}
        />
      )}
    </View>
  )
}
