import { percentHeard, showsAsFinished } from '@/core/model/progress'
import { keyOf, type PlayableRef } from '@/core/model/refs'
import { useFormat, useTranslation } from '@/i18n'
import type { IconName } from '@/ui'
import { useCore } from './core-context'
import { useIsDownloaded } from './use-item-status'
import { useRowPart } from './use-value'

const FINISHED = -1

/** What a list shows of the listener's dealings with an item. It changes by whole percents, not with each tick. */
export function useItemMarks(ref: PlayableRef): { share: number; badge?: IconName; spoken: string[] } {
  const { progress } = useCore()
  const { t } = useTranslation('library')
  const format = useFormat()

  const percent = useRowPart(progress.rows, keyOf(ref), (row) =>
    showsAsFinished(row) ? FINISHED : percentHeard(row),
  )
  const downloaded = useIsDownloaded(ref)

  const finished = percent === FINISHED
  const share = finished ? 0 : percent / 100
  const spoken = [
    finished && t('status.finished'),
    share > 0 && t('shareHeard', { share: format.percent(share) }),
    downloaded && t('downloaded'),
  ].filter((words) => words !== false)
  return { share, badge: finished ? 'finished' : downloaded ? 'downloaded' : undefined, spoken }
}
