import { expect } from 'vitest'
import { keyOf } from '@/core/model/refs'
import { createWorld } from '../fakes/world'

const minutes = (count: number) => Array.from({ length: count }, () => 60)

export const library = {
  books: [
    {
      id: 'tide',
      title: 'Tide',
      authors: ['Ada Marsh'],
      description: 'Salt.',
      files: minutes(3),
      chapters: 3,
    },
    { id: 'moor', title: 'Moor', files: minutes(10), chapters: 0 },
    { id: 'fen', title: 'Fen', files: minutes(2) },
  ],
  shows: [
    {
      id: 'show',
      title: 'Show',
      episodes: ['e1', 'e2', 'e3'].map((id) => ({ id, title: id, durationSec: 60 })),
    },
  ],
}

export async function setUp(serverOptions = {}, deviceOptions = {}) {
  const world = createWorld({ library, ...serverOptions })
  const { control } = world
  const device = await world.device(deviceOptions)
  device.core.settings.change({ smartRewind: false })
  const row = (id: string, episodeId?: string) =>
    device.core.downloads.rows.get(keyOf(device.ref(id, episodeId)))

  return {
    world,
    control,
    device,
    row,
    activity: (id: string) => device.core.downloads.activity(device.ref(id)).get(),
    progress: (id: string) => device.core.progress.rows.get(keyOf(device.ref(id))),
    fileRequests: () => control.requests.filter(({ path }) => path.endsWith('/download')),

    async download(...ids: string[]) {
      device.core.downloads.add(ids.map((id) => device.ref(id)))
      await world.wait(1)
    },

    /** Makes each one-minute file take this long. */
    pace(secondsPerFile: number) {
      device.files.volume.bytesPerSec = control.fileBytes('tide').length / secondsPerFile
    },

    expectSameAsServer(id: string) {
      expect(row(id).state).toBe('complete')
      const { sources } = device.core.downloads.local(device.ref(id))
      const matches = sources.map((source, index) =>
        device.files.read(source).equals(control.fileBytes(id, index)),
      )
      expect(matches).toEqual(control.item(id).media.tracks.map(() => true))
    },
  }
}

/** A link behind which files change on the server's disk, while its records stay as the last scan left them. */
export function unscannedDisk() {
  let change: ((bytes: Buffer) => Buffer | null) | null = null

  async function link(request: Request, send) {
    if (!change || !request.url.endsWith('/download')) return send(request)
    const [, from, to] = request.headers.get('range')?.match(/(\d+)-(\d*)/) ?? []
    const headers = [...request.headers].filter(([name]) => name !== 'range')
    const original = await send(new Request(request.url, { headers }))
    if (!original.ok) return original
    const bytes = change(Buffer.from(await original.arrayBuffer()))
    if (!bytes) return new Response('Not found', { status: 404 })
    if (!from) return new Response(bytes, { headers: { 'content-length': String(bytes.length) } })
    const end = Math.min(to ? Number(to) + 1 : Infinity, bytes.length)
    const range = { 'content-range': `bytes ${from}-${end - 1}/${bytes.length}` }
    return new Response(bytes.subarray(Number(from), end), { status: 206, headers: range })
  }

  return { link, changeFiles: (next: typeof change) => void (change = next) }
}

export const withLongerTags = (bytes: Buffer) => Buffer.concat([Buffer.alloc(3000), bytes])
