import * as v from 'valibot'
import type { Accounts } from '../accounts/contract'
import type { StatePlaylist } from '../api/state-playlists'
import type { UserStore } from '../store/user-store'
import { CHOICES, sharingId } from './contract'
import { readDescription } from './playlist-description'
import {
  entrySchema,
  isCoveredBy,
  mergeEntries,
  valuesOf,
  withoutOldRemovals,
  withValues,
  type Entries,
} from './entries'
import type { Kind } from './kinds/kind'

const rowSchema = v.object({
  accountId: v.string(),
  choice: v.optional(v.picklist(CHOICES), 'unasked'),
  needsUpdate: v.optional(v.boolean(), false),
  entries: v.optional(v.record(v.string(), entrySchema), () => ({})),
  playlistIds: v.optional(v.array(v.string()), () => []),
  /** The playlist has to be written, or after switching off, deleted. */
  isUnsent: v.optional(v.boolean(), false),
})

type SharingRow = v.InferOutput<typeof rowSchema>
export type LocalState = ReturnType<typeof openLocalState>

/** This device's copy of the shared entries, kept in step with the tables that they stand for. */
export function openLocalState(store: UserStore, accounts: Accounts, kinds: readonly Kind[]) {
  const rows = store.table('shared-state', rowSchema)
  const rowOf = (accountId: string) => rows.get(sharingId(accountId)) ?? v.parse(rowSchema, { accountId })
  const update = (accountId: string, change: Partial<SharingRow>) =>
    rows.set(sharingId(accountId), { ...rowOf(accountId), ...change })
  const nowMsOf = (accountId: string) => Math.round(accounts.connection(accountId).serverNowMs())

  function isValid(key: string, value: unknown): boolean {
    const kind = kinds.find(({ name }) => key.startsWith(`${name}/`))
    return !kind || v.is(kind.schema, value)
  }

  function withEdits(accountId: string, entries: Entries, kind: Kind, atMs: number): Entries {
    const values = kind.read(accountId, valuesOf(entries, kind.name), nowMsOf(accountId))
    return withValues(entries, kind.name, values, atMs)
  }

  return {
    rows,
    rowOf,
    update,

    /** Starts from what the device has. */
    join(accountId: string) {
      const entries = kinds.reduce<Entries>(
        (all, kind) => withEdits(accountId, all, kind, kind.joinsAsOldest ? 0 : nowMsOf(accountId)),
        {},
      )
      update(accountId, { choice: 'on', entries, isUnsent: true })
    },

    /** Takes up what has changed in a kind's table, and gives whether anything has. */
    noteEdits(accountId: string, kind: Kind): boolean {
      const before = rowOf(accountId).entries
      const entries = withEdits(accountId, before, kind, nowMsOf(accountId))
      if (entries !== before) update(accountId, { entries, isUnsent: true })
      return entries !== before
    },

    /** Merges the server's playlists. Gives whether the first of them lacks anything. */
    absorb(accountId: string, playlists: readonly StatePlaylist[]): boolean {
      const read = playlists.map(({ description }) => readDescription(description, isValid))
      const before = rowOf(accountId).entries
      const merged = read.reduce<Entries>((all, theirs) => mergeEntries(all, theirs ?? {}), before)
      const entries = withoutOldRemovals(merged, nowMsOf(accountId))
      store.transaction(() => {
        update(accountId, { entries, needsUpdate: read.includes(null) })
        if (merged !== before) for (const kind of kinds) kind.write(accountId, valuesOf(entries, kind.name))
      })
      return !read[0] || !isCoveredBy(entries, read[0])
    },
  }
}
