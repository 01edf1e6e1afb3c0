import { type Random, seededRandom } from './random'
import type { BookSpec, EpisodeSpec, LibrarySpec } from './specs'
import { GENRES, LATIN, OTHER_SCRIPTS, type Vocabulary } from './words'

const MAX_GENERATED_BOOKS = 100_000
const HOUR_MS = 3_600_000

function paragraph(random: Random): string {
  const thing = () => `${random.pick(LATIN.adjectives)} ${random.pick(LATIN.nouns)}`.toLowerCase()
  const name = () => random.pick(LATIN.given)
  return (
    `<p>When <b>${name()}</b> comes home to the ${thing()}, nobody will speak of the ${thing()}. ` +
    `Only ${name()} remembers the <i>${thing()}</i>, and what it cost to reach the ${thing()}. ` +
    `Now the two of them have one ${thing()} left in which to find the ${thing()} &amp; carry it back ` +
    `before the ${thing()} is lost for good.</p>`
  )
}

function distinct(count: number, make: () => string): string[] {
  const names = new Set<string>()
  while (names.size < count) {
    const name = make()
    names.add(names.has(name) ? `${name} ${names.size}` : name)
  }
  return [...names]
}

export function generateBooks(count: number, spec: LibrarySpec, nowMs: number): BookSpec[] {
  if (count > MAX_GENERATED_BOOKS)
    throw new RangeError(`At most ${MAX_GENERATED_BOOKS} books can be generated`)
  const random = seededRandom(spec.seed ?? 1)
  const script = () => (spec.script === 'mixed' && random.below(2) ? random.pick(OTHER_SCRIPTS) : LATIN)
  const phrase = (words: Vocabulary) => random.pick(words.adjectives) + words.space + random.pick(words.nouns)
  const title = () => {
    const words = script()
    const parts = Array.from({ length: spec.longNames ? 4 : 1 + random.below(2) }, () => phrase(words))
    if (words !== LATIN) return parts.join(words.space)
    return (random.below(3) ? '' : 'The ') + parts.join(random.pick([' and the ', ' of the ', ', ']))
  }
  const person = () => {
    const words = script()
    const family = Array.from({ length: spec.longNames ? 3 : 1 }, () => random.pick(words.family)).join('-')
    if (words !== LATIN) return random.pick(words.given) + words.space + family
    const initial = random.below(2) ? `${random.pick(words.given).charAt(0)}. ` : ''
    return `${random.pick(words.given)} ${initial}${family}${random.below(30) ? '' : ', Jr.'}`
  }
  const authors = distinct(Math.ceil(count / 5), person)
  const narrators = distinct(Math.ceil(count / 12), person)
  const series = distinct(Math.ceil(count / 12), title).map((name) => ({
    name,
    author: random.pick(authors),
    length: 0,
  }))
  const paragraphs = Array.from({ length: Math.min(count * 3, 600) }, () => paragraph(random))
  const some = (names: string[], first: string) => [
    ...new Set([first, random.below(8) ? first : random.pick(names)]),
  ]

  return distinct(count, title).map((name, index) => {
    const run = random.below(5) < 2 ? random.pick(series) : undefined
    const partSec = 3600 + random.below(14_400)
    return {
      title: name,
      authors: some(authors, run?.author ?? random.pick(authors)),
      narrators: some(narrators, random.pick(narrators)),
      series: run ? [{ name: run.name, sequence: String(++run.length) }] : [],
      genres: some(GENRES, random.pick(GENRES)),
      tags: index % 3 ? [] : [`Shelf ${index % 20}`],
      description: random.pick(paragraphs) + random.pick(paragraphs) + random.pick(paragraphs),
      publishedYear: String(1960 + random.below(66)),
      language: 'English',
      files: [partSec, partSec, partSec],
      chapters: 30,
      addedAtMs: nowMs - (count - index) * HOUR_MS,
    }
  })
}

/** Oldest first, one a day up to yesterday. */
export function generateEpisodes(count: number, nowMs: number): EpisodeSpec[] {
  const random = seededRandom(count)
  return Array.from({ length: count }, (_, index) => ({
    title: `Episode ${index + 1}: ${random.pick(LATIN.adjectives)} ${random.pick(LATIN.nouns)}`,
    description: paragraph(random) + paragraph(random),
    durationSec: 1200 + random.below(2400),
    publishedAtMs: nowMs - (count - index) * 24 * HOUR_MS,
  }))
}
