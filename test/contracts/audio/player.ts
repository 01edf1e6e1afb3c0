import type { FileSpec } from '../../../demo-server/library/specs'
import type { StandIn } from '../../../demo-server/stand-in'
import type { Audio, AudioEvent, MediaSource } from '../../../src/core/ports'
import { HLS_MIME_TYPE } from '../../../src/core/ports/audio'

/** One implementation of the port, wherever it runs. */
export interface Subject {
  server: Pick<StandIn, 'control' | 'fetch'>
  media(path: string): MediaSource | Promise<MediaSource>
  send(method: keyof Audio, ...args: unknown[]): unknown
  /** Lets a moment pass, and gives the events since the last call. */
  step(): Promise<AudioEvent[]>
  /** Makes the engine start at zero wherever it is sent. */
  breakSeeking(): unknown
}

const MAX_STEPS = 600
const BOOK_ID = 'under-test'

export type Player = ReturnType<typeof createPlayer>

export function createPlayer({ server, media, send, step, breakSeeking }: Subject) {
  const { control } = server
  const events: AudioEvent[] = []
  const tracks = () => control.item(BOOK_ID).media.tracks
  let seenCount = 0

  return {
    control,
    events,
    send,
    breakSeeking,
    trackPath: (index: number): string => tracks()[index].contentUrl,
    /** The next event that matches. */
    async until(matches: (event) => boolean) {
      for (let steps = 0; steps < MAX_STEPS; steps++) {
        while (seenCount < events.length) if (matches(events[seenCount++])) return events[seenCount - 1]
        events.push(...(await step()))
      }
      throw new Error(`No event matched ${matches}. The last were ${JSON.stringify(events.slice(-4))}`)
    },
    sources(files: (number | FileSpec)[]) {
      control.addBook({ id: BOOK_ID, title: 'Under Test', files })
      return Promise.all(
        tracks().map(async ({ contentUrl, mimeType, duration }) => ({
          ...(await media(contentUrl)),
          mimeType,
          durationSec: duration,
        })),
      )
    },
    async transcode(files: (number | FileSpec)[], { savedSec }: { savedSec: number }) {
      control.addBook({ id: BOOK_ID, title: 'Under Test', files })
      control.setProgress(BOOK_ID, { currentTime: savedSec, isFinished: false })
      const reply = await server.fetch(`http://books.test/api/items/${BOOK_ID}/play`, {
        method: 'POST',
        headers: { authorization: `Bearer ${control.accessToken()}`, 'content-type': 'application/json' },
        body: JSON.stringify({ forceTranscode: true }),
      })
      const [{ contentUrl, duration }] = (await reply.json()).audioTracks
      const fileStartsSec = tracks().map(({ startOffset }) => startOffset)
      return { ...(await media(contentUrl)), mimeType: HLS_MIME_TYPE, durationSec: duration, fileStartsSec }
    },
  }
}
