import type { Libraries } from '../../catalogue/contract'
import { playableOf } from '../../model/playable'
import { keyOf, refOf, type PlayableRef } from '../../model/refs'
import type { DownloadContext } from '../context'
import { newRow } from './new-row'

export type Enqueue = (refs: PlayableRef[], options: { automatic: boolean }) => void

/** Makes the rows of new downloads. They appear at once, and get their size when the details arrive. */
export function createEnqueue(context: DownloadContext, libraries: Pick<Libraries, 'summary'>): Enqueue {
  const { ports, details, tables, log } = context

  function addRow(ref: PlayableRef, automatic: boolean) {
    tables.rows.set(keyOf(ref), { ...newRow(context, ref, ports.device.newId()), automatic })
    const summary = libraries.summary(ref)
    if (!summary) return
    const { libraryId, title, authors, coverVersion, durationSec } = summary
    tables.rows.update(keyOf(ref), {
      libraryId,
      title,
      byline: authors.join(', '),
      coverVersion,
      durationSec,
    })
  }

  async function lookUpSizes(refs: PlayableRef[]) {
    const hasNoSize = (ref: PlayableRef) => tables.rows.get(keyOf(ref))?.totalBytes === 0
    for (const ref of refs) {
      if (!hasNoSize(ref)) continue
      try {
        const playable = playableOf(await details.get(ref), ref)
        if (playable && hasNoSize(ref)) tables.label(playable)
      } catch (error) {
        log.note('downloads', 'a queued download has no details yet', error)
      }
    }
  }

  return (given, { automatic }) => {
    const refs = given.map(refOf)
    tables.transaction(() => {
      for (const ref of refs) if (!tables.rows.get(keyOf(ref))) addRow(ref, automatic)
    })
    void lookUpSizes(refs)
  }
}
