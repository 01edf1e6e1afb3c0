import { memo } from 'react'
import { useGroupFace } from '@/components/group-row'
import type { Group } from '@/core/catalogue/listing/groups'
import { dotted, Tile } from '@/ui'

interface Props {
  accountId: string
  group: Group
  size: number
}

export const GroupTile = memo(function GroupTile({ accountId, group, size }: Props) {
  const { source, byline, tally, finishedShare, presses } = useGroupFace(accountId, group)
  return (
    <Tile
      source={source}
      size={size}
      title={group.name}
      subtitle={dotted(tally, byline)}
      label={[group.name, tally, byline].filter(Boolean).join(', ')}
      progress={finishedShare}
      {...presses}
    />
  )
})
