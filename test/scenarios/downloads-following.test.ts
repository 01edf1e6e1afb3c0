import { expect, test } from 'vitest'
import { setUp } from './download-setup'

async function withDownloads(count = 40) {
  const books = Array.from({ length: count }, (_, index) => ({
    id: `b${index}`,
    title: `Book ${index}`,
    files: [1],
  }))
  const shows = [
    { id: 'show', title: 'Show', episodes: ['e1', 'e2'].map((id) => ({ id, title: id, durationSec: 1 })) },
  ]
  const setup = await setUp({ library: { books, shows } })
  const { world, control, device } = setup
  device.core.downloads.add([...books.map(({ id }) => device.ref(id)), device.ref('show', 'e1')])
  await world.wait(10)
  expect(device.core.downloads.rows.all().filter(({ state }) => state === 'complete')).toHaveLength(count + 1)

  /** The items that a launch asks for. */
  async function launch() {
    control.requests.length = 0
    await device.restart()
    await world.wait(60)
    return control.requests.flatMap(({ path }) => /^\/api\/items\/([^/]+)$/.exec(path)?.[1] ?? [])
  }
  return { ...setup, launch, saved: (id) => device.core.downloads.savedDetails(device.ref(id)) }
}

test('a launch asks for two downloads however many there are, and for those that changed or went', async () => {
  const { control, launch, row, saved } = await withDownloads()
  expect(await launch()).toHaveLength(2)

  control.editBook('b30', { description: 'Peat.' })
  control.removeItem('b31')
  control.addEpisode('show', { title: 'e3' })
  expect(await launch()).toHaveLength(5)
  expect(saved('b30').descriptionHtml).toBe('Peat.')
  expect([row('b31').onServer, row('show', 'e1').onServer, row('b32').onServer]).toEqual([
    'gone',
    'same',
    'same',
  ])
  expect(await launch()).toHaveLength(2)
})

test('an edit that no list shows arrives when its download has its turn', async () => {
  const { control, launch, saved } = await withDownloads(5)
  const ids = ['b0', 'b1', 'b2', 'b3', 'b4']
  for (const id of ids) control.editBook(id, { chapters: [{ title: 'New', startSec: 0 }] })
  for (let round = 0; round < 3; round++) await launch()
  expect(ids.map((id) => saved(id).chapters[0].title)).toEqual(ids.map(() => 'New'))
})

test('losing the library’s copy does not make every download look changed', async () => {
  const { device, launch } = await withDownloads()
  device.disk.cache.clear()
  expect(await launch()).toHaveLength(2)
})
