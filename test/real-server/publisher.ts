import { once } from 'node:events'
import { readFileSync } from 'node:fs'
import { createServer } from 'node:http'
import type { AddressInfo } from 'node:net'
import { join } from 'node:path'

const AUDIO = readFileSync(join(__dirname, '../../demo-server/demo/assets/audio/title-fox.mp3'))

/** A podcast directory, feeds and their audio, on loopback. Audio under `/held/` never arrives until released. */
export async function startPublisher() {
  const feeds = new Map<string, string>()
  const publisher = {
    origin: '',
    searches: [],
    holdsAudio: true,
    publish,
    close: () => server.close().closeAllConnections(),
  }

  const server = createServer((request, reply) => {
    const { pathname, searchParams } = new URL(request.url, publisher.origin)
    const [, first, second] = pathname.split('/')
    if (first === 'search') {
      publisher.searches.push(Object.fromEntries(searchParams))
      const show = {
        collectionId: 42,
        collectionName: 'Found',
        artistName: 'Anon',
        genres: ['History', 'Podcasts'],
      }
      const results = [
        { ...show, feedUrl: `${publisher.origin}/found` },
        { ...show, collectionId: 43, collectionName: 'Closed' },
      ]
      return reply.setHeader('content-type', 'application/json').end(JSON.stringify({ results }))
    }
    if (first === 'moved') return reply.writeHead(301, { location: `/${second}` }).end()
    if (first === 'held' && publisher.holdsAudio) return
    if (pathname.endsWith('.mp3')) return reply.setHeader('content-type', 'audio/mpeg').end(AUDIO)
    reply.writeHead(feeds.has(first) ? 200 : 404).end(feeds.get(first))
  })

  /** Gives the feed's address. `tagsOf` gives each episode's tags beside its audio. */
  function publish(
    slug: string,
    count: number,
    tagsOf: (number: number) => string,
    { channel = '', folder = slug } = {},
  ) {
    const items = Array.from({ length: count }, (_, index) => {
      const url = `${publisher.origin}/${folder}/${index + 1}.mp3`
      return `<item>${tagsOf(index + 1)}<enclosure url="${url}" type="audio/mpeg"/></item>`
    })
    const namespace = 'xmlns:itunes="http://www.itunes.com/dtds/podcast-1.0.dtd"'
    feeds.set(
      slug,
      `<rss ${namespace}><channel><title>${slug}</title>${channel}${items.join('')}</channel></rss>`,
    )
    return `${publisher.origin}/${slug}`
  }

  await once(server.listen(0, '127.0.0.1'), 'listening')
  publisher.origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`
  return publisher
}
