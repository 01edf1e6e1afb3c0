import { randomUUID } from 'node:crypto'
import { once } from 'node:events'
import * as v from 'valibot'
import type { WebSocket } from 'ws'
import { describeError } from '../errors'
import type { HostEvent, HostMessage, Welcome } from '../protocol'
import { createSerialQueue } from '../serial-queue'

export type Windows = ReturnType<typeof createWindows>

interface Dependencies {
  welcome(): Promise<Omit<Welcome, 'turn'>>
  answer(name: string, input: unknown): Promise<unknown>
  onOpened(): void
  /** `wasClosed` is false for a crash, or a socket dropped while the computer slept. */
  onGone(wasClosed: boolean): void
}

interface Turn {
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
  const enqueue = createSerialQueue()
  let turn: Turn | null = null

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

  function seat(seated: Turn, socket: WebSocket) {
    seated.socket = socket
    socket.on('message', (data) => {
      if (turn?.socket === socket) void answerCall(socket, String(data))
    })
    socket.on('close', (code) => {
      if (turn?.socket !== socket) return
      turn.socket = null
      onGone(code !== ABNORMAL_CLOSURE)
    })
    onOpened()
  }

  async function dismiss() {
    const socket = turn?.socket
    if (socket) {
      send(socket, { type: 'replaced' })
      await once(socket, 'close', { signal: AbortSignal.timeout(HANDOVER_MS) }).catch(() =>
        socket.terminate(),
      )
    }
    turn = null
  }

  async function begin(socket: WebSocket) {
    await dismiss()
    const greeting = await welcome()
    if (socket.readyState !== socket.OPEN) return
    turn = { id: `${runId}.${randomUUID()}`, socket, missed: [] }
    seat(turn, socket)
    send(socket, { type: 'welcome', welcome: { ...greeting, turn: turn.id } })
  }

  function resume(socket: WebSocket, turnId: string) {
    if (turn?.id !== turnId) {
      send(socket, { type: turn || turnId.startsWith(runId) ? 'replaced' : 'outdated' })
      return socket.close()
    }
    const dropped = turn.socket
    seat(turn, socket)
    dropped?.terminate()
    for (const message of turn.missed.splice(0)) send(socket, message)
  }

  return {
    accept(socket: WebSocket, turnId: string | null) {
      socket.on('error', () => socket.terminate())
      if (turnId) resume(socket, turnId)
      else enqueue(() => begin(socket)).catch(() => socket.terminate())
    },
    tell(event: HostEvent) {
      const isPassing = event.type === 'transfer' && event.event.type === 'progressed'
      if (turn?.socket) send(turn.socket, event)
      else if (!isPassing) turn?.missed.push(event)
    },
  }
}
