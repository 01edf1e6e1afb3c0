import { atom } from 'nanostores'
import { createTurns } from '../../async/one-at-a-time'
import type { DownloadContext } from '../context'
import type { RemoveDownloads } from '../removal/remove-downloads'
import type { Covers } from '../metadata/covers'
import { recover, ownerOf, type IdentifiedFolder } from './recover'
import { identify } from './identify'
import { scanForRowless, type ScannedFolder } from './scan'

const IDENTIFY_DELAY_MS = 3000

interface Helpers {
  covers: Covers
  removeDownloads: RemoveDownloads
  refreshDetails(accountId: string): Promise<void>
}

/** Looks after audio that has no row. It is listed, given back where its owner is known, and never deleted unasked. */
export function createFound(context: DownloadContext, { covers, removeDownloads, refreshDetails }: Helpers) {
  const { ports, accounts, waitReasons, scheduler, log } = context
  const folders = atom<readonly ScannedFolder[]>([])
  const recoveredCount = atom(0)
  const identifiedFor = new Set<string>()
  const inTurn = createTurns()
  const note = (error: unknown) => log.note('downloads', 'found folders were not looked at', error)
  const unlist = (folder: string) => folders.set(folders.get().filter((other) => other.folder !== folder))

  async function recoverAll(identified: IdentifiedFolder[]) {
    const accountIds = new Set<string>()
    for (const match of identified) {
      const isListed = folders.get().some(({ folder }) => folder === match.folder)
      if (!isListed || !(await recover(context, removeDownloads, match))) continue
      unlist(match.folder)
      recoveredCount.set(recoveredCount.get() + 1)
      accountIds.add(match.ref.accountId)
    }
    for (const accountId of accountIds) void refreshDetails(accountId)
  }

  const withKnownOwner = (scanned: readonly ScannedFolder[]) =>
    scanned.flatMap(({ folder, description }): IdentifiedFolder[] => {
      const owner = description && ownerOf(description, accounts.rows.all())
      return owner ? [{ ...description, folder, ref: { ...description.ref, accountId: owner.id } }] : []
    })

  /** Once per start and account, since it reads through the whole library. */
  function identifySoon() {
    const accountId = accounts.activeId.get()
    const ownerless = folders.get().filter(({ owner }) => !owner)
    if (accountId === null || ownerless.length === 0 || identifiedFor.has(accountId)) return
    if (waitReasons.of(accountId)) return
    identifiedFor.add(accountId)
    scheduler.after(IDENTIFY_DELAY_MS, async () => {
      try {
        const identified = await identify(context, accountId, ownerless)
        await inTurn(() => recoverAll(identified))
      } catch (error) {
        identifiedFor.delete(accountId)
        note(error)
      }
    })
  }

  const recoverOwned = () => inTurn(() => recoverAll(withKnownOwner(folders.get()))).then(identifySoon, note)

  accounts.rows.watchAll(() => folders.get().length > 0 && void recoverOwned())
  accounts.activeId.listen(identifySoon)
  waitReasons.onChanged(identifySoon)

  return {
    folders,
    recoveredCount,
    /** Never rejects. */
    async scan() {
      await inTurn(async () => folders.set(await scanForRowless(context, covers))).catch(note)
      await recoverOwned()
    },
    remove: (folder: string) =>
      inTurn(async () => {
        if (!folders.get().some((found) => found.folder === folder)) return
        await ports.files.remove(folder)
        unlist(folder)
      }),
  }
}
