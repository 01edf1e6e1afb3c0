import { episodeOf } from '../state/catalogue'
import type { Episode, Item, Progress, Show } from '../state/model'
import { progressOf } from '../state/progress'
import { episodeJson, expandedEpisodeJson, plainJson, rowJson } from '../wire/item'
import { type Call, json, paging, router } from './http'
import { queryItems, sortedBy } from './item-query'
import { libraryTypeOf } from './libraries'

interface Entry {
  item: Item
  episode?: Episode
}

function entryJson(c: Call, { item, episode }: Entry) {
  const recentEpisode =
    episode && item.mediaType === 'podcast' ? episodeJson(c.env.state, item, episode) : undefined
  return { ...rowJson(c.env.state, item), recentEpisode }
}

function listened(c: Call, wanted: (record: Progress) => boolean) {
  return sortedBy(c.var.user.progress.filter(wanted), ({ lastUpdate }) => lastUpdate, true).flatMap(
    (record) => {
      const item = c.env.state.items.get(record.libraryItemId)
      return item ? { item, episode: episodeOf(item, record.episodeId), record } : []
    },
  )
}

const underWay = (record: Progress) => !record.isFinished && record.currentTime > 0

function unfinishedEpisodes(c: Call): { item: Show; episode: Episode }[] {
  const { user } = c.var
  const entries = queryItems(c.env.state, user, libraryTypeOf(c))
    .filter((item) => item.mediaType === 'podcast')
    .flatMap((item) => item.episodes.map((episode) => ({ item, episode })))
    .filter(
      ({ item, episode }) => !progressOf(user, { libraryItemId: item.id, episodeId: episode.id })?.isFinished,
    )
  return sortedBy(entries, ({ episode }) => episode.publishedAtMs ?? 0, true)
}

export const shelfRoutes = router()
  .get('/me/items-in-progress', (c) => {
    const entries = listened(c, underWay).slice(0, paging(c).limit || 25)
    const libraryItems = entries.map((entry) => ({
      ...entryJson(c, entry),
      progressLastUpdate: entry.record.lastUpdate,
    }))
    return json(c, { libraryItems })
  })
  .get('/libraries/:id/personalized', (c) => {
    const mediaType = libraryTypeOf(c)
    const playableType = mediaType === 'book' ? 'book' : 'episode'
    const shelf = (label: string, type: string, all: Entry[]) => {
      const entries = all.filter(({ item }) => item.mediaType === mediaType)
      return {
        id: label.toLowerCase().replace(' ', '-'),
        label,
        labelStringKey: `Label${label.replace(' ', '')}`,
        type,
        entities: entries.slice(0, paging(c).limit || 10).map((entry) => entryJson(c, entry)),
        total: entries.length,
      }
    }
    const newest = queryItems(c.env.state, c.var.user, mediaType, { sort: 'addedAt', desc: true })
    const shelves = [
      shelf(
        'Continue Listening',
        playableType,
        listened(c, (record) => underWay(record) && !record.hideFromContinueListening),
      ),
      shelf('Newest Episodes', 'episode', unfinishedEpisodes(c)),
      shelf(
        'Recently Added',
        mediaType,
        newest.map((item) => ({ item })),
      ),
      shelf(
        'Listen Again',
        playableType,
        listened(c, ({ isFinished }) => isFinished),
      ),
    ]
    return json(
      c,
      shelves.filter(({ total }) => total > 0),
    )
  })
  .get('/libraries/:id/recent-episodes', (c) => {
    const { state } = c.env
    if (libraryTypeOf(c) !== 'podcast') return c.text('Not Found', 404)
    const { limit, page, cut } = paging(c)
    const episodes = cut(unfinishedEpisodes(c)).map(({ item, episode }) => ({
      ...expandedEpisodeJson(state, item, episode),
      podcast: plainJson(state, { ...item, episodes: [] }).media,
      libraryId: state.libraryIds.podcast,
    }))
    return json(c, { episodes, limit, page })
  })
