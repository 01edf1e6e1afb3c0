import { io } from 'socket.io-client'
import type { Socket, SocketListener } from '@/core/ports'

interface SocketTarget {
  /** An origin. socket.io would take a path here for a namespace. */
  url: string
  path: string
  headers?: Record<string, string>
}

/** WebSocket only: long polling would follow redirects and share the system's cookies. */
export function openSocket(target: SocketTarget, listener: SocketListener): Socket {
  const socket = io(target.url, {
    path: target.path,
    extraHeaders: target.headers,
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
  })
  socket.on('connect', () => listener.opened())
  socket.on('connect_error', (error) => listener.closed(error.message))
  socket.on('disconnect', (reason) => listener.closed(reason))
  socket.onAny((event: string, payload: unknown) => listener.received(event, payload))
  return {
    send: (event, payload) => void socket.emit(event, payload),
    close: () => void socket.off().offAny().disconnect(),
  }
}
