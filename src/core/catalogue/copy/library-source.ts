import type { Connection, ServerRequest } from '../../api/connection'
import type { RunInSlices } from '../../time/slicer'
import type { AccountCache } from '../../cache/account-cache'

/** One library of one account: where it comes from and where its copy goes. */
export interface LibrarySource {
  libraryId: string
  connection: Connection
  cache: AccountCache
  inSlices: RunInSlices
  /** The leading words that sorting passes over. */
  ignoredPrefixes(): readonly string[]
  /** Aborts when the account stops being active or the library is gone. */
  signal: AbortSignal
}

export const folderOf = (libraryId: string) => `library/${encodeURIComponent(libraryId)}`

export interface Tagged<Reply> {
  reply: Reply
  etag: string | null
}

/** The server's present reply, which costs no transfer when it equals the saved one. */
export async function revalidate<Reply>(
  { libraryId, connection, cache, signal }: LibrarySource,
  name: string,
  request: ServerRequest<Reply>,
): Promise<Reply | null> {
  const key = `${folderOf(libraryId)}/${name}`
  const saved = await cache.read<Tagged<Reply>>(key)
  const changed = await connection.requestIfChanged({ ...request, signal }, saved?.etag ?? null)
  if (changed) await cache.write(key, changed)
  return (changed ?? saved)?.reply ?? null
}
