import { chapterAt } from '@/core/model/chapters'
import type { Chapter } from '@/core/model/item'
import type { Place } from '@/core/model/progress'
import { useFormat } from '@/i18n'
import { dotted } from '@/ui'
import { useCore } from './core-context'

/** Words for a place in an item: its chapter, and how long ago by the server's clock. */
export function usePlaceText(accountId: string, chapters: readonly Chapter[]) {
  const { accounts } = useCore()
  const format = useFormat()
  return (lead: string, { positionSec, atMs }: Pick<Place, 'positionSec'> & Partial<Place>) => {
    const ago = atMs === undefined ? null : format.ago(atMs, accounts.connection(accountId).serverNowMs())
    return dotted(lead, chapterAt(chapters, positionSec)?.title, ago)
  }
}
