import type { Account } from '../../accounts/contract'
import { playableOf } from '../../model/playable'
import { keyOf, type PlayableRef } from '../../model/refs'
import type { DownloadContext } from '../context'
import { writeDescription, type Description } from '../disk/description-file'
import { reconcile } from '../disk/reconcile'
import type { RemoveDownloads } from '../removal/remove-downloads'
import type { Manifest } from '../rows/manifest'
import { newRow } from '../queue/new-row'

/** Says whose and what a found folder is. */
export interface IdentifiedFolder {
  folder: string
  ref: PlayableRef
  manifest: Manifest
}

/** An account that is made anew has another id, but the server's id for its user is the same. */
export function ownerOf({ ref, owner }: Description, accounts: readonly Account[]): Account | undefined {
  const sameUser = accounts.filter(({ userId }) => userId === owner?.userId)
  return (
    accounts.find(({ id }) => id === ref.accountId) ??
    sameUser.find(({ baseUrl, secondUrl }) => baseUrl === owner?.address || secondUrl === owner?.address) ??
    sameUser[0]
  )
}

/** Makes a download of a found folder, unless the item has one with files of its own. */
export async function recover(
  context: DownloadContext,
  removeDownloads: RemoveDownloads,
  match: IdentifiedFolder,
) {
  const { tables, activities } = context
  const { folder, ref, manifest } = match
  const playable = playableOf(manifest.item, ref)
  const existing = tables.rows.get(keyOf(ref))
  if (
    !playable ||
    (existing && Math.max(existing.receivedBytes, activities.activity(ref).get().receivedBytes) > 0)
  )
    return false
  if (existing) await removeDownloads([existing])

  // Paused, so that nothing is fetched unasked if it turns out to be unfinished.
  const row = { ...newRow(context, ref, folder), state: 'paused' as const }
  tables.transaction(() => {
    tables.rows.set(keyOf(ref), row)
    tables.manifests.set(keyOf(ref), manifest)
    tables.label(playable)
  })
  await reconcile(context, row)
  await writeDescription(context, row)
  return true
}
