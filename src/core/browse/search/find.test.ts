import fc from 'fast-check'
import { expect, test } from 'vitest'
import { buildListing } from '../../catalogue/listing/sorted-listing'
import { atOnce } from '../../async/interruptible-work'
import { find } from './find'
import { buildWordIndex } from './word-index'

const blank = {
  mediaType: 'book',
  subtitle: null,
  authors: [],
  narrators: [],
  series: [],
  genres: [],
  addedAtMs: 0,
}

function indexOf(books) {
  const entries = books.map((book) => ({ item: { ...blank, id: book.title, ...book } }))
  return atOnce(buildWordIndex(atOnce(buildListing('library', entries, true))))
}

const namesIn = (section) => (section.items ?? section.groups).map((found) => found.title ?? found.name)
const booksFor = (query, indexes = [library]) =>
  find(indexes, query)
    .filter(({ kind }) => kind === 'book')
    .flatMap(namesIn)

const library = indexOf([
  { title: 'The Salt Archive', subtitle: 'A Harbour Story', authors: ['Maren Oakhollow'] },
  { title: 'Salt' },
  { title: 'Basalt Towers' },
  { title: 'Saltmarsh Days' },
  { title: 'Quiet Hours', narrators: ['Ida Salt'] },
  { title: 'Échos de la Forêt', series: [{ name: 'Les Bois', sequence: '1' }] },
  { title: '雪の図書館', authors: ['森山灯'] },
  { title: '바다의 시계' },
  { title: 'แสงแห่งทะเล' },
  { title: 'Year 1984' },
  { title: '?!' },
])

test('the whole title ranks first, then whole words, word starts and the insides of words', () => {
  expect(booksFor('salt')).toEqual([
    'Salt',
    'The Salt Archive',
    'Saltmarsh Days',
    'Quiet Hours',
    'Basalt Towers',
  ])
})

test.each([
  ['  ARCHIVE   salt ', 'The Salt Archive'],
  ['harbour', 'The Salt Archive'],
  ['oakhollow archive', 'The Salt Archive'],
  ['slat archive', 'The Salt Archive'],
  ['oakholow', 'The Salt Archive'],
  ['foret echos', 'Échos de la Forêt'],
  ['bois', 'Échos de la Forêt'],
  ['図書', '雪の図書館'],
  ['図書館雪', '雪の図書館'],
  ['森山雪', '雪の図書館'],
  ['図画館', '雪の図書館'],
  ['시ㄱ', '바다의 시계'],
  ['ทะเล', 'แสงแห่งทะเล'],
  ['?!', '?!'],
])('“%s” finds %s alone', (query, title) => {
  expect(booksFor(query)).toEqual([title])
})

test.each(['', '   ', 'zzzz', '1985', '(.*)', 'salt zeppelin'])('“%s” finds nothing', (query) => {
  expect(find([library], query)).toEqual([])
})

const written = indexOf([
  { title: 'Goblet', authors: ['J. K. Rowling'] },
  { title: 'Hobbit', authors: ['JRR Tolkien'] },
  { title: 'Spider-Man' },
  { title: 'Batman' },
  { title: 'Pride & Prejudice' },
  { title: 'War and Peace' },
  { title: 'Catch-22' },
  { title: 'Star Wars' },
  { title: 'S.P.Q.R.' },
  { title: 'Dr. No' },
  { title: 'The Three Musketeers' },
  { title: 'Henry IV' },
  { title: 'Ender’s Game', authors: ['Herta Müller'] },
  { title: 'Wick', series: [{ name: 'Lamps', sequence: '1' }] },
  { title: 'Oil', series: [{ name: 'Lamps', sequence: '7' }] },
])

test.each([
  ['jk rowling', 'Goblet'],
  ['j.k.rowling', 'Goblet'],
  ['jkrowling', 'Goblet'],
  ['j. r. r. tolkien', 'Hobbit'],
  ['the hobbit by tolkein', 'Hobbit'],
  ['spiderman', 'Spider-Man'],
  ['spider man', 'Spider-Man'],
  ['bat-man', 'Batman'],
  ['pride and prejudice', 'Pride & Prejudice'],
  ['pride an', 'Pride & Prejudice'],
  ['war & peace', 'War and Peace'],
  ['catch22', 'Catch-22'],
  ['starwars', 'Star Wars'],
  ['spqr', 'S.P.Q.R.'],
  ['doctor no', 'Dr. No'],
  ['3 musketeers', 'The Three Musketeers'],
  ['henry 4', 'Henry IV'],
  ['enders game mueller', 'Ender’s Game'],
  ['lamps book 7', 'Oil'],
])('typed as “%s”, it is %s', (query, title) => {
  expect(booksFor(query, [written])).toEqual([title])
})

test('the section with the best match comes first', () => {
  expect(find([library], 'maren').map((section) => [section.kind, namesIn(section)])).toEqual([
    ['author', ['Maren Oakhollow']],
    ['book', ['The Salt Archive']],
  ])
})

test('any one typo in a word is forgiven', () => {
  const word = fc.stringMatching(/^[a-z]{4,10}$/)
  const typo = fc.constantFrom(
    (text, at) => text.slice(0, at) + text.slice(at + 1),
    (text, at) => `${text.slice(0, at)}x${text.slice(at)}`,
    (text, at) => `${text.slice(0, at)}x${text.slice(at + 1)}`,
    (text, at) => text.slice(0, at) + text.slice(at + 1, at + 2) + text[at] + text.slice(at + 2),
  )
  fc.assert(
    fc.property(word, typo, fc.nat(), (title, mistype, at) => {
      expect(booksFor(mistype(title, at % title.length), [indexOf([{ title }])])).toEqual([title])
    }),
    { seed: 1, numRuns: 300 },
  )
})

test('of many matches it keeps the best hundred and counts them all', () => {
  const many = indexOf([
    ...Array.from({ length: 150 }, (_, n) => ({ title: `A Tide ${n}` })),
    { title: 'Tide' },
  ])
  const [section] = find([many], 'tide')
  expect([section.count, section.items.length, section.items[0].title]).toEqual([151, 100, 'Tide'])
})
