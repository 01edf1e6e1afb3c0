import { posix } from 'node:path'
import * as v from 'valibot'
import { addShow, episodeOf, FOLDERS } from '../state/catalogue'
import { queueEpisode, queueJson } from '../activity/episode-queue'
import { emit } from '../state/state'
import { directoryJson, feedJson } from '../wire/feed'
import { episodeJson, expandedJson, folderId } from '../wire/item'
import { bodyOf, type Call, itemOf, json, refuse, requireAdmin, router, text } from './http'
import { queryItems } from './item-query'
import { libraryTypeOf } from './libraries'

/** The real server stores null for anything but a string, so a numeric `itunesId` is lost. */
const textOrNull = v.fallback(v.nullable(v.string()), null)
const FeedRequest = v.object({ rssFeed: v.pipe(v.string(), v.url()) })
const NewShow = v.object({
  libraryId: v.optional(v.string(), ''),
  folderId: v.optional(v.string(), ''),
  path: v.optional(v.string(), ''),
  media: v.object({
    autoDownloadEpisodes: v.nullish(v.boolean(), false),
    metadata: v.object({
      title: v.fallback(v.string(), ''),
      author: textOrNull,
      description: textOrNull,
      feedUrl: textOrNull,
      imageUrl: textOrNull,
      itunesId: textOrNull,
      type: textOrNull,
      genres: v.fallback(v.array(v.string()), []),
    }),
  }),
})
const FeedEpisodes = v.pipe(
  v.array(
    v.object({
      title: v.fallback(v.string(), ''),
      description: v.fallback(v.string(), ''),
      guid: textOrNull,
      season: v.fallback(v.string(), ''),
      episode: v.fallback(v.string(), ''),
      publishedAt: v.fallback(v.nullable(v.number()), null),
      enclosure: v.object({ url: v.string() }),
    }),
  ),
  v.nonEmpty(),
)

function showOf(c: Call) {
  const item = itemOf(c)
  return item.mediaType === 'podcast' ? item : refuse(500)
}

export const podcastRoutes = router()
  .get('/search/podcast', (c) => {
    const { directory, feeds } = c.env.state.settings
    const term = c.req.query('term')?.trim().toLowerCase()
    if (!term) return json(c, { error: 'Query parameter "term" is required' }, 400)
    const found = directory.filter(({ title, artistName }) =>
      `${title} ${artistName}`.toLowerCase().includes(term),
    )
    return json(
      c,
      found.map((entry) =>
        directoryJson(
          entry,
          feeds.find(({ url }) => url === entry.feedUrl),
        ),
      ),
    )
  })
  .post('/podcasts/feed', (c) => {
    requireAdmin(c)
    const { rssFeed } = bodyOf(c, FeedRequest, 'Invalid request body. "rssFeed" must be a valid URL')
    const { href } = new URL(rssFeed)
    const feed = c.env.state.settings.feeds.find(
      ({ url, formerUrls }) => url === href || formerUrls?.includes(href),
    )
    if (!feed?.episodes.length) return refuse(404, 'Podcast RSS feed request failed or invalid response data')
    return json(c, { podcast: feedJson({ ...feed, url: href }) })
  })
  .post('/podcasts', (c) => {
    const { state } = c.env
    requireAdmin(c)
    const { media, path, ...place } = bodyOf(
      c,
      NewShow,
      'Invalid request body. "media" and "media.metadata" are required',
    )
    const type = libraryTypeOf(c, place.libraryId)
    if (type !== 'podcast' || place.folderId !== folderId(state, type)) refuse(404, 'Folder not found')
    if (!path.trim()) refuse(400, 'Invalid request body. "path" must be a non-empty string')
    if (!posix.normalize(`${path}/`).startsWith(`${FOLDERS.podcast}/`)) {
      refuse(400, 'Podcast path must be inside the selected library folder')
    }
    if ([...state.items.values()].some((item) => item.path === path)) refuse(400, 'Podcast already exists')
    const show = addShow(
      state,
      { ...media.metadata, cover: media.metadata.imageUrl ? undefined : false },
      path,
    )
    show.autoDownloadEpisodes = media.autoDownloadEpisodes
    emit(state, 'item_added', () => expandedJson(state, show))
    return json(c, expandedJson(state, show))
  })
  .post('/podcasts/:id/download-episodes', (c) => {
    const show = showOf(c)
    requireAdmin(c)
    for (const { enclosure, publishedAt, ...episode } of bodyOf(c, FeedEpisodes)) {
      queueEpisode(c.env.state, show, { ...episode, url: enclosure.url, publishedAtMs: publishedAt })
    }
    return text(200)
  })
  .get('/podcasts/:id/downloads', (c) => json(c, { downloads: queueJson(c.env.state, showOf(c)).waiting }))
  .get('/podcasts/:id/clear-queue', (c) => {
    const { memory } = c.env.state
    const show = showOf(c)
    requireAdmin(c)
    memory.episodeQueue = memory.episodeQueue.filter(
      (fetch) => fetch.show !== show || fetch.startedAtMs !== null,
    )
    emit(c.env.state, 'episode_download_queue_cleared', () => show.id)
    return text(200)
  })
  .get('/podcasts/:id/episode/:episodeId', (c) => {
    const show = showOf(c)
    return json(c, episodeJson(c.env.state, show, episodeOf(show, c.req.param('episodeId')) ?? refuse(404)))
  })
  .get('/libraries/:id/episode-downloads', (c) => {
    const { current, waiting } =
      libraryTypeOf(c) === 'podcast' ? queueJson(c.env.state) : { current: [], waiting: [] }
    const reply = { currentDownload: current[0], queue: waiting }
    if (c.req.query('sort') === 'random') return json(c, reply)
    // Like every reply under /libraries, it is kept until the database changes, and the queue is not in there.
    const { queueReplies } = c.env.state.memory
    const key = `${c.var.user.id} ${c.req.url}`
    if (!queueReplies.has(key)) queueReplies.set(key, reply)
    return json(c, queueReplies.get(key))
  })
  .get('/libraries/:id/podcast-titles', (c) => {
    const { state } = c.env
    const podcasts = queryItems(state, c.var.user, libraryTypeOf(c))
      .filter((item) => item.mediaType === 'podcast')
      .map(({ id, title, itunesId = null }) => ({
        title,
        itunesId,
        libraryItemId: id,
        libraryId: state.libraryIds.podcast,
      }))
    return json(c, { podcasts })
  })
