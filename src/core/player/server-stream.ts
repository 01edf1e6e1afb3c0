import type { Connection } from '../api/connection'
import { hasStatus } from '../api/errors'
import { closeStream, openStream, playlistPath, transcodeRun, type Stream } from '../api/streams'
import type { Log } from '../log/log'
import type { PlayableRef } from '../model/refs'
import { createTurns } from '../model/turns'

/** The server's open session for one item. Its steps take turns, since opening one closes the one before. */
export function createServerStream(connection: Connection, ref: PlayableRef, deviceInfo: object, log: Log) {
  let open: { method: 'direct' | 'transcode'; stream: Stream; leadSec?: number } | null = null
  const inTurn = createTurns()

  const transcode = () => (open?.method === 'transcode' ? open.stream : null)

  return {
    transcode,
    /** How far the transcode's sound runs ahead of its own time, given that it is played from here. */
    leadSecFrom(positionSec: number): number {
      if (open?.method !== 'transcode') return 0
      const run = transcodeRun(open.stream)
      open.leadSec ??= positionSec > run.reachSec ? 0 : run.leadSec
      if (positionSec < run.fromSec) open.leadSec = 0
      return open.leadSec
    },
    open: (method: 'direct' | 'transcode') =>
      inTurn(async () => {
        if (open?.method === method) return
        open = { method, stream: await openStream(connection, ref, deviceInfo, method) }
      }),
    /** A restart of the server forgets every stream. Resolves with whether the transcode is still there. */
    async checkTranscode(): Promise<boolean> {
      const stream = transcode()
      if (!stream) return false
      try {
        await connection.request({ path: playlistPath(stream) })
        return true
      } catch (error) {
        if (!hasStatus(error, 404)) throw error
        if (transcode() === stream) open = null
        return false
      }
    },
    close: () =>
      inTurn(async () => {
        const closing = open
        open = null
        if (closing) await closeStream(connection, closing.stream)
      }).catch((error: unknown) => log.note('player', 'could not close the stream', error)),
  }
}
