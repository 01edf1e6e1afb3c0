import * as v from 'valibot'

/** An account is one user on one server. Two accounts on the same server share nothing. */
export interface ItemRef {
  accountId: string
  itemId: string
}

/** A book, or one episode of a show. */
export interface PlayableRef extends ItemRef {
  episodeId: string | null
}

/** The row id of everything kept per book or episode. */
export function keyOf(ref: ItemRef & { episodeId?: string | null }): string {
  const itemKey = `${ref.accountId}/${ref.itemId}`
  return ref.episodeId ? `${itemKey}/${ref.episodeId}` : itemKey
}

/** The row id of what the episodes of a show share. */
export const itemKeyOf = ({ accountId, itemId }: ItemRef) => keyOf({ accountId, itemId })

/** The reference alone, from anything that carries one. */
export function refOf(source: ItemRef & { episodeId?: string | null }): PlayableRef {
  return { accountId: source.accountId, itemId: source.itemId, episodeId: source.episodeId ?? null }
}

/** For the schemas of stored rows. */
export const refFields = { accountId: v.string(), itemId: v.string(), episodeId: v.nullable(v.string()) }
