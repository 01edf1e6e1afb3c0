import { expect, test } from 'vitest'
import { createCurator, feedOf, feedUrlOf } from './podcast-setup'

test('a serial, fetched in any order and with one date, plays on from its first episode to its last', async () => {
  const numbered = (number) => ({
    title: 'LKJIHGFEDCBA'[number - 1],
    episode: String(number),
    publishedAtMs: 5,
  })
  const feeds = [{ ...feedOf('saga', 12, numbered), type: 'serial' }]
  const { world, device, add } = await createCurator({ feeds, episodeFetchMs: 10 })
  const { value: itemId, feed, fetching } = await add('saga')
  expect(feed.episodes.map(({ number }) => number)).toEqual([12, 11, 10, 9, 8, 7, 6, 5, 4, 3, 2, 1])
  await world.until(fetching.ask(feed.episodes))
  await world.wait(3)

  const { player, settings, shows } = device.core
  const titleAfter = async (title) => {
    await world.until(player.play(device.ref(itemId, world.control.episodeId(itemId, title))))
    await world.wait(25)
    return player.state.get().playable.title
  }
  settings.change({ autoplayNext: true })
  shows.change(device.ref(itemId), { autoDownloadCount: 0 })
  expect([await titleAfter('L'), await titleAfter('D')]).toEqual(['K', 'C'])
  shows.change(device.ref(itemId), { order: 'newest' })
  expect(await titleAfter('G')).toBe('H')
})

test('episodes that share one guid are each fetched, once', async () => {
  const { world, add } = await createCurator({ feeds: [feedOf('same', 4, () => ({ guid: 'one' }))] })
  const { feed, fetching, states, stored } = await add('same')
  await world.until(fetching.ask(feed.episodes.slice(0, 1)))
  await world.wait(5)
  expect((await world.until(fetching.ask(feed.episodes))).value).toBe(3)
  await world.wait(1.5)
  expect(states()).toEqual(['fetching', 'waiting', 'waiting'])
  await world.wait(10)
  expect([states(), stored().sort()]).toEqual([
    Array(3).fill('done'),
    ['Part 1', 'Part 2', 'Part 3', 'Part 4'],
  ])
})

test('long notes, in any script, never make a request larger than nginx allows', async () => {
  const feeds = [feedOf('wordy', 100, () => ({ description: '雪'.repeat(5000) }))]
  const { world, add, requestsTo } = await createCurator({ feeds })
  const { feed, fetching } = await add('wordy')
  await world.until(fetching.ask(feed.episodes))
  const bodies = requestsTo('/download-episodes').map(({ body }) => body)
  expect(bodies.flat()).toHaveLength(100)
  expect(Math.max(...bodies.map((body) => Buffer.byteLength(JSON.stringify(body))))).toBeLessThan(1_000_000)
})

test('a lost reply is no error, and a lost request is one that leaves nothing to follow', async () => {
  const { world, add } = await createCurator({ feeds: [feedOf('a')] })
  const { feed, fetching, states, stored } = await add('a')
  world.control.fault({ kind: 'status', status: 502, route: '/download-episodes', times: 1 })
  expect((await world.until(fetching.ask(feed.episodes))).problem.kind).toBe('server')
  expect(states()).toEqual([])

  world.control.fault({ kind: 'drop-reply', route: '/download-episodes', times: 1 })
  expect(await world.until(fetching.ask(feed.episodes))).toEqual({ value: 2, problem: null })
  await world.wait(10)
  expect([states(), stored()]).toEqual([
    ['done', 'done'],
    ['Part 2', 'Part 1'],
  ])
})

test('what a restart of the server drops has not failed, and can be asked for again', async () => {
  const { world, add } = await createCurator({ feeds: [feedOf('a', 3)] })
  const { feed, fetching, states, stored } = await add('a')
  await world.until(fetching.ask(feed.episodes))
  await world.wait(3.5)
  world.server.restart()
  world.control.fault({ kind: 'refuse' })
  await world.wait(3)
  world.control.clearFaults()
  await world.wait(30)
  expect(states()).toEqual(['done', 'interrupted', 'interrupted'])

  await world.until(fetching.ask(fetching.retriable()))
  await world.wait(10)
  expect(stored()).toEqual(['Part 3', 'Part 2', 'Part 1'])
})

test('with 2,000 episodes in the queue, the count is at most a few seconds behind', async () => {
  const { world, add } = await createCurator({ feeds: [feedOf('daily', 2000)], episodeFetchMs: 1000 })
  const { feed, fetching, states } = await add('daily')
  await world.until(fetching.ask(feed.episodes))
  await world.wait(11)
  expect(states().indexOf('fetching')).toBeGreaterThanOrEqual(9)
})

test.each(['roads', 'Renamed here'])(
  'a feed that redirects to the show "%s" is already in the library',
  async (title) => {
    const members = { ...feedOf('members', 2, (number) => ({ guid: `roads-${number}` })), title: 'roads' }
    const feeds = [{ ...feedOf('roads'), formerUrls: [feedUrlOf('old')] }, members]
    const { add } = await createCurator({ feeds })
    await add('roads', { title })
    expect((await add('old')).problem).toEqual({ kind: 'already-in-library' })
    expect((await add('members')).problem).toEqual({ kind: 'folder-taken' })
  },
)

test('the directory of the library’s own country is searched', async () => {
  const { world, podcasts, requestsTo } = await createCurator({ podcastSearchRegion: 'de' })
  await world.until(podcasts.search('history'))
  expect(requestsTo('/search/podcast')[0].query).toEqual({ term: 'history', country: 'de' })
})
