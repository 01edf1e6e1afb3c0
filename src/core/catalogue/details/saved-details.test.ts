import { expect, test } from 'vitest'
import { openSavedDetails, SAVED_DETAILS } from './saved-details'

function createCache(charsEach) {
  const values = new Map()
  return {
    read: async (name) => values.get(name) ?? null,
    write: async (name, value) => (values.set(name, value), charsEach),
    removeFolder: async (name) => void values.delete(`${name}/item`),
  }
}
const detail = (id) => ({ item: { id }, etag: null })

test('past the size limit, the details opened longest ago leave, also after a restart', async () => {
  const cache = createCache(SAVED_DETAILS.maxChars / 3 - 1)
  const before = openSavedDetails(cache)
  for (const id of ['a', 'b', 'c']) await before.save(detail(id))
  await before.markUsed('a')

  const shelf = openSavedDetails(cache)
  await shelf.save(detail('d'))
  expect(await Promise.all(['a', 'b', 'c', 'd'].map(shelf.read))).toEqual([
    detail('a'),
    null,
    detail('c'),
    detail('d'),
  ])
})

test('their number is limited too', async () => {
  const shelf = openSavedDetails(createCache(1))
  for (let id = 0; id <= SAVED_DETAILS.maxCount; id++) await shelf.save(detail(String(id)))
  expect([await shelf.read('0'), await shelf.read('1')]).toEqual([null, detail('1')])
})
