import { handset } from '../handset'

const NEVER_MS = 2 ** 30

/** React Native's WebSocket, with the stand-in's socket.io server at its other end. */
export class WebSocketDouble {
  onopen = null
  onclose = null
  onerror = null
  onmessage = null
  stopListening = () => {}

  constructor(url: string, _protocols, { headers = {} } = {}) {
    Object.assign(this, { url, headers })
    this.address = url.replace(/^ws/, 'http')
    handset.process.sockets.add(this)
    void this.connect()
  }

  async connect() {
    const server = handset.link === 'none' ? undefined : handset.server.at(this.address)
    // The stand-in has no socket route in-process, so a 404 shows that the request got through.
    const reply = await server?.fetch(this.address, { headers: this.headers }).catch(() => undefined)
    if (reply?.status !== 404) return this.drop()
    this.server = server
    this.onopen?.()
    this.deliver(`0${JSON.stringify({ sid: 'a', upgrades: [], pingInterval: NEVER_MS, pingTimeout: 0 })}`)
  }

  deliver(data: string) {
    queueMicrotask(() => this.onmessage?.({ data }))
  }

  send(packet: string) {
    if (packet === '40') this.deliver('40{"sid":"b"}')
    const [name, token] = packet.startsWith('42') ? JSON.parse(packet.slice(2)) : []
    if (name === 'auth') void this.authenticate(token)
  }

  async authenticate(token: string) {
    const emit = (name, payload) => this.deliver(`42${JSON.stringify([name, payload])}`)
    const headers = { ...this.headers, authorization: `Bearer ${token}` }
    const reply = await this.server
      .fetch(new URL('../api/me', this.address), { headers })
      .catch(() => undefined)
    if (!reply?.ok) return emit('auth_failed', { message: 'Invalid token' })
    const { id, username } = await reply.json()
    this.stopListening()
    this.stopListening = this.server.control.onEvent(({ name, payload, userId = id }) => {
      if (userId === id) emit(name, payload)
    })
    emit('init', { userId: id, username })
  }

  drop() {
    const { onclose } = this
    this.forget()
    onclose?.({ code: 1006 })
  }

  close() {
    this.drop()
  }

  forget() {
    this.stopListening()
    handset.process.sockets.delete(this)
    this.onopen = this.onclose = this.onmessage = null
  }
}
