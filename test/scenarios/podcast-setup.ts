import type { Feed } from '../../demo-server/library/directory'
import { ACCOUNTS } from '../../demo-server/options'
import { createWorld } from '../fakes/world'

export const DAY_MS = 86_400_000
export const feedUrlOf = (slug: string) => `https://feeds.example.test/${slug}.xml`

/** A feed whose episodes came a day apart, unless `more` says otherwise. */
export const feedOf = (slug: string, count = 2, more = (_number: number) => ({})): Feed => ({
  url: feedUrlOf(slug),
  title: slug,
  author: 'Anon',
  description: '',
  genres: [],
  episodes: Array.from({ length: count }, (_, index) => ({
    title: `Part ${index + 1}`,
    guid: `${slug}-${index + 1}`,
    url: `https://feeds.example.test/${slug}/${index + 1}.mp3`,
    durationSec: 20,
    publishedAtMs: (index + 1) * DAY_MS,
    ...more(index + 1),
  })),
})

/** An admin in front of a server that can read these feeds. */
export async function createCurator(server, deviceOptions = {}) {
  const world = createWorld({ library: { books: 1 }, episodeFetchMs: 2000, ...server })
  const device = await world.device({ account: ACCOUNTS.admin, ...deviceOptions })
  await world.wait(1)
  const { podcasts, libraries } = device.core
  const library = libraries.list.get().find(({ mediaType }) => mediaType === 'podcast')
  const folder = { libraryId: library.id, folder: library.folders[0] }

  async function add(slug: string, renamed = {}) {
    const { value: feed } = await world.until(
      podcasts.readFeed({ feedUrl: feedUrlOf(slug), directoryId: null }),
    )
    const added = await world.until(
      podcasts.add({ ...feed, ...renamed }, null, { ...folder, folderName: feed.title }),
    )
    if (added.problem) return added
    const fetching = podcasts.fetchesOf(device.ref(added.value), library.id)
    return {
      ...added,
      feed,
      fetching,
      states: () => fetching.fetches.get().map(({ state }) => state),
      stored: () => world.control.item(added.value).media.episodes.map(({ title }) => title),
    }
  }

  const requestsTo = (path) => world.control.requests.filter((request) => request.path.endsWith(path))
  return { world, device, podcasts, folder, add, requestsTo }
}
