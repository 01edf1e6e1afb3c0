import type { Connection } from '../api/connection'
import { findItemsWithCovers, readCoverSample } from '../api/cover-samples'
import type { Send } from '../api/http'
import type { Foundation } from '../foundation'
import { addressesOf, needsProof, type Account, type AccountRecord } from '../model/account'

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

/** Keeps the covers up to date by which `checkAddress` recognises the server. */
export function createKnownCovers({ ports, scheduler, log }: Foundation, parts: Parts) {
  const { account, request, sendWithoutToken } = parts
  const hasTooFew = () => account.get().knownCovers.length < COVERS_KNOWN
  let mayHaveChanged = hasTooFew()
  let isPending = false

  async function read() {
    const knownCovers: Account['knownCovers'] = []
    for (const itemId of await findItemsWithCovers(request, 2 * COVERS_KNOWN)) {
      const sample = knownCovers.length < COVERS_KNOWN && (await readCoverSample(sendWithoutToken, itemId))
      if (sample) knownCovers.push({ itemId, sample })
    }
    account.update({ knownCovers, knownCoversReadAtMs: ports.clock.nowMs() })
  }

  function refreshIfDue() {
    const row = account.get()
    const isDue = mayHaveChanged || Math.abs(ports.clock.nowMs() - row.knownCoversReadAtMs) > LIFE_MS
    if (isPending || !isDue || !addressesOf(row).some((address) => needsProof(row, address))) return
    const release = () => void (isPending = false)
    isPending = true
    // Only the first reading is urgent. Later ones keep out of the way of the start, and of a scan.
    scheduler.after(row.knownCoversReadAtMs === 0 ? 0 : DELAY_MS, () => {
      mayHaveChanged = false
      read().then(release, (error) => {
        log.note('accounts', 'could not read covers to know the server by', error)
        mayHaveChanged = true
        scheduler.after(RETRY_MS, release)
      })
    })
  }

  return {
    refreshIfDue,
    /** Takes the socket's news of an item or a list of them. */
    itemsChanged(payload: unknown) {
      const items: ({ id?: unknown } | null | undefined)[] = [payload as object].flat()
      const isKnown = account
        .get()
        .knownCovers.some(({ itemId }) => items.some((item) => item?.id === itemId))
      mayHaveChanged ||= isKnown || hasTooFew()
      refreshIfDue()
    },
  }
}
