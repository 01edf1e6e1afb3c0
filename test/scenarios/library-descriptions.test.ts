import { expect, test, vi } from 'vitest'
import { createWorld } from '../fakes/world'

test('descriptions come with the lists, stay out of memory, and are read offline from one saved page', async () => {
  const books = Array.from({ length: 300 }, (_, index) => ({
    id: `b${index}`,
    title: `Book ${index}`,
    ...(index > 0 && { description: `<p>Plot ${index}</p>` }),
  }))
  const world = createWorld({ library: { books } })
  const device = await world.device()
  const catalogue = () => device.core.libraries.catalogues.get()[0]
  await world.wait(5)
  world.control.editBook('b7', { description: 'Rewritten' })
  await device.restart()
  await world.wait(5)
  world.control.addBook({ id: 'late', title: 'Late', description: 'Only among the newest' })
  device.setConnection('cellular')
  await world.until(device.core.libraries.checkAll())
  expect(world.control.requests.filter(({ path }) => path.startsWith('/api/items/'))).toEqual([])

  device.setConnection('none')
  await device.restart()
  const found = await world.until(Promise.all(['b0', 'b7', 'b299', 'late'].map(catalogue().description)))
  expect(found).toEqual([null, 'Rewritten', '<p>Plot 299</p>', 'Only among the newest'])
  expect(JSON.stringify(catalogue().items.get())).not.toContain('Plot')

  const reads = vi.spyOn(device.ports.cache, 'read')
  await catalogue().description('b8')
  expect(reads).toHaveBeenCalledOnce()
})
