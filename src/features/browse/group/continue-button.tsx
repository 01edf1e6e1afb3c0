import { useCore } from '@/hooks/core-context'
import { useCanPlay } from '@/hooks/use-can-play'
import { useIsSounding } from '@/hooks/use-item-status'
import { useRowPart } from '@/hooks/use-value'
import { sequenceIn, type Group } from '@/core/catalogue/listing/groups'
import type { ItemSummary } from '@/core/model/item'
import { statusOf } from '@/core/model/progress'
import { keyOf } from '@/core/model/refs'
import { useTranslation } from '@/i18n'
import { Button } from '@/ui'

interface Props {
  accountId: string
  group: Group
  book: ItemSummary
  anyFinished: boolean
}

/** Plays the book that is next in a series or collection. */
export function ContinueButton({ accountId, group, book, anyFinished }: Props) {
  const { player, progress } = useCore()
  const { t } = useTranslation('library')
  const ref = { accountId, itemId: book.id, episodeId: null }
  const canPlay = useCanPlay(ref)
  const begun = useRowPart(progress.rows, keyOf(ref), (row) => statusOf(row) === 'in-progress')
  if (useIsSounding(ref))
    return <Button icon="pause" title={t('pause', { ns: 'common' })} onPress={() => player.pause()} />

  const sequence = group.kind === 'series' ? sequenceIn(group, book) : null
  const step = begun || anyFinished ? 'continue' : 'start'
  return (
    <Button
      icon={canPlay ? 'play' : 'offline'}
      title={sequence ? t(`${step}.book`, { sequence }) : t(`${step}.title`, { title: book.title })}
      detail={canPlay ? undefined : t('notDownloaded', { ns: 'player' })}
      disabled={!canPlay}
      onPress={() => void player.play(ref)}
    />
  )
}
