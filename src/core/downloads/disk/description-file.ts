import * as v from 'valibot'
import { keyOf, refFields } from '../../model/refs'
import type { Files } from '../../ports'
import type { DownloadContext } from '../context'
import type { Download } from '../contract'
import { manifestSchema } from '../rows/tables'

export const DESCRIPTION_FILE = 'download.json'

// A stored format, which must outlive the store. It holds no secret.
const descriptionSchema = v.object({
  ref: v.object(refFields),
  /** Null when the account's own row had been lost by then. */
  owner: v.nullable(v.object({ userId: v.string(), username: v.string(), address: v.string() })),
  manifest: manifestSchema,
})

/** What a folder says of itself: enough to make its download anew. */
export type Description = v.InferOutput<typeof descriptionSchema>

const fromJson = v.pipe(v.string(), v.parseJson(), descriptionSchema)

/** Null when it is missing or damaged. */
export async function readDescription(files: Files, folder: string): Promise<Description | null> {
  const parsed = v.safeParse(fromJson, await files.readText(`${folder}/${DESCRIPTION_FILE}`))
  return parsed.success ? parsed.output : null
}

/** Resolves with whether it worked. A missing description is written again at the next start. */
export async function writeDescription(context: DownloadContext, row: Download): Promise<boolean> {
  const { ports, accounts, tables, log } = context
  const { ref, folder } = row
  const manifest = tables.current(row) && tables.manifests.get(keyOf(ref))
  if (!manifest) return false
  const account = accounts.rows.get(ref.accountId)
  const owner = account
    ? { userId: account.userId, username: account.username, address: account.baseUrl }
    : null
  try {
    const description: Description = { ref, owner, manifest }
    await ports.files.writeText(`${folder}/${DESCRIPTION_FILE}`, JSON.stringify(description))
    return true
  } catch (error) {
    log.note('downloads', 'a folder was not described', error)
    return false
  }
}
