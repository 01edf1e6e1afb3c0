import { expect, test } from 'vitest'
import { keyOf } from '@/core/model/refs'
import { episodeToPlay, passing, titled } from '@/core/podcasts/episodes/episode-filter'
import { createWorld } from '../fakes/world'

const DAY_MS = 86_400_000
const episodes = Array.from({ length: 60 }, (_, index) => ({
  id: `e${index}`,
  title: index === 7 ? 'Café Society' : `Episode ${index}`,
  durationSec: 600,
  publishedAtMs: Date.UTC(2025, 0, 1) + index * DAY_MS,
}))

async function listener(prepare = (_control) => {}) {
  const world = createWorld({ library: { books: 1, shows: [{ id: 'show', title: 'Roads', episodes }] } })
  prepare(world.control)
  const device = await world.device()
  async function openHome() {
    const { shelves, follow } = device.core.podcasts.shelvesOf(
      device.ref('show').accountId,
      world.control.libraryIds.podcast,
    )
    follow()
    await world.wait(2)
    return (name) => shelves.get()[name]?.map(({ episode }) => episode.id)
  }
  const showRequests = () =>
    world.control.requests.filter(
      ({ path }) => path.startsWith('/api/items/show') && !/\/(file|cover)/.test(path),
    )
  return { world, device, openHome, showRequests }
}

test('Home lists episodes in progress and the latest, and plays them, without loading their show', async () => {
  const { world, device, openHome, showRequests } = await listener((control) => {
    control.setProgress('show', { episode: 'e1', currentTime: 100 })
    control.setProgress('show', { episode: 'e59', isFinished: true })
  })
  const shelf = await openHome()
  expect(shelf('inProgress')).toEqual(['e1'])
  expect(shelf('latest').slice(0, 2)).toEqual(['e58', 'e57'])

  for (const id of ['e1', 'e58', 'e3']) {
    await world.until(device.core.player.play(device.ref('show', id)))
    await world.wait(3)
    expect(device.audio.now().phase).toBe('playing')
    expect(device.core.player.state.get().playable).toMatchObject({ ref: { episodeId: id }, byline: 'Roads' })
  }
  expect(shelf('inProgress')).toEqual(['e3', 'e58', 'e1'])
  expect(showRequests()).toEqual([])
  // The real server would build the whole show once for each of its episodes.
  expect(world.control.requests.map(({ path }) => path)).not.toContain('/api/me/items-in-progress')
})

test('the shelves are there after a start without a connection, and follow marks made then', async () => {
  const { world, device, openHome } = await listener((control) =>
    control.setProgress('show', { episode: 'e1', currentTime: 100 }),
  )
  await openHome()
  await world.wait(5)
  device.setConnection('none')
  await device.restart()
  const shelf = await openHome()
  expect([shelf('inProgress'), shelf('latest')[0]]).toEqual([['e1'], 'e59'])

  device.core.progress.markFinished(device.ref('show', 'e59'), 600)
  device.core.progress.setHidden(device.ref('show', 'e1'), true)
  await world.wait(0)
  expect([shelf('inProgress'), shelf('latest')[0]]).toEqual([[], 'e58'])
})

test('a start with nothing changed does not fetch the latest episodes again', async () => {
  const { world, device, openHome } = await listener()
  await openHome()
  await world.wait(5)
  await device.restart()
  const before = world.control.requests.length
  expect((await openHome())('latest')).toHaveLength(50)
  const asked = world.control.requests.slice(before).filter(({ path }) => path.endsWith('/recent-episodes'))
  expect(new Set(asked.map(({ status }) => status))).toEqual(new Set([304]))
})

test('a new episode joins the latest, and a deleted show leaves them', async () => {
  const { world, device, openHome } = await listener()
  const shelf = await openHome()
  const catchUp = async () => {
    await world.until(device.core.libraries.refresh(world.control.libraryIds.podcast))
    await world.wait(2)
  }
  world.control.addEpisode('show', { id: 'new', title: 'New', publishedAtMs: Date.UTC(2026, 0, 1) })
  await catchUp()
  expect(shelf('latest')[0]).toBe('new')
  world.control.removeItem('show')
  await catchUp()
  expect(shelf('latest')).toEqual([])
})

test('an episode that the server no longer has is not found, and playing it says so', async () => {
  const { world, device } = await listener()
  await world.wait(1)
  const ref = device.ref('show', 'gone')
  expect(await world.until(device.core.episodes.find(ref))).toBeNull()
  await world.until(device.core.player.play(ref))
  expect(device.core.player.failure.get().cause).toEqual({ kind: 'no-audio' })
})

test('a show’s filters and its Play button follow what was heard and downloaded', async () => {
  const { world, device } = await listener((control) => {
    control.setProgress('show', { episode: 'e0', isFinished: true })
    control.setProgress('show', { episode: 'e5', currentTime: 30 })
  })
  const { libraries, progress, downloads } = device.core
  const all = (await world.until(libraries.details.get(device.ref('show')))).episodes
  downloads.add([device.ref('show', 'e9')])
  await world.wait(2)
  const facts = {
    progressOf: ({ id }) => progress.rows.get(keyOf(device.ref('show', id))),
    isDownloaded: ({ id }) => downloads.local(device.ref('show', id)) !== null,
  }
  const ids = (found) => found.map(({ id }) => id)
  expect(ids(passing(all, 'unplayed', facts))).toEqual(ids(all).filter((id) => id !== 'e0'))
  expect(ids(passing(all, 'in-progress', facts))).toEqual(['e5'])
  expect(ids(passing(all, 'downloaded', facts))).toEqual(['e9'])
  expect(ids(titled(all, ' society CAFE'))).toEqual(['e7'])
  expect(episodeToPlay(all, facts, true).id).toBe('e5')
  expect(episodeToPlay(all, facts, false).id).toBe('e9')
  progress.markFinished(device.ref('show', 'e5'), 600)
  expect(episodeToPlay(all, facts, true).id).toBe('e1')
})
