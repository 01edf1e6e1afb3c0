import * as v from 'valibot'
import { keyOf, type PlayableRef } from '../model/refs'
import type { UserStore } from '../store/user-store'
import { identitySchema, type Identity } from './identity'

const BUCKET_COUNT = 64
const bucketSchema = v.pipe(v.string(), v.parseJson(), v.record(v.string(), identitySchema))

function bucketIdOf(ref: PlayableRef): string {
  let hash = 0
  for (const letter of ref.episodeId ?? ref.itemId) hash = (hash * 31 + letter.charCodeAt(0)) % BUCKET_COUNT
  return `${ref.accountId}/${hash}`
}

export type SavedIdentities = ReturnType<typeof openSavedIdentities>

/** Thousands of rows would slow the start, so they are packed into a few, each of which is read when first needed. */
export function openSavedIdentities(store: UserStore) {
  const rows = store.table('identities', v.object({ json: v.string() }))
  const buckets = new Map<string, Record<string, Identity>>()
  const unsavedIds = new Set<string>()
  const nameIn = (ref: PlayableRef) => keyOf(ref).slice(ref.accountId.length + 1)

  function bucketOf(ref: PlayableRef) {
    const id = bucketIdOf(ref)
    const known = buckets.get(id)
    if (known) return known
    const parsed = v.safeParse(bucketSchema, rows.get(id)?.json)
    const bucket = parsed.success ? parsed.output : {}
    buckets.set(id, bucket)
    return bucket
  }

  const get = (ref: PlayableRef): Identity | undefined => bucketOf(ref)[nameIn(ref)]

  return {
    get,
    hasNone: () => rows.all().length === 0,
    /** In memory, until `save`. */
    set(ref: PlayableRef, identity: Identity) {
      const before = get(ref)
      const next = { ...identity, savedAtMs: before?.savedAtMs ?? identity.savedAtMs }
      if (JSON.stringify(next) === JSON.stringify(before)) return
      bucketOf(ref)[nameIn(ref)] = next
      unsavedIds.add(bucketIdOf(ref))
    },
    *save() {
      for (const id of unsavedIds) {
        unsavedIds.delete(id)
        rows.set(id, { json: JSON.stringify(buckets.get(id)) })
        yield
      }
    },
  }
}
