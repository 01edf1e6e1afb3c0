import type { EpisodeIdentity } from '../model/podcast'
import { fold } from '../model/text'
import { decoded } from './adding/feed-address'

/** The server's queue escapes addresses, and its shows do not. */
function marksOf({ guid, enclosureUrl }: EpisodeIdentity): string[] {
  const marks = enclosureUrl === null ? [] : [`url ${decoded(enclosureUrl) ?? enclosureUrl}`]
  return guid === null ? marks : [...marks, `guid ${guid}`]
}

const titleMarkOf = ({ title }: EpisodeIdentity) => `title ${fold(title)}`

/** Finds episodes by address or guid. One that was copied onto the server by hand has only its title. */
export function episodeSet<Member extends EpisodeIdentity>(members: readonly Member[]) {
  const byMark = new Map<string, Member>()
  let hasUnmarked = false
  function add(member: Member) {
    const marks = marksOf(member)
    hasUnmarked ||= marks.length === 0
    for (const mark of marks.length > 0 ? marks : [titleMarkOf(member)]) byMark.set(mark, member)
  }
  members.forEach(add)
  return {
    add,
    find: (episode: EpisodeIdentity): Member | undefined =>
      marksOf(episode).flatMap((mark) => byMark.get(mark) ?? [])[0] ??
      (hasUnmarked ? byMark.get(titleMarkOf(episode)) : undefined),
  }
}

/** Those of `wanted` that are not among `present`, each once. */
export function episodesNotIn<Wanted extends EpisodeIdentity>(
  present: readonly EpisodeIdentity[],
  wanted: readonly Wanted[],
): Wanted[] {
  const seen = episodeSet(present)
  return wanted.filter((episode) => {
    const isNew = !seen.find(episode)
    if (isNew) seen.add(episode)
    return isNew
  })
}

/** The episode as one that is found by its address alone. */
export const withoutGuid = <Entry extends EpisodeIdentity>(episode: Entry): Entry => ({
  ...episode,
  guid: null,
})

/** A feed's episodes, each once. A guid that several of them share names none. */
export function distinctEpisodes<Entry extends EpisodeIdentity>(listed: readonly Entry[]): Entry[] {
  const addresses = new Map<string | null, string | null>()
  const shared = new Set<string | null>()
  for (const { guid, enclosureUrl } of listed) {
    if ((addresses.get(guid) ?? enclosureUrl) !== enclosureUrl) shared.add(guid)
    addresses.set(guid, enclosureUrl)
  }
  return episodesNotIn(
    [],
    listed.map((episode) => (shared.has(episode.guid) ? withoutGuid(episode) : episode)),
  )
}
