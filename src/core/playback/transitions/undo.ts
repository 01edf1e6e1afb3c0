import { holds, isPlayIntended } from '../state'
import type { Draft } from './draft'
import { pause, startSound } from './play-and-pause'
import { goBackTo, withdrawUndo } from './jumps'
import { close, unload } from './open-item'

/** Puts back every row and queue entry that the jump has changed, and then what the player held. */
export function undo(draft: Draft) {
  const { state, emit } = draft
  const { undo: offer, item } = state
  if (!offer || !item) return
  const { snapshots, before } = offer
  const own = snapshots.find(({ ref }) => holds(item, ref))
  const loaded = { ...draft, item }
  withdrawUndo(draft)
  state.failure = state.opening = null
  if (!before || !own || !holds(item, before.stated.ref)) {
    if (before) unload(draft)
    else close(draft)
    emit({ type: 'restore-snapshots', snapshots })
    if (before) emit({ type: 'restore-item', playable: before.stated, wantsSound: before.wantedSound })
    else emit({ type: 'forget-last-item', accountId: item.stated.ref.accountId })
    return
  }
  if (!before.wantedSound) pause(loaded)
  goBackTo(loaded, own, snapshots)
  if (before.wantedSound && !isPlayIntended(item)) startSound(loaded, 'screen')
}
