import { useMemo, useState } from 'react'
import { useCore } from '@/hooks/core-context'
import { useCanPlay } from '@/hooks/use-can-play'
import { useCoverMenu } from '@/hooks/use-cover-menu'
import { PlayableCover } from '@/components/playable-cover'
import { useItemLabel } from '@/hooks/use-item-label'
import type { QueueEntry } from '@/core/playback/up-next/queue'
import { useFormat, useTranslation } from '@/i18n'
import {
  blockSecondTap,
  dotted,
  DraggableRow,
  IconButton,
  MoveButtons,
  Row,
  useLayout,
  type RowDrag,
} from '@/ui'
import { useQueueLengthSec } from './use-queue-length'

export const COVER_SIZE = 44

interface Props {
  entry: QueueEntry
  index: number
  drag: RowDrag
  onPlay?: () => void
}

export function UpNextRow({ entry, index, drag, onPlay }: Props) {
  const { player, upNext } = useCore()
  const { t } = useTranslation('player')
  const format = useFormat()
  const { wide } = useLayout()
  const { ref } = entry
  const label = useItemLabel(ref)
  const title = label?.title ?? entry.title ?? t('queue.unknown')
  const menu = useCoverMenu(ref)
  const canPlay = useCanPlay(ref)
  const lengthSec = useQueueLengthSec(useMemo(() => [entry], [entry]))
  // A narrow row has no room for the buttons until they are asked for.
  const [wantsButtons, setWantsButtons] = useState(false)
  const named = (action: string) => t('named', { action, title })
  const move = (toIndex: number) => upNext.move(ref, toIndex)
  const { byline = title, coverVersion = null } = label ?? {}

  // The next row moves up under the finger.
  function remove() {
    blockSecondTap()
    upNext.remove(ref)
  }

  return (
    <DraggableRow drag={drag} index={index} onMove={move}>
      {(asHandle) => (
        <Row
          serif
          lines={1}
          title={title}
          subtitle={dotted(
            lengthSec > 0 && format.duration(lengthSec),
            canPlay ? label?.byline : t('notDownloaded'),
          )}
          label={named(t('play', { ns: 'common' }))}
          {...menu}
          leading={<PlayableCover playable={{ ref, title, byline, coverVersion }} size={COVER_SIZE} />}
          trailing={
            <>
              {wide !== wantsButtons && (
                <MoveButtons
                  index={index}
                  count={drag.count}
                  tone="soft"
                  labelOf={(direction) => named(t(`queue.${direction}`))}
                  onMove={move}
                />
              )}
              <IconButton
                icon="close"
                size={18}
                tone="soft"
                label={named(t('remove', { ns: 'common' }))}
                onPress={remove}
              />
              {asHandle(
                <IconButton
                  icon="grip"
                  size={18}
                  tone="soft"
                  label={named(t('queue.reorder'))}
                  aria-expanded={wide !== wantsButtons}
                  onPress={() => setWantsButtons(!wantsButtons)}
                />,
              )}
            </>
          }
          onPress={() => {
            onPlay?.()
            void player.play(ref)
          }}
        />
      )}
    </DraggableRow>
  )
}
