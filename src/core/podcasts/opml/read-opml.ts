import { Parser } from 'htmlparser2'
import type { Work } from '../../async/interruptible-work'
import { feedKeyOf, readQuery } from '../adding/feed-address'
import { decodeXml } from './decode-text'

/** Overcast's full export lists every episode ever heard. */
export const OPML_LIMITS = { bytes: 50_000_000, shows: 2000 }

export interface ListedShow {
  title: string
  /** Null when the file gives no web address, as for a folder on the phone that wrote it. */
  feedUrl: string | null
}

export type OpmlProblem = 'not-opml' | 'no-shows' | 'too-large' | 'too-many'

/** The shows of an OPML file, each once. Folders count for nothing, and the XML need not be well formed. */
export function* readOpml(bytes: Uint8Array): Work<ListedShow[] | OpmlProblem> {
  const byKey = new Map<string, ListedShow>()
  let isOpml = false

  function take({
    xmlurl,
    url,
    type,
    title,
    text,
    subscribed,
    overcastaddeddate,
  }: Partial<Record<string, string>>) {
    const address = (xmlurl ?? (type?.toLowerCase() === 'rss' ? url : undefined))?.trim()
    // Overcast's full export also names the shows of single episodes, and those that were given up.
    if (!address || (subscribed ?? (overcastaddeddate ? '0' : '1')) === '0') return
    const query = readQuery(address)
    const feedUrl = query.kind === 'address' ? query.feedUrl : null
    const name = (title?.trim() || text?.trim() || (feedUrl ? new URL(feedUrl).host : address)).replace(
      /\s+/g,
      ' ',
    )
    const key = feedKeyOf(feedUrl ?? address)
    if (!byKey.has(key)) byKey.set(key, { title: name, feedUrl })
  }

  const parser = new Parser(
    {
      onopentag(name, attributes) {
        isOpml ||= name === 'opml'
        if (name === 'outline') take(attributes)
      },
    },
    { xmlMode: true, lowerCaseTags: true, lowerCaseAttributeNames: true },
  )
  for (const piece of decodeXml(bytes)) {
    parser.write(piece)
    if (byKey.size > OPML_LIMITS.shows) return 'too-many'
    yield
  }
  if (byKey.size > 0) return [...byKey.values()]
  return isOpml ? 'no-shows' : 'not-opml'
}
