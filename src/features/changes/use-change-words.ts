import { useCore } from '@/hooks/core-context'
import { useRowPart, useValue } from '@/hooks/use-value'
import { keyOf } from '@/core/model/refs'
import type { ChangeSubject } from '@/core/sync/contract'
import { useFormat, useTranslation } from '@/i18n'

/** What a change belongs to, what it is, and what discarding it would do. */
export function useChangeWords(subject: ChangeSubject): { title: string; what: string; loss: string } {
  const { libraries, progress, sync } = useCore()
  const { t } = useTranslation('sync')
  const format = useFormat()
  // An item's name arrives with its library's copy.
  useValue(libraries.catalogues)
  const progressId = subject.kind === 'progress' ? keyOf(subject.ref) : null
  const time = useRowPart(progress.rows, progressId, (row) => format.clock(row?.positionSec ?? 0))

  if (subject.kind === 'shared-state') {
    const what = t(`changes.sharedState.${subject.edit}`)
    return { title: t('changes.sharedState.title'), what, loss: t('changes.loss.sharedState') }
  }
  if (subject.kind === 'marks') {
    const title = t('changes.marks.title', { number: format.number(subject.count) })
    return { title, what: t('changes.marks.what'), loss: t('changes.marks.loss') }
  }
  if (subject.kind === 'playlist') {
    const loss = subject.edit === 'created' ? t('changes.loss.newPlaylist') : t('changes.loss.playlist')
    return { title: subject.name, what: t(`changes.playlist.${subject.edit}`), loss }
  }
  const title = sync.itemNames.get(subject.ref)?.title || t('changes.unknownItem')
  if (subject.kind === 'bookmark') {
    const what = t(`changes.bookmark.${subject.edit}`, { title: subject.title })
    return { title, what, loss: t('changes.loss.bookmark') }
  }
  const movesPlace = subject.edit === 'moved' || subject.edit === 'finished'
  const loss = movesPlace ? t('changes.loss.place', { time }) : t('changes.loss.other')
  return { title, what: t(`changes.progress.${subject.edit}`, { time }), loss }
}
