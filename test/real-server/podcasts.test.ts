import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest'
import { inOrder, orderOf } from '@/core/podcasts/episode-order'
import { writeOpml } from '@/core/podcasts/opml/write-opml'
import { createTime } from '../fakes/clock'
import { createDevice } from '../fakes/device'
import { ADMIN, startOwnServer } from './own-server'
import { startPublisher } from './publisher'

const { ABS_SOURCE } = process.env
const eventually = (check) => vi.waitFor(check, { timeout: 100_000, interval: 200 })
const plain = (number) => `<title>Part ${number}</title><guid>${number}</guid>`

describe.runIf(ABS_SOURCE)('Podcasts on a real server, with a directory and feeds on loopback', () => {
  let publisher, server, device, podcasts, folder, ticker

  beforeAll(async () => {
    publisher = await startPublisher()
    server = await startOwnServer(ABS_SOURCE, publisher.origin)
    const time = createTime(Date.now())
    ticker = setInterval(() => void time.advance(Math.max(Date.now() - time.nowMs(), 0)), 20)
    device = await createDevice(time, fetch)
    podcasts = device.core.podcasts
    await device.core.accounts.signIn({ address: server.address, ...ADMIN, allowHttp: true })
    await eventually(() => expect(device.core.libraries.list.get()).toHaveLength(1))
    const [library] = device.core.libraries.list.get()
    folder = { libraryId: library.id, folder: library.folders[0] }
  })

  afterAll(async () => {
    clearInterval(ticker)
    await server?.close()
    publisher?.close()
  })

  async function add(feedUrl, directoryId = null) {
    const { value: feed } = await podcasts.readFeed({ feedUrl, directoryId })
    const added = await podcasts.add(feed, directoryId, { ...folder, folderName: feed.title })
    if (added.problem) return added
    const ref = device.ref(added.value)
    const fetching = podcasts.fetchesOf(ref, folder.libraryId)
    const reaches = (state, count = feed.episodes.length) =>
      eventually(() =>
        expect(fetching.fetches.get().map((fetch) => fetch.state)).toEqual(Array(count).fill(state)),
      )
    return { ref, feed, fetching, reaches }
  }

  test('a search goes to the library’s country, and what is added from it is then in the library', async () => {
    publisher.publish('found', 1, plain)
    const { value: results } = await podcasts.search('Größe & 雪')
    expect(publisher.searches).toMatchObject([{ term: 'Größe & 雪', country: 'de', entity: 'podcast' }])
    expect(results).toMatchObject([
      { directoryId: '42', title: 'Found', author: 'Anon', genres: ['History'] },
      { title: 'Closed', feedUrl: null },
    ])
    const { ref } = await add(results[0].feedUrl, results[0].directoryId)
    expect(results.map((result) => podcasts.inLibrary(result)?.id)).toEqual([ref.itemId, undefined])
    expect((await add(`${publisher.origin}/moved/found`)).problem).toEqual({ kind: 'already-in-library' })
  })

  test('a serial with one date and one guid arrives whole and in order, and takes bulk marks', async () => {
    const tags = (number) =>
      `<title>${'LKJIHGFEDCBA'[number - 1]}</title><guid>one</guid><itunes:episode>${number}</itunes:episode>
      <pubDate>Mon, 02 Mar 2026 08:00:00 GMT</pubDate>`
    const feedUrl = publisher.publish('saga', 12, tags, { channel: '<itunes:type>serial</itunes:type>' })
    const { ref, feed, fetching, reaches } = await add(feedUrl)
    await fetching.ask(feed.episodes)
    await reaches('done')
    const show = await device.core.libraries.details.refresh(ref)
    const episodes = inOrder(show, orderOf(show, 'own'))
    expect(episodes.map(({ title }) => title).join('')).toBe('LKJIHGFEDCBA')

    const playedCount = async () =>
      (await server.call('/api/me')).mediaProgress.filter(({ isFinished }) => isFinished).length
    const { undo } = (await podcasts.markOlderPlayed({ ...ref, episodeId: episodes[10].id })).value
    await eventually(async () => expect(await playedCount()).toBe(10))
    expect(podcasts.unplayedCount(ref.accountId, show)).toBe(2)
    undo()
    await eventually(async () => expect(await playedCount()).toBe(0))
  })

  test('a restart in mid-fetch interrupts, and trying again fetches each episode once', async () => {
    const { ref, feed, fetching, reaches } = await add(publisher.publish('cut', 3, plain, { folder: 'held' }))
    await fetching.ask(feed.episodes)
    await server.restart()
    publisher.holdsAudio = false
    await reaches('interrupted')
    await fetching.ask(fetching.retriable())
    await reaches('done')
    expect((await server.call(`/api/items/${ref.itemId}`)).media.episodes).toHaveLength(3)
  })

  test('an import passes over a dead feed and a moved one, and the export lists what it added', async () => {
    const [one, two] = ['one', 'two'].map((slug) => publisher.publish(slug, 2, plain))
    const feedUrls = [`${publisher.origin}/dead`, one, `${publisher.origin}/moved/one`, two]
    const file = writeOpml(feedUrls.map((feedUrl) => ({ title: 'Show', feedUrl })))
    const job = podcasts.importOf(device.ref('').accountId)
    await job.open(Buffer.from(`\ufeff${file}`, 'utf16le'))
    await job.start({ ...folder, fetchesEpisodes: true })
    expect(
      job.shows
        .get()
        .map(({ state }) => state)
        .sort(),
    ).toEqual(['added', 'added', 'failed', 'held'])

    const { id } = podcasts.inLibrary({ feedUrl: two, directoryId: null })
    const media = { autoDownloadEpisodes: true, episodes: [{ title: 'Part 2' }] }
    await eventually(async () => expect(await server.call(`/api/items/${id}`)).toMatchObject({ media }))
    const { feeds } = await server.call('/api/podcasts/opml/parse', {
      opmlText: (await podcasts.exportShows()).text,
    })
    expect(feeds).toContainEqual({ title: 'two', feedUrl: two })
  })
})
