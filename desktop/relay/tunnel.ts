import type { ClientRequest, IncomingMessage } from 'node:http'
import { type Duplex, pipeline } from 'node:stream'
import { refuseUpgrade } from '../http/listener'

/** Only the handshake goes to the server: not the browser's cookies, nor the app's origin. */
export function handshakeOf({ headers }: IncomingMessage): Record<string, string> {
  return {
    connection: 'Upgrade',
    upgrade: 'websocket',
    'sec-websocket-key': headers['sec-websocket-key'] ?? '',
    'sec-websocket-version': '13',
  }
}

/** Joins a window's WebSocket to the one that `outgoing` asks for. */
export function tunnel(outgoing: ClientRequest, window: Duplex): void {
  const refuse = () => refuseUpgrade(window, '502 Bad Gateway')
  window.once('close', () => outgoing.destroy())
  outgoing.on('error', refuse).on('response', refuse)
  outgoing.on('upgrade', ({ headers }, server, head) => {
    const accept = `Sec-WebSocket-Accept: ${headers['sec-websocket-accept']}`
    window.write(
      `HTTP/1.1 101 Switching Protocols\r\nConnection: Upgrade\r\nUpgrade: websocket\r\n${accept}\r\n\r\n`,
    )
    window.write(head)
    const closeBoth = () => [server, window].forEach((socket) => socket.destroy())
    pipeline(server, window, closeBoth)
    pipeline(window, server, closeBoth)
  })
  outgoing.end()
}
