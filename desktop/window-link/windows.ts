import { randomUUID } from 'node:crypto'
import { once } from 'node:events'
import * as v from 'valibot'
import type { WebSocket } from 'ws'
import { describeError } from '../errors'
import type { HostEvent, HostMessage, Welcome } from '../protocol'
import { createTurns } from '../../src/core/async/one-at-a-time'

export type Windows = ReturnType<typeof createWindows>

interface Dependencies {
  welcome(): Promise<Omit<Welcome, 'sessionId'>>
  answer(name: string, input: unknown): Promise<unknown>
  onOpened(): void
  /** `wasClosed` is false for a crash, or a socket dropped while the computer slept. */
  onGone(wasClosed: boolean): void
}

interface WindowSession {
  id: string
  socket: WebSocket | null
  missed: HostMessage[]
}

const HANDOVER_MS = 2_000
const ABNORMAL_CLOSURE = 1006
const callSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ id: v.number(), name: v.string(), input: v.unknown() }),
)

const send = (socket: WebSocket, message: HostMessage) => socket.send(JSON.stringify(message))

/** One window has the app at a time. The newest takes over, after the one before it has saved and stopped. */
export function createWindows({ welcome, answer, onOpened, onGone }: Dependencies) {
  const runId = randomUUID()
  const enqueue = createTurns()
  let current: WindowSession | null = null

  async function answerCall(socket: WebSocket, text: string) {
    const call = v.safeParse(callSchema, text)
    if (!call.success) return socket.terminate()
    const { id, name, input } = call.output
    try {
      send(socket, { type: 'answered', id, result: await answer(name, input) })
    } catch (error) {
      send(socket, { type: 'refused', id, message: describeError(error) })
    }
  }

  function attach(session: WindowSession, socket: WebSocket) {
    session.socket = socket
    socket.on('message', (data) => {
      if (current?.socket === socket) void answerCall(socket, String(data))
    })
    socket.on('close', (code) => {
      if (current?.socket !== socket) return
      current.socket = null
      onGone(code !== ABNORMAL_CLOSURE)
    })
    onOpened()
  }

  async function dismiss() {
    const socket = current?.socket
    if (socket) {
      send(socket, { type: 'replaced' })
      await once(socket, 'close', { signal: AbortSignal.timeout(HANDOVER_MS) }).catch(() =>
        socket.terminate(),
      )
    }
    current = null
  }

  async function begin(socket: WebSocket) {
    await dismiss()
    const greeting = await welcome()
    if (socket.readyState !== socket.OPEN) return
    current = { id: `${runId}.${randomUUID()}`, socket, missed: [] }
    attach(current, socket)
    send(socket, { type: 'welcome', welcome: { ...greeting, sessionId: current.id } })
  }

  function resume(socket: WebSocket, sessionId: string) {
    if (current?.id !== sessionId) {
      send(socket, { type: current || sessionId.startsWith(runId) ? 'replaced' : 'outdated' })
      return socket.close()
    }
    const dropped = current.socket
    attach(current, socket)
    dropped?.terminate()
    for (const message of current.missed.splice(0)) send(socket, message)
  }

  return {
    accept(socket: WebSocket, sessionId: string | null) {
      socket.on('error', () => socket.terminate())
      if (sessionId) resume(socket, sessionId)
      else enqueue(() => begin(socket)).catch(() => socket.terminate())
    },
    tell(event: HostEvent) {
      const isPassing = event.type === 'transfer' && event.event.type === 'progressed'
      if (current?.socket) send(current.socket, event)
      else if (!isPassing) current?.missed.push(event)
    },
  }
}
