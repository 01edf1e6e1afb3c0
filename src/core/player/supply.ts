import { trackPath } from '../api/paths'
import { checkServer, playlistPath } from '../api/streams'
import type { Foundation } from '../foundation'
import type { Playable } from '../model/item'
import type { MediaSource } from '../ports'
import { HLS_MIME_TYPE, type AudioSource } from '../ports/audio'
import { deliveriesFor, type Delivery } from './delivery'
import { PlaybackError } from './failures'
import { createServerStream } from './server-stream'
import type { PlaybackServices } from './services'

export type Supply = ReturnType<typeof createSupply>

/** Where one item's sound comes from: its download, the server's files, or the server's transcode. */
export function createSupply(base: Foundation, services: PlaybackServices, playable: () => Playable) {
  const { accounts, downloads, libraries } = services
  const { ref } = playable()
  const connection = accounts.connection(ref.accountId)
  const stream = createServerStream(connection, ref, accounts.deviceInfo, base.log)
  const abandoned = new Set<Delivery>()

  function delivery(): Delivery | null {
    const ways = deliveriesFor(playable(), downloads.local(ref) !== null, base.ports)
    return ways.find((way) => !abandoned.has(way)) ?? null
  }

  function withTracks({ tracks }: Playable, media: MediaSource[]): AudioSource[] {
    return tracks.flatMap(({ mimeType, durationSec }, index) => {
      const source = media[index]
      return source ? [{ ...source, mimeType, durationSec }] : []
    })
  }

  /** With the present address and token. Null while there is no transcode, or no way left. */
  function sources(): AudioSource[] | null {
    const way = delivery()
    const local = downloads.local(ref)
    if (way === 'local' && local) return withTracks(local.playable, local.sources)
    if (way === 'direct') {
      const media = playable().tracks.map((track) => connection.media(trackPath(ref.itemId, track)))
      return withTracks(playable(), media)
    }
    const transcode = way && stream.transcode()
    if (!transcode) return null
    const { durationSec } = playable()
    return [{ ...connection.media(playlistPath(transcode)), mimeType: HLS_MIME_TYPE, durationSec }]
  }

  return {
    connection,
    delivery,
    sources,
    leadSecFrom: (positionSec: number) => (delivery() === 'transcode' ? stream.leadSecFrom(positionSec) : 0),
    /** Resolves once `sources` can be played. */
    async ready(): Promise<void> {
      const way = delivery()
      if (way === 'local') return
      const offline = base.ports.device.connection.get() === 'none'
      if (way === null || (offline && downloads.local(ref))) throw new PlaybackError('unplayable')
      await (way === 'transcode' ? stream.open('transcode') : connection.ready())
    },
    /** Rejects during an outage. Resolves with whether the server had dropped the stream. */
    async check(): Promise<boolean> {
      const way = delivery()
      if (way === 'local') await downloads.verify(ref)
      if (way === 'direct') await checkServer(connection)
      return way === 'transcode' && !(await stream.checkTranscode())
    },
    /** A replaced file has a new address. */
    async refreshTracks(): Promise<void> {
      if (delivery() === 'direct') await libraries.details.refresh(ref)
    },
    /** Tells the server who is listening, once there is sound. For an episode, that reply is far too large. */
    announce() {
      const way = delivery()
      if (way === 'local') void stream.close()
      if (way !== 'direct' || ref.episodeId !== null) return
      stream.open('direct').catch((error: unknown) => base.log.note('player', 'no session opened', error))
    },
    abandon(way: Delivery) {
      abandoned.add(way)
      base.log.note('player', `gave up ${way} playback`)
    },
    forgive: () => abandoned.clear(),
    release: stream.close,
  }
}
