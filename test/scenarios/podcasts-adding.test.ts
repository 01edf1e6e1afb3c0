import { expect, test } from 'vitest'
import { episodesNotIn } from '@/core/podcasts/same-episode'
import { ACCOUNTS } from '../../demo-server/options'
import { createWorld } from '../fakes/world'

const KITCHEN = { feedUrl: 'https://feeds.example.test/kitchen.xml', directoryId: null }
/** The server waits ten seconds for the directory, and then answers with no results. */
const SLOW_TERM = 'unanswered'

async function curator(options = {}, account = ACCOUNTS.admin) {
  const world = createWorld({ library: { books: 1 }, episodeFetchMs: 2000, ...options })
  const device = await world.device({
    account,
    async link(request, send) {
      if (request.url.includes(SLOW_TERM))
        await new Promise<void>((resolve) => device.clock.setTimer(10_050, resolve))
      return send(request)
    },
  })
  await world.wait(1)
  const { podcasts, libraries } = device.core
  const library = libraries.list.get().find(({ mediaType }) => mediaType === 'podcast')

  async function add(source, folderName?) {
    const read = await world.until(podcasts.readFeed(source))
    if (read.problem) return read
    const place = {
      libraryId: library.id,
      folder: library.folders[0],
      folderName: folderName ?? read.value.title,
    }
    return { ...(await world.until(podcasts.add(read.value, source.directoryId, place))), feed: read.value }
  }

  async function addShow(source = KITCHEN) {
    const { value: itemId, feed } = await add(source)
    const server = podcasts.fetchesOf(device.ref(itemId), library.id)
    return {
      itemId,
      feed,
      server,
      states: () => Object.fromEntries(server.fetches.get().map(({ title, state }) => [title, state])),
      stored: () =>
        world.control
          .item(itemId)
          .media.episodes.map(({ title }) => title)
          .sort(),
    }
  }

  const requestsTo = (path) => world.control.requests.filter((request) => request.path.endsWith(path))
  const titles = () =>
    libraries
      .items(library.id)
      .get()
      .map(({ title }) => title)
  const search = (term) => world.until(podcasts.search(term))
  return { world, device, podcasts, library, add, addShow, requestsTo, titles, search }
}

test('Acceptance 10, Podcast search and add: it is in the library, and then "Already in library"', async () => {
  const { podcasts, add, titles, search, requestsTo } = await curator()
  const maps = (await search('history')).value.find(({ title }) => title.includes('Maps'))
  expect(podcasts.inLibrary(maps)).toBeUndefined()

  const { value: itemId } = await add(maps)
  expect(titles()).toEqual(['History / Maps: What’s Where?'])
  expect(requestsTo('/api/podcasts')[0].body).toMatchObject({
    path: '/podcasts/History - Maps - What’s Where',
    media: { metadata: { itunesId: '7000003' } },
  })
  const again = (await search('history')).value
  expect(again.flatMap((result) => podcasts.inLibrary(result)?.id ?? [])).toEqual([itemId])
})

test('a show that someone else added meanwhile, under a variant of its address, is not added twice', async () => {
  const { world, add, requestsTo } = await curator()
  world.control.addShow({ title: 'Pans', feedUrl: 'http://www.FEEDS.example.test/kitchen.xml/' })
  expect((await add(KITCHEN)).problem).toEqual({ kind: 'already-in-library' })
  expect(requestsTo('/api/podcasts')).toEqual([])
})

test.each([
  ['History After Dark', 'no-feed'],
  ['Vanished History', 'unreadable-feed'],
])('"%s" is refused as %s, and nothing is made', async (title, kind) => {
  const { add, search, requestsTo } = await curator()
  expect((await add((await search(title)).value[0])).problem).toEqual({ kind })
  expect(requestsTo('/api/podcasts')).toEqual([])
})

test('a taken folder is named as the cause, and another name works', async () => {
  const { add, titles } = await curator()
  await add({ feedUrl: 'https://feeds.example.test/canals.xml', directoryId: null }, 'Kitchen History')
  expect((await add(KITCHEN)).problem).toEqual({ kind: 'folder-taken' })
  expect(titles()).toHaveLength(1)
  expect((await add(KITCHEN, 'Kitchen History 2')).problem).toBeNull()
})

test('a show whose reply was lost counts as added', async () => {
  const { world, add, titles } = await curator()
  world.control.fault({ kind: 'drop-reply', route: /\/api\/podcasts$/, times: 1 })
  expect((await add(KITCHEN)).value).toBe(world.control.itemId('Kitchen History'))
  expect(titles()).toEqual(['Kitchen History'])
})

test('an ordinary account can search, but not add', async () => {
  const { add, search } = await curator({}, ACCOUNTS.listener)
  expect((await add((await search('kitchen')).value[0])).problem).toEqual({ kind: 'not-allowed' })
})

