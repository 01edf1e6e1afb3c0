import { lossSchema, type Loss, type LossOf, type LossDecision } from '../model/loss'
import { createEmitter } from '../async/emitter'
import type { Rows } from '../store/table'
import type { UserStore } from '../store/user-store'

type Found = { [Kind in Loss['kind']]: Omit<LossOf<Kind>, 'isAsked'> }[Loss['kind']]

/** A pull erases nothing by itself. It notes what the server lacks, and goes on showing it until it is settled. */
export interface Losses {
  rows: Rows<Loss>
  of(accountId: string): Loss[]
  note(loss: Found): void
  /** For one that needs no settling, because the server has the thing again or the listener has changed it. */
  drop(id: string): void
  markAsked(losses: Loss[]): void
  settle(losses: Loss[], outcome: LossDecision): void
  onSettled(listener: (event: { loss: Loss; outcome: LossDecision }) => void): void
}

export function openLosses(store: UserStore): Losses {
  const rows = store.table('losses', lossSchema)
  const settled = createEmitter<{ loss: Loss; outcome: LossDecision }>()

  function settleOne({ id }: Loss, outcome: LossDecision) {
    const loss = rows.get(id)
    rows.remove(id)
    if (loss) settled.emit({ loss, outcome })
  }

  return {
    rows,
    of: (accountId) => rows.all().filter((loss) => loss.accountId === accountId),
    note(loss) {
      const { isAsked = false, knownAtMs = loss.knownAtMs } = rows.get(loss.id) ?? {}
      rows.set(loss.id, { ...loss, isAsked, knownAtMs })
    },
    drop: rows.remove,
    markAsked: (losses) =>
      store.transaction(() => losses.forEach(({ id }) => rows.update(id, { isAsked: true }))),
    settle: (losses, outcome) => store.transaction(() => losses.forEach((loss) => settleOne(loss, outcome))),
    onSettled: settled.listen,
  }
}
