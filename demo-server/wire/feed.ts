import type { DirectoryEntry, Feed, FeedEpisode } from '../library/directory'
import { plainText } from './metadata'

export const directoryJson = (entry: DirectoryEntry, feed: Feed | undefined) => ({
  cover: null,
  ...entry,
  artistId: entry.id + 1_000_000,
  description: '',
  descriptionPlain: '',
  releaseDate: '2026-03-02T08:00:00Z',
  trackCount: feed?.episodes.length ?? 0,
  pageUrl: `https://directory.example.test/${entry.id}`,
  explicit: false,
})

const feedEpisodeJson = ({
  title,
  guid,
  url,
  description = '',
  durationSec,
  publishedAtMs,
  season = '',
  episode = '',
}: FeedEpisode) => ({
  title,
  subtitle: '',
  description,
  descriptionPlain: plainText(description),
  pubDate: publishedAtMs === null ? '' : new Date(publishedAtMs).toUTCString(),
  episodeType: '',
  season,
  episode,
  author: '',
  duration: String(durationSec ?? ''),
  durationSeconds: durationSec,
  explicit: '',
  publishedAt: publishedAtMs,
  enclosure: { url, length: String((durationSec ?? 0) * 2000), type: 'audio/mpeg' },
  guid,
  chaptersUrl: null,
  chaptersType: null,
  chapters: [],
})

export const feedJson = (feed: Feed) => ({
  metadata: {
    image: feed.imageUrl ?? null,
    categories: feed.genres,
    feedUrl: feed.url,
    description: feed.description,
    descriptionPlain: plainText(feed.description),
    type: feed.type ?? null,
    title: feed.title,
    language: 'en',
    explicit: null,
    author: feed.author,
    pubDate: null,
    link: null,
  },
  episodes: feed.episodes.map(feedEpisodeJson),
})
