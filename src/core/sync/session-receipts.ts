import * as v from 'valibot'
import { createEmitter } from '../async/emitter'
import { refFields, refOf } from '../model/refs'
import type { UserStore } from '../store/user-store'

const receiptSchema = v.object({
  ...refFields,
  id: v.string(),
  startSec: v.optional(v.number(), 0),
  positionSec: v.optional(v.number(), 0),
  listenedSec: v.number(),
  updatedAtMs: v.number(),
})

/** A listening session that the server has accepted. No reset removes one, but a restored backup does. */
export type Receipt = v.InferOutput<typeof receiptSchema>

const MAX_RECEIPTS = 10
/** The server deletes sessions up to this length when it starts. */
const DISCARDED_UP_TO_SEC = 3

export type Receipts = ReturnType<typeof openReceipts>

export function openReceipts(store: UserStore) {
  const rows = store.table('receipts', v.object({ newestFirst: v.array(receiptSchema) }))
  const of = (accountId: string) => rows.get(`${accountId}/recent`)?.newestFirst ?? []
  const save = (accountId: string, newestFirst: Receipt[]) => rows.set(`${accountId}/recent`, { newestFirst })
  const lost = createEmitter<Receipt>()

  return {
    /** Newest first. */
    of,
    add(accountId: string, session: Omit<Receipt, 'accountId'>) {
      const { id, startSec, positionSec, listenedSec, updatedAtMs } = session
      if (listenedSec <= DISCARDED_UP_TO_SEC) return
      const others = of(accountId).filter((other) => other.id !== id)
      const ref = refOf({ accountId, ...session })
      const all = [{ ...ref, id, startSec, positionSec, listenedSec, updatedAtMs }, ...others]
      save(accountId, all.sort((a, b) => b.updatedAtMs - a.updatedAtMs).slice(0, MAX_RECEIPTS))
    },
    /** For a session that a restored backup has lost. */
    sendAgain: lost.emit,
    onSendAgain: lost.listen,
    remove(accountId: string, receipts: Receipt[]) {
      const left = of(accountId).filter(({ id }) => !receipts.some((receipt) => receipt.id === id))
      if (receipts.length > 0) save(accountId, left)
    },
  }
}
