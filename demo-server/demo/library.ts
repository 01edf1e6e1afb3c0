import { statSync } from 'node:fs'
import { join } from 'node:path'
import { type Feed, FEEDS } from '../library/directory'
import type { BookSpec, Clip, LibrarySpec } from '../library/specs'
import { BOOKS, COLLECTIONS, type DemoBook, type Voice } from './books'
import { CLIP_KBPS, clipName, coverName } from './clips'
import { AUTHORS, SERIES } from './authors-and-series'
import { type DemoShow, SHOWS } from './shows'

export const DAY_MS = 86_400_000

const secondsOf = (clips: Clip[]) =>
  clips.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0) / (CLIP_KBPS * 125)
const fileOf = (clips: Clip[]) => ({ clips, kbps: CLIP_KBPS, durationSec: secondsOf(clips) })
const clock = (sec: number) => `${Math.floor(sec / 60)}:${String(Math.floor(sec % 60)).padStart(2, '0')}`

const chaptersOf = (titles: string[], parts: Clip[][]) =>
  titles.map((title, index) => ({ title, startSec: secondsOf(parts.slice(0, index).flat()) }))

/** A few minutes of speech make books of a realistic length: after its opening, a chapter reads every passage in turn. */
export function demoLibrary(assetsDir: string, nowMs: number): { library: LibrarySpec; feeds: Feed[] } {
  const known = new Map<string, Clip>()
  function clip(name: string): Clip {
    const path = join(assetsDir, name)
    const found = known.get(name) ?? { path, sizeBytes: statSync(path).size }
    known.set(name, found)
    return found
  }

  function reading(opening: string[], voice: Voice, firstPassage: number, minutes: number): Clip[] {
    const start = firstPassage % BOOKS.length
    const passages = [...BOOKS.slice(start), ...BOOKS.slice(0, start)].map(({ slug }) =>
      clip(clipName.passage(voice, slug)),
    )
    const clips = opening.map(clip)
    for (;;) {
      for (const passage of passages) {
        if (secondsOf(clips) >= minutes * 60) return clips
        clips.push(passage)
      }
    }
  }

  function book(
    { slug, voice, chapters, chapterMinutes, inParts, ...details }: DemoBook,
    place: number,
  ): BookSpec {
    const parts = chapters.map((_, index) => {
      const opening = [...(index === 0 ? [clipName.title(slug)] : []), clipName.chapter(voice, index + 1)]
      return reading(
        opening,
        voice,
        place + index * 3,
        chapterMinutes * (0.7 + ((index * 5 + place) % 7) / 10),
      )
    })
    return {
      ...details,
      language: 'English',
      cover: join(assetsDir, coverName(slug)),
      files: (inParts ? parts : [parts.flat()]).map(fileOf),
      chapters: chaptersOf(chapters, parts),
      addedAtMs: nowMs - (2 + ((place * 5 + 7) % BOOKS.length) * 6) * DAY_MS,
    }
  }

  function show({ slug, voice, episodes, ...details }: DemoShow, place: number) {
    return {
      ...details,
      cover: join(assetsDir, coverName(slug)),
      feedUrl: `https://feeds.example.test/${slug}.xml`,
      addedAtMs: nowMs - (40 + place) * DAY_MS,
      episodes: episodes.map(({ title, about, parts: titles }, number) => {
        const parts = titles.map((_, index) =>
          index === 0
            ? reading([clipName.episode(slug, number)], voice, number, 1.5)
            : reading([], voice, number + index * 4, 6 + ((number + index * 3) % 5)),
        )
        const chapters = chaptersOf(titles, parts)
        const notes = chapters
          .map((chapter) => `<li>${clock(chapter.startSec)} ${chapter.title}</li>`)
          .join('')
        return {
          ...fileOf(parts.flat()),
          title,
          guid: `${slug}-${number}`,
          url: `https://feeds.example.test/${slug}/${number}.mp3`,
          description: `<p>${about}</p><p><b>In this episode</b></p><ul>${notes}</ul>`,
          chapters,
          publishedAtMs: nowMs - (1 + place * 3 + number * 7) * DAY_MS,
        }
      }),
    }
  }

  const shows = SHOWS.map(show)
  const spoken = FEEDS.map((feed) => ({
    ...feed,
    episodes: feed.episodes.map((episode, index) => ({
      ...episode,
      file: fileOf(reading([], 'low', index, (episode.durationSec ?? 60) / 60)),
    })),
  }))
  const own = shows.map(({ feedUrl, ...about }) => ({
    ...about,
    url: feedUrl,
  }))
  const authors = Object.fromEntries(
    AUTHORS.map(({ slug, name, description }) => [
      name,
      { description, photo: join(assetsDir, coverName(slug)) },
    ]),
  )
  return {
    library: { books: BOOKS.map(book), shows, collections: COLLECTIONS, authors, series: SERIES },
    feeds: [...spoken, ...own],
  }
}
