import { expect, test } from 'vitest'
import { writeOpml } from '@/core/podcasts/opml/write-opml'
import { createCurator, feedOf, feedUrlOf } from './podcast-setup'

const fileOf = (...slugs) =>
  Buffer.from(writeOpml(slugs.map((slug) => ({ title: slug, feedUrl: feedUrlOf(slug) }))))

async function importer(feeds, shows = []) {
  const curator = await createCurator({ feeds, library: { books: 1, shows } })
  const { world, device, podcasts, folder } = curator
  const job = podcasts.importOf(device.ref('').accountId)
  return {
    ...curator,
    job,
    open: (...slugs) => world.until(job.open(fileOf(...slugs))),
    start: () => world.until(job.start({ ...folder, fetchesEpisodes: true })),
    states: () => Object.fromEntries(job.shows.get().map(({ title, state }) => [title, state])),
  }
}

test('a dead feed, a slow one, a held one, a moved one and a namesake stop no other', async () => {
  const feeds = [
    feedOf('slow'),
    { ...feedOf('roads'), formerUrls: [feedUrlOf('moved')] },
    { ...feedOf('namesake'), title: 'roads' },
    feedOf('unwanted'),
  ]
  const { world, job, open, start, states, requestsTo } = await importer(feeds, [
    { title: 'Held', feedUrl: feedUrlOf('held') },
  ])
  await open('slow', 'dead', 'held', 'roads', 'moved', 'namesake', 'unwanted')
  job.choose(feedUrlOf('unwanted'), false)
  world.control.fault({ kind: 'status', status: 504, route: '/podcasts/feed', times: 1 })
  await Promise.all([start(), job.start({})])
  expect(states()).toEqual({
    slow: 'failed',
    dead: 'failed',
    held: 'held',
    roads: 'added',
    moved: 'held',
    namesake: 'added',
    unwanted: 'left-out',
  })

  await start()
  await world.wait(10)
  await open('slow', 'dead')
  expect(states()).toMatchObject({ slow: 'held', dead: 'chosen' })
  const made = requestsTo('/api/podcasts').filter(({ status }) => status === 200)
  expect(made.map(({ body }) => body.path)).toEqual([
    '/podcasts/roads',
    '/podcasts/roads 2',
    '/podcasts/slow',
  ])
  expect(world.control.item('slow').media).toMatchObject({
    autoDownloadEpisodes: true,
    episodes: [{ title: 'Part 2' }],
  })
})

test('an import can be stopped, and carries on from there', async () => {
  const slugs = [...'abcdefgh']
  const { job, open, start, states } = await importer(slugs.map((slug) => feedOf(slug)))
  await open(...slugs)
  const running = start()
  job.stop()
  await running
  expect(Object.values(states())).toEqual([...Array(4).fill('added'), ...Array(4).fill('chosen')])
  await start()
  expect(Object.values(states())).toEqual(Array(8).fill('added'))
})

test('an export works offline, counts the shows without a feed, and imports as all held', async () => {
  const shows = [
    { title: 'Q & "A"', feedUrl: `${feedUrlOf('qa')}?a=1&b=2` },
    { title: 'By hand', feedUrl: null },
  ]
  const { world, device, podcasts, job, states } = await importer([], shows)
  await world.until(podcasts.refreshLibraries())
  device.setConnection('none')
  const exported = await world.until(podcasts.exportShows())
  expect(exported).toMatchObject({ count: 1, withoutFeedCount: 1 })
  await world.until(job.open(Buffer.from(exported.text)))
  expect(states()).toEqual({ 'Q & "A"': 'held' })
})
