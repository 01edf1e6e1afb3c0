import { atom } from 'nanostores'
import type { Accounts } from '../accounts/contract'
import { groupIdsRequest, profileRequest } from '../api/group-profiles'
import { openAccountCache } from '../cache/account-cache'
import type { Group } from '../catalogue/listing/groups'
import type { Foundation } from '../foundation'
import { fold } from '../model/text'

const CACHE_NAME = 'profiles'
const MAX_SAVED = 200

/** What the server holds about an author or a series. */
interface Profile {
  id: string
  /** Plain text or HTML, and empty when there is none. */
  description: string
  /** Changes when the photo may have changed; null when there is no photo. */
  photoVersion: number | null
}

const keyOf = ({ libraryId, kind, foldedName }: Group) => `${libraryId}/${kind}/${foldedName}`

/** Fetched when a page opens, since the server's list of all series is megabytes. The latest are saved. */
export function createGroupProfiles(base: Foundation, accounts: Pick<Accounts, 'perAccount'>) {
  const changes = atom(0)
  const shelves = accounts.perAccount(({ connection }) => {
    const cache = openAccountCache(base, connection)
    const held = new Map<string, Profile>()
    const loaded = cache.read<[string, Profile][]>(CACHE_NAME).then((saved) => {
      for (const [key, profile] of saved ?? []) held.set(key, profile)
      changes.set(changes.get() + 1)
    })
    return { connection, cache, held, loaded }
  })

  return {
    /** Counts the changes to what `known` gives. */
    changes,
    known: (accountId: string, group: Group) => shelves.get(accountId)?.held.get(keyOf(group)),
    /** Never rejects: a page is whole without its profile. */
    async refresh(accountId: string, group: Group) {
      const { kind, foldedName, items } = group
      const own = shelves.get(accountId)
      if (!own || !items[0] || (kind !== 'author' && kind !== 'series')) return
      const { connection, cache, held, loaded } = own
      try {
        const ids = await connection.request(groupIdsRequest(items[0].id))
        const id = ids[kind].find(({ name }) => fold(name) === foldedName)?.id
        if (!id) return
        const [profile] = await Promise.all([connection.request(profileRequest(kind, id)), loaded])
        held.delete(keyOf(group))
        held.set(keyOf(group), profile)
        for (const key of [...held.keys()].slice(0, -MAX_SAVED)) held.delete(key)
        changes.set(changes.get() + 1)
        await cache.write(CACHE_NAME, [...held])
      } catch (error) {
        base.log.note('library', `could not read about one ${kind}`, error)
      }
    },
  }
}
