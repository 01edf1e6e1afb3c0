import type { EpisodeIdentity } from '../model/podcast'
import { fold } from '../model/text'
import { decoded } from './adding/feed-address'

/** The server's queue escapes addresses, and its shows do not. */
function marksOf({ guid, enclosureUrl }: EpisodeIdentity): string[] {
  const marks = guid === null ? [] : [`guid ${guid}`]
  return enclosureUrl === null ? marks : [...marks, `url ${decoded(enclosureUrl) ?? enclosureUrl}`]
}

const titleMarkOf = ({ title }: EpisodeIdentity) => `title ${fold(title)}`

/** Finds episodes by guid or address. One that was copied onto the server by hand has only its title. */
export function episodeSet<Member extends EpisodeIdentity>(members: readonly Member[]) {
  const byMark = new Map<string, Member>()
  function add(member: Member) {
    const marks = marksOf(member)
    for (const mark of marks.length > 0 ? marks : [titleMarkOf(member)]) byMark.set(mark, member)
  }
  members.forEach(add)
  return {
    add,
    find: (episode: EpisodeIdentity): Member | undefined =>
      [...marksOf(episode), titleMarkOf(episode)].flatMap((mark) => byMark.get(mark) ?? [])[0],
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
