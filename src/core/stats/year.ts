import type { ItemSummary } from '../model/item'
import { statusOf, type Progress } from '../model/progress'
import { createDayReader } from '../model/server-day'
import type { SecByDay } from '../model/stats'
import { fold } from '../model/text'

const TOP_COUNT = 3
const DAY_MS = 86_400_000
/** Taggers write the medium where the genre belongs. */
const NO_GENRE = /^(audio ?books?|horbuch(er)?|speech|spoken word)$/

export interface YearFacts {
  secByDay: SecByDay
  /** The server's date. */
  today: string
  timeZone: string | null
  /** One account's rows for books. */
  progress: readonly Progress[]
  summaryOf(row: Progress): ItemSummary | undefined
}

export interface YearReview {
  year: number
  listenedSec: number
  daysListened: number
  /** In the order of finishing. A book that has left the library has no title. */
  finished: { itemId: string; title: string; durationSec: number }[]
  top: Record<'authors' | 'narrators' | 'genres', string[]>
}

const yearOfDay = (day: string) => Number(day.slice(0, 4))
const lastHeardAtMs = (row: Progress) => row.finishedAtMs ?? row.updatedAtMs

/** Time zones are slow to apply, and matter only around New Year. */
function createYearReader(timeZone: string | null) {
  const dayOf = createDayReader(timeZone)
  const utcYearOf = (atMs: number) => new Date(atMs).getUTCFullYear()
  return (atMs: number) =>
    utcYearOf(atMs - DAY_MS) < utcYearOf(atMs + DAY_MS) ? yearOfDay(dayOf(atMs)) : utcYearOf(atMs)
}

function mostHeard(books: { names: string[]; heardSec: number }[]): string[] {
  const totals = new Map<string, { name: string; sec: number }>()
  for (const { names, heardSec } of books) {
    for (const name of names) {
      const total = totals.get(fold(name)) ?? { name, sec: 0 }
      totals.set(fold(name), { ...total, sec: total.sec + heardSec })
    }
  }
  const ranked = [...totals.values()].sort((a, b) => b.sec - a.sec)
  return ranked.slice(0, TOP_COUNT).map(({ name }) => name)
}

/** Those with listening or a finished book, oldest first. In January, people look back at the one before. */
export function yearsToReview({ secByDay, today, timeZone, progress }: YearFacts) {
  const yearAt = createYearReader(timeZone)
  const finishes = progress.filter((row) => statusOf(row) === 'finished').map(lastHeardAtMs)
  const thisYear = yearOfDay(today)
  const all = new Set([...Object.keys(secByDay).map(yearOfDay), ...finishes.map(yearAt)])
  const years = [...all].filter((year) => year <= thisYear).sort((a, b) => a - b)
  const looksBack = today.slice(5, 7) === '01' && all.has(thisYear - 1)
  return { years, suggested: looksBack ? thisYear - 1 : (years[years.length - 1] ?? thisYear) }
}

/** Time comes from the server's days. A book counts, with all that was heard of it, in the year that it was last heard. */
export function reviewYear(year: number, facts: YearFacts): YearReview {
  const yearAt = createYearReader(facts.timeZone)
  const days = Object.entries(facts.secByDay).filter(([day]) => yearOfDay(day) === year)
  const books = facts.progress
    .filter((row) => statusOf(row) !== 'not-started' && yearAt(lastHeardAtMs(row)) === year)
    .sort((a, b) => lastHeardAtMs(a) - lastHeardAtMs(b))
    .map((row) => {
      const item = facts.summaryOf(row)
      const isFinished = statusOf(row) === 'finished'
      return {
        row,
        item,
        isFinished,
        heardSec: isFinished ? (item?.durationSec ?? row.durationSec) : row.positionSec,
      }
    })
  const topBy = (namesOf: (item: ItemSummary) => string[]) =>
    mostHeard(books.map(({ item, heardSec }) => ({ names: item ? namesOf(item) : [], heardSec })))

  return {
    year,
    listenedSec: days.reduce((sum, [, sec]) => sum + sec, 0),
    daysListened: days.length,
    finished: books
      .filter(({ isFinished }) => isFinished)
      .map(({ row, item, heardSec }) => ({
        itemId: row.itemId,
        title: item?.title ?? '',
        durationSec: heardSec,
      })),
    top: {
      authors: topBy(({ authors }) => authors),
      narrators: topBy(({ narrators }) => narrators),
      genres: topBy(({ genres }) => genres.filter((genre) => !NO_GENRE.test(fold(genre)))),
    },
  }
}
