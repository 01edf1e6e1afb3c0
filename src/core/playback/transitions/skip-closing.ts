import { contentEndSec, isEndUnknown } from '../episode-skips'
import type { ItemDraft } from './draft'
import { moveTo } from './load-sources'

/**
 * Call when sound has moved the position on from `fromSec`. The closing is skipped by a seek to the stated end,
 * so that the audio still decides where it ends. If it goes on, that was not the closing, and it is played after all.
 */
export function skipClosing(draft: ItemDraft, fromSec: number) {
  const { item, facts } = draft
  const { intent, positionSec, real } = item
  if (intent.kind !== 'play') return
  if (intent.closingSkippedAtSec !== undefined && isEndUnknown(item)) {
    item.intent = { ...intent, closingSkippedAtSec: undefined }
    return moveTo(draft, intent.closingSkippedAtSec)
  }
  if (positionSec < contentEndSec(item, facts.skips, fromSec) || positionSec >= real.durationSec) return
  item.intent = { ...intent, closingSkippedAtSec: positionSec }
  item.isPlaceChosen = true
  moveTo(draft, real.durationSec)
}
