import { Server as Engine } from 'engine.io'
import { Server } from 'socket.io'
import type { State } from '../state/state'
import { readToken } from '../state/tokens'

const SIGNED_IN = 'signed-in'

/** socket.io with no HTTP server of its own, so that its requests pass the same faults as the rest. */
export function createLiveEvents(state: State) {
  const engine = new Engine({ cors: { origin: '*', methods: ['GET', 'POST'] } })
  const io = new Server({ serveClient: false }).bind(engine)

  io.on('connection', (socket) => {
    socket.on('ping', () => socket.emit('pong'))
    socket.on('auth', (token: unknown) => {
      const holder = typeof token === 'string' ? readToken(state, token) : undefined
      if (!holder || holder.type === 'api' || holder.type === 'refresh') {
        socket.emit('auth_failed', { message: 'Invalid token' })
        return
      }
      void socket.join([SIGNED_IN, holder.user.id])
      socket.emit('init', { userId: holder.user.id, username: holder.user.username })
    })
  })
  state.listeners.add(({ name, payload, userId }) => io.to(userId ?? SIGNED_IN).emit(name, payload))
  return engine
}
