import * as v from 'valibot'
import { entryKey } from '../../model/playlist'
import type { UpNext } from '../../playback/up-next/queue'
import { inRankOrder, rank } from '../ranks'
import type { Kind } from './kind'

const schema = v.object({
  rank: v.pipe(v.number(), v.finite()),
  wasFinished: v.boolean(),
  title: v.optional(v.string()),
})
type Queued = v.InferOutput<typeof schema>

const ranksOf = (values: ReadonlyMap<string, Queued>) =>
  new Map([...values].map(([id, value]) => [id, value.rank]))

export function upNextKind(upNext: UpNext): Kind<Queued> {
  return {
    name: 'up-next',
    schema,
    joinsAsOldest: false,
    watch: upNext.watchAll,
    read(accountId, shared, nowMs) {
      const entries = new Map(upNext.entriesOf(accountId).map((entry) => [entryKey(entry.ref), entry]))
      const ranks = rank([...entries.keys()], ranksOf(shared), nowMs)
      return new Map(
        [...entries].map(([id, { wasFinished, title }]) => [
          id,
          { rank: ranks.get(id) ?? 0, wasFinished, title },
        ]),
      )
    },
    write(accountId, values) {
      const entries = inRankOrder(ranksOf(values)).map((id) => {
        const [itemId = id, episodeId = null] = id.split('/')
        const { wasFinished = false, title } = values.get(id) ?? {}
        return { ref: { accountId, itemId, episodeId }, wasFinished, title }
      })
      upNext.setEntriesOf(accountId, entries)
    },
  }
}
