import type { FileSpec } from './specs'

export interface DirectoryEntry {
  id: number
  title: string
  artistName: string
  genres: string[]
  feedUrl?: string
  cover?: string | null
}

export interface FeedEpisode {
  title: string
  guid: string | null
  url: string
  description?: string
  durationSec: number | null
  publishedAtMs: number | null
  season?: string
  episode?: string
  /** The server's attempt to fetch it fails. */
  broken?: boolean
  /** What the server stores. Silence of the feed's duration by default. */
  file?: FileSpec
}

export interface Feed {
  url: string
  title: string
  author: string
  description: string
  imageUrl?: string
  type?: 'episodic' | 'serial'
  /** Addresses that redirect to it. The server's reply names only the one that was asked for. */
  formerUrls?: string[]
  genres: string[]
  episodes: FeedEpisode[]
}

const HOST = 'https://feeds.example.test'
const WEEK_MS = 7 * 86_400_000

function feed(slug: string, title: string, author: string, about: string, titles: string[]): Feed {
  return {
    url: `${HOST}/${slug}.xml`,
    title,
    author,
    description: `<p>${about}</p>`,
    genres: ['History'],
    episodes: titles.map((episode, index) => ({
      title: episode,
      guid: `${slug}-${index + 1}`,
      url: `${HOST}/${slug}/${index + 1}.mp3`,
      description: `<p>This week: <b>${episode}</b>.</p>`,
      durationSec: episode === 'An Undated Extra' ? null : 600 + index * 95,
      publishedAtMs: episode === 'An Undated Extra' ? null : Date.UTC(2026, 2, 2, 8) + index * WEEK_MS,
      broken: episode === 'The Lost Recipe',
    })),
  }
}

export const FEEDS: Feed[] = [
  feed('canals', 'A History of Canals', 'Towpath Audio', 'Locks, tunnels and the people who dug them.', [
    'The First Cut',
    'A Staircase of Water',
    'Legging It',
    'Ice Boats',
    'The Railway Comes',
    'Second Life',
  ]),
  feed('kitchen', 'Kitchen History', 'Copper Pan Studio', 'One dish a week, and how it reached the table.', [
    'Salt',
    'An Undated Extra',
    'The Lost Recipe',
    'Marmalade',
  ]),
  feed('maps', 'History / Maps: What’s Where?', 'Meridian Room', 'Old maps, and what they got wrong.', [
    'The Island That Was Not There',
    'Which Way Is Up',
  ]),
]

export const DIRECTORY: DirectoryEntry[] = [
  ...FEEDS.map(({ title, author, genres, url }, index) => ({
    id: 7_000_001 + index,
    title,
    artistName: author,
    genres,
    feedUrl: url,
  })),
  { id: 7_000_101, title: 'History After Dark', artistName: 'Members Only Media', genres: ['History'] },
  {
    id: 7_000_102,
    title: 'Vanished History',
    artistName: 'Lapsed Domain',
    genres: ['History'],
    feedUrl: `${HOST}/gone.xml`,
  },
]
