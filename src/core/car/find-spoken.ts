import type { ResultSection } from '../browse/search/find'
import { withoutFillers } from '../browse/search/spellings'
import type { Foundation } from '../foundation'
import { refOf, type PlayableRef } from '../model/refs'
import { fold, matcherFor, wordsOf } from '../model/text'
import { createBookChoice } from './choose-book'
import { chooseEpisode } from './choose-episode'
import type { CarServices } from './contract'
import { spokenFormOf, type Speech } from './speech'

const SECTION_OF = { author: 'author', series: 'series', 'newest-episode': 'podcast' } as const

function bestNameIn(section: ResultSection): string {
  if ('items' in section) return section.items[0]?.title ?? ''
  return ('groups' in section ? section.groups[0]?.name : section.episodes[0]?.title) ?? ''
}

const essenceOf = (text: string) => withoutFillers(wordsOf(fold(text))).join(' ')

/** Downloads are there even when the system has cleared the copy of the library away. */
function findDownload({ downloads }: CarServices, accountId: string, name: string): PlayableRef | undefined {
  const words = essenceOf(name)
  const matches = matcherFor(words)
  return downloads.rows
    .all()
    .find(
      ({ ref, state, title, byline }) =>
        words !== '' &&
        ref.accountId === accountId &&
        state === 'complete' &&
        matches(fold(`${title} ${byline}`)),
    )?.ref
}

/** Searches what is on the device, and gives the one thing to play. */
export async function findSpoken(
  base: Foundation,
  services: CarServices,
  accountId: string,
  speech: Speech,
): Promise<PlayableRef | undefined> {
  const { find } = services.search.finder.get()
  const books = createBookChoice(services, accountId)

  async function chooseIn(section: ResultSection, name: string): Promise<PlayableRef | undefined> {
    if (section.kind === 'episode') {
      const refs = section.episodes.map(({ ref }) => ref)
      return refs.find((ref) => services.canPlay(ref)) ?? refs[0]
    }
    if (section.kind === 'podcast') {
      const [show] = section.items
      return (
        show &&
        chooseEpisode(base, services, { accountId, itemId: show.id }, speech.kind === 'newest-episode')
      )
    }
    const book =
      'items' in section ? books.inMatches(section.items, name) : section.groups.map(books.inGroup)[0]
    return book && refOf({ accountId, itemId: book.id })
  }

  const isAsked = ({ kind }: ResultSection) => speech.kind !== null && kind === SECTION_OF[speech.kind]
  const literal = find(speech.whole).filter((section) => spokenFormOf(bestNameIn(section)) === speech.whole)
  const name = literal.length > 0 ? speech.whole : speech.name
  const sections = literal.length > 0 ? literal : find(name)
  const isExact = (section: ResultSection) => essenceOf(bestNameIn(section)) === essenceOf(name)
  for (const section of [...sections.filter(isAsked), ...sections.filter(isExact), ...sections]) {
    const ref = await chooseIn(section, name)
    if (ref) return ref
  }
  return findDownload(services, accountId, name)
}
