import * as v from 'valibot'
import type { Bookmarks } from '../../bookmarks/contract'
import { entryKey } from '../../model/playlist'
import type { Kind } from './kind'

/** The server keeps those of books itself. */
export function episodeBookmarksKind(bookmarks: Bookmarks): Kind<string> {
  function read(accountId: string) {
    const rows = bookmarks.rows.all().filter((row) => row.accountId === accountId && row.episodeId !== null)
    return new Map<string, string>(
      rows.flatMap((row) =>
        row.marks.map(({ timeSec, title }) => [`${entryKey(row)}/${timeSec}`, title] as const),
      ),
    )
  }

  return {
    name: 'bookmark',
    schema: v.string(),
    joinsAsOldest: false,
    watch: bookmarks.rows.watchAll,
    read,
    write(accountId, titles) {
      const before = read(accountId)
      for (const id of new Set([...before.keys(), ...titles.keys()])) {
        const [itemId, episodeId, time] = id.split('/')
        const [title, timeSec] = [titles.get(id), Number(time)]
        if (!itemId || !episodeId || !(timeSec >= 0) || !Number.isFinite(timeSec) || title === before.get(id))
          continue
        const ref = { accountId, itemId, episodeId }
        if (title === undefined) bookmarks.remove(ref, timeSec)
        else if (before.has(id)) bookmarks.rename(ref, timeSec, title)
        else bookmarks.add(ref, timeSec, title)
      }
    },
  }
}
