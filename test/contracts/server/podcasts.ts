import { randomUUID } from 'node:crypto'
import { expect, it, vi } from 'vitest'
import { ADMIN, FEED_URL, UNKNOWN_ID } from './target'

export function podcastContract(server) {
  function newShow(name = `Contract ${randomUUID()}`) {
    const [folder] = server.podcasts.folders
    const media = { metadata: { title: name, feedUrl: FEED_URL, itunesId: '42' } }
    return { libraryId: server.podcasts.id, folderId: folder.id, path: `${folder.fullPath}/${name}`, media }
  }

  it('gives each episode a track, and plays it', async () => {
    const [episode] = server.show.media.episodes
    const play = (id) => server.me.post(`/api/items/${server.show.id}/play/${id}`, { forceDirectPlay: true })
    const { body } = await play(episode.id)
    expect(body).toMatchObject({
      episodeId: episode.id,
      duration: episode.duration,
      displayTitle: episode.title,
    })
    expect(body.audioTracks).toMatchObject([{ contentUrl: episode.audioTrack.contentUrl }])
    await server.me.post(`/api/session/${body.id}/close`)
    expect((await play(UNKNOWN_ID)).status).toBe(404)
  })

  it('lists recent episodes only with a limit, newest first', async () => {
    const recent = async (query) =>
      (await server.me.get(`/api/libraries/${server.podcasts.id}/recent-episodes${query}`)).body.episodes
    expect(await recent('')).toEqual([])
    const [first, second] = await recent('?limit=2')
    expect(first.publishedAt ?? 0).toBeGreaterThanOrEqual(second.publishedAt ?? 0)
    expect(first.podcast.metadata.title).toEqual(expect.any(String))
  })

  it('leaves feeds, new shows and fetching to admins', async () => {
    const replies = [
      await server.me.post('/api/podcasts/feed', { rssFeed: 'not an address' }),
      await server.me.post('/api/podcasts', newShow()),
      await server.me.post(`/api/podcasts/${server.show.id}/download-episodes`, []),
      await server.me.patch(`/api/items/${server.show.id}/media`, { autoDownloadEpisodes: true }),
    ]
    expect(replies.map(({ status }) => status)).toEqual([403, 403, 403, 403])
    expect((await server.me.get('/api/search/podcast')).status).toBe(400)
  })

  it('refuses a bad feed address and a path outside the folder', async () => {
    const admin = await server.signIn(ADMIN)
    expect((await admin.post('/api/podcasts/feed', { rssFeed: 'not an address' })).status).toBe(400)
    expect(await admin.post('/api/podcasts', newShow('../elsewhere'))).toMatchObject({
      status: 400,
      body: 'Podcast path must be inside the selected library folder',
    })
  })

  it.runIf(FEED_URL)('creates a show empty, and fetches an episode as often as it is asked', async () => {
    const admin = await server.signIn(ADMIN)
    const { podcast } = (await admin.post('/api/podcasts/feed', { rssFeed: FEED_URL })).body
    const request = newShow()
    const show = (await admin.post('/api/podcasts', request)).body
    expect(show.media).toMatchObject({
      episodes: [],
      coverPath: null,
      metadata: { itunesId: '42', feedUrl: FEED_URL },
    })
    expect((await admin.post('/api/podcasts', request)).body).toBe('Podcast already exists')

    const [first, second] = podcast.episodes
    async function fetchUntil(episodes, guids) {
      expect((await admin.post(`/api/podcasts/${show.id}/download-episodes`, episodes)).status).toBe(200)
      await vi.waitFor(async () => {
        const item = (await server.me.get(`/api/items/${show.id}?expanded=1&include=downloads`)).body
        expect([item.episodeDownloadsQueued, item.episodesDownloading]).toEqual([[], undefined])
        expect(item.media.episodes.map(({ guid }) => guid).sort()).toEqual(guids.sort())
      }, 12_000)
    }
    await fetchUntil([first, second], [first.guid, second.guid])
    await fetchUntil([first], [first.guid, first.guid, second.guid])

    const automatic = async (autoDownloadEpisodes) =>
      (await admin.patch(`/api/items/${show.id}/media`, { autoDownloadEpisodes })).body
    expect(await automatic(true)).toMatchObject({
      updated: true,
      libraryItem: { media: { autoDownloadEpisodes: true } },
    })
    await automatic(false)
  })
}
