import * as v from 'valibot'
import { refFields, refOf } from '../model/refs'
import type { UserStore } from '../store/user-store'

const receiptSchema = v.object({
  ...refFields,
  id: v.string(),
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

  return {
    /** Newest first. */
    of,
    add(accountId: string, session: Omit<Receipt, 'accountId'>) {
      const { id, listenedSec, updatedAtMs } = session
      if (listenedSec <= DISCARDED_UP_TO_SEC) return
      const others = of(accountId).filter((other) => other.id !== id)
      const all = [{ ...refOf({ accountId, ...session }), id, listenedSec, updatedAtMs }, ...others]
      save(accountId, all.sort((a, b) => b.updatedAtMs - a.updatedAtMs).slice(0, MAX_RECEIPTS))
    },
    remove(accountId: string, receipts: Receipt[]) {
      const left = of(accountId).filter(({ id }) => !receipts.some((receipt) => receipt.id === id))
      if (receipts.length > 0) save(accountId, left)
    },
  }
}
