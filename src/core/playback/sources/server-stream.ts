import type { Connection } from '../../api/connection'
import { hasStatus } from '../../api/errors'
import { closeStream, openStream, playlistPath, type Stream } from '../../api/streams'
import type { Log } from '../../log/log'
import type { PlayableRef } from '../../model/refs'
import { createTurns } from '../../async/one-at-a-time'

/** The server's open session for one item. Its steps take turns, since opening one closes the one before. */
export function createServerStream(connection: Connection, ref: PlayableRef, deviceInfo: object, log: Log) {
  let open: { method: 'direct' | 'transcode'; stream: Stream } | null = null
  const inTurn = createTurns()

  return {
    open: (method: 'direct' | 'transcode') =>
      inTurn(async () => {
        if (open?.method !== method)
          open = { method, stream: await openStream(connection, ref, deviceInfo, method) }
        return open.stream
      }),
    /** A restart of the server forgets every stream, and the next `open` then makes another. */
    async checkTranscode(): Promise<void> {
      const checked = open
      if (checked?.method !== 'transcode') return
      try {
        await connection.request({ path: playlistPath(checked.stream) })
      } catch (error) {
        if (!hasStatus(error, 404)) throw error
        if (open === checked) open = null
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
