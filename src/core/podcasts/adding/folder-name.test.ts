import fc from 'fast-check'
import { expect, test } from 'vitest'
import { safeFolderName, serverPathOf } from './folder-name'

test.each([
  ['Odds & Ends: A/B "Tests"?', 'Odds & Ends - A - B Tests'],
  ['../../etc', 'etc'],
  ['..', 'Podcast'],
  ['???', 'Podcast'],
  ['.hidden\nshow. ', 'hidden show'],
  ['nul', 'nul_'],
  ['Über 雪', 'Über 雪'],
])('the title %j gets the folder %j', (title, name) => {
  expect(safeFolderName(title)).toBe(name)
})

test('any title gives one visible folder inside the library’s, within 255 bytes', () => {
  const piece = fc.oneof(
    fc.constantFrom('/', '\\', '.', '..', ' ', ':', '\0', '😀'),
    fc.string({ unit: 'binary' }),
  )
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 40 }), (pieces) => {
      const folderName = pieces.join('')
      const path = serverPathOf({ libraryId: 'l', folder: { id: 'f', path: '/podcasts/' }, folderName })
      expect(path).toMatch(/^\/podcasts\/(?![. ])[^/\\:*?"<>|\p{Cc}]+(?<![. ])$/u)
      expect(new TextEncoder().encode(safeFolderName(folderName)).length).toBeLessThanOrEqual(255)
    }),
    { seed: 4, numRuns: 300 },
  )
})
