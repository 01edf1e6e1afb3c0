import * as v from 'valibot'
import type { Connection } from '../api/connection'
import { findItemsWithCovers, readCoverSample } from '../api/cover-samples'
import { listOf } from '../api/fields'
import type { Send } from '../api/http'
import type { Foundation } from '../foundation'
import { addressesOf, needsProof, type Account, type AccountRecord } from '../model/account'
import { oneAtATime } from '../async/one-at-a-time'

interface Parts {
  account: AccountRecord
  request: Connection['request']
  /** To the address in use, without the token, as the covers will be asked for later. */
  sendWithoutToken: Send
}

/** Any one is proof, so a cover that is changed or deleted locks nobody out. */
const COVERS_KNOWN = 3
const LIFE_MS = 24 * 3_600_000
const DELAY_MS = 5_000
const RETRY_MS = 60_000

const idsSchema = listOf(v.object({ id: v.string() }))

/** Keeps the covers up to date by which `checkAddress` recognises the server. */
export function createKnownCovers({ ports, scheduler, log }: Foundation, parts: Parts) {
  const { account, request, sendWithoutToken } = parts
  const hasTooFew = () => account.get().knownCovers.length < COVERS_KNOWN
  let mayHaveChanged = hasTooFew()
  let cancelNext: (() => void) | null = null

  const read = oneAtATime(async () => {
    mayHaveChanged = false
    const knownCovers: Account['knownCovers'] = []
    for (const itemId of await findItemsWithCovers(request, 2 * COVERS_KNOWN)) {
      const sample = knownCovers.length < COVERS_KNOWN && (await readCoverSample(sendWithoutToken, itemId))
      if (sample) knownCovers.push({ itemId, sample })
    }
    account.update({ knownCovers, knownCoversReadAtMs: ports.clock.nowMs() })
  })

  function readAfter(delayMs: number) {
    const row = account.get()
    if (!addressesOf(row).some((address) => needsProof(row, address))) return
    const release = () => void (cancelNext = null)
    cancelNext?.()
    cancelNext = scheduler.after(delayMs, () => {
      read().then(release, (error) => {
        log.note('accounts', 'could not read covers to know the server by', error)
        mayHaveChanged = true
        scheduler.after(RETRY_MS, release)
      })
    })
  }

  function refreshIfDue() {
    const readAtMs = account.get().knownCoversReadAtMs
    const isDue = mayHaveChanged || Math.abs(ports.clock.nowMs() - readAtMs) > LIFE_MS
    // Only the first reading is urgent. Later ones keep out of the way of the start, and of a scan.
    if (isDue && !cancelNext) readAfter(readAtMs === 0 ? 0 : DELAY_MS)
  }

  return {
    refreshIfDue,
    /** Takes the socket's news of an item or a list of them. */
    itemsChanged(payload: unknown) {
      const ids = v.parse(idsSchema, [payload].flat()).map(({ id }) => id)
      // The next check of the address may need this very cover.
      if (account.get().knownCovers.some(({ itemId }) => ids.includes(itemId))) return readAfter(0)
      mayHaveChanged ||= hasTooFew()
      refreshIfDue()
    },
  }
}
