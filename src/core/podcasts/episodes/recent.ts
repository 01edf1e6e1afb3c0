import type { Episode } from '../../model/item'

export const NEW_FOR_DAYS = 14
const NEW_FOR_MS = NEW_FOR_DAYS * 24 * 3_600_000

/** Counted from its arrival on the server, since it could not be heard before. */
export const isRecent = ({ addedAtMs, publishedAtMs }: Episode, nowMs: number) =>
  nowMs - (addedAtMs ?? publishedAtMs ?? 0) < NEW_FOR_MS

/** The server lists by this date, so recent episodes may follow such a one. */
export const isRecentlyPublished = ({ publishedAtMs }: Episode, nowMs: number) =>
  nowMs - (publishedAtMs ?? 0) < NEW_FOR_MS