test('a directory that times out is told from no matches, and from being offline', async () => {
  const { device, search } = await curator()
  expect(await search('nothing like it')).toEqual({ value: [], problem: null })
  expect((await search(SLOW_TERM)).problem).toEqual({ kind: 'directory-timed-out' })
  device.setConnection('none')
  expect((await search('history')).problem).toEqual({ kind: 'server', failure: { kind: 'offline' } })
})

test('without a socket, fetching shows its progress, its failure, and an episode with no date', async () => {
  const { world, addShow, requestsTo } = await curator()
  const { feed, server, states, stored } = await addShow()
  expect(feed.episodes.at(-1)).toMatchObject({
    title: 'An Undated Extra',
    publishedAtMs: null,
    durationSec: 0,
  })

  await world.until(server.ask(feed.episodes))
  await world.wait(1.5)
  expect(states()).toMatchObject({ Marmalade: 'fetching', Salt: 'waiting' })
  await world.wait(10)
  expect(states()).toEqual({
    Marmalade: 'done',
    'The Lost Recipe': 'failed',
    Salt: 'done',
    'An Undated Extra': 'done',
  })
  expect(stored()).toEqual(['An Undated Extra', 'Marmalade', 'Salt'])

  const polls = requestsTo('/episode-downloads').length
  await world.wait(60)
  expect(requestsTo('/episode-downloads')).toHaveLength(polls)
})

test('the server is never asked for an episode that it has or is fetching, whoever asked before', async () => {
  const { world, library, addShow, requestsTo } = await curator()
  const { itemId, feed, server, stored } = await addShow()
  const other = await world.device({ account: ACCOUNTS.admin })
  const [marmalade, , salt, undated] = feed.episodes
  await world.until(other.core.podcasts.fetchesOf(other.ref(itemId), library.id).ask([marmalade, salt]))
  await world.wait(3)

  const wanted = [marmalade, salt, undated, undated]
  const twice = await world.until(Promise.all([server.ask(wanted), server.ask(wanted)]))
  expect(twice.map(({ value }) => value)).toEqual([1, 0])
  expect(requestsTo('/download-episodes').map(({ body }) => body.length)).toEqual([2, 1])
  await world.wait(10)
  expect(stored()).toEqual(['An Undated Extra', 'Marmalade', 'Salt'])
})

test('an episode that was copied onto the server by hand is known by its title', async () => {
  const { feed } = await (await curator()).addShow()
  const copied = { title: 'salt', guid: null, enclosureUrl: null }
  const namesake = { title: 'Marmalade', guid: 'another', enclosureUrl: null }
  expect(episodesNotIn([copied, namesake], feed.episodes).map(({ title }) => title)).toEqual([
    'Marmalade',
    'The Lost Recipe',
    'An Undated Extra',
  ])
})

test('an address that the server cannot unescape fails here, and the others are fetched', async () => {
  const { world, addShow, requestsTo } = await curator()
  const { feed, server, states } = await addShow()
  const odd = { ...feed.episodes[2], enclosureUrl: 'https://feeds.example.test/100%.mp3' }
  await world.until(server.ask([odd, feed.episodes[0]]))
  await world.wait(5)
  expect(requestsTo('/download-episodes')[0].body).toMatchObject([{ title: 'Marmalade' }])
  expect(states()).toEqual({ Salt: 'failed', Marmalade: 'done' })
})

test('after a restart the queue is picked up again, and what is cancelled is no failure', async () => {
  const { world, device, library, addShow } = await curator({ episodeFetchMs: 10_000 })
  const { itemId, feed, server, stored } = await addShow()
  await world.until(server.ask(feed.episodes))
  await device.restart()
  const resumed = device.core.podcasts.fetchesOf(device.ref(itemId), library.id)
  resumed.check()
  await world.wait(1)
  expect(resumed.fetches.get()).toHaveLength(4)

  await world.until(resumed.cancelWaiting())
  await world.wait(30)
  expect(resumed.fetches.get()).toMatchObject([{ title: 'Marmalade', state: 'done' }])
  expect(stored()).toEqual(['Marmalade'])
})

test('a refused request is no failed fetch, and a deleted show is no longer followed', async () => {
  const { world, addShow, requestsTo } = await curator()
  const { itemId, feed, server, states } = await addShow()
  world.control.fault({ kind: 'status', status: 403, route: '/download-episodes', times: 1 })
  expect((await world.until(server.ask(feed.episodes))).problem).toEqual({ kind: 'not-allowed' })
  expect(states()).toEqual({})

  await world.until(server.ask(feed.episodes))
  world.control.removeItem(itemId)
  await world.wait(20)
  const polls = requestsTo('/episode-downloads').length
  await world.wait(20)
  expect([states(), requestsTo('/episode-downloads').length]).toEqual([{}, polls])
})

test('the server’s automatic fetching can be switched on', async () => {
  const { world, device, addShow } = await curator()
  const { itemId, server } = await addShow()
  await world.until(server.setAutomatic(true))
  expect(world.control.item(itemId).media.autoDownloadEpisodes).toBe(true)
  expect(device.core.libraries.details.state(device.ref(itemId)).get().item.serverFetchesEpisodes).toBe(true)
})
