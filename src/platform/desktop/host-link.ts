import { createEmitter, type Emitter } from '@/core/async/emitter'
import type {
  CallInput,
  CallName,
  CallResult,
  HostEvent,
  HostMessage,
  Welcome,
} from '../../../desktop/protocol'
import { yieldToOtherWindow } from './early-connection'

export type LinkEvent = HostEvent | { type: 'replaced' | 'outdated' | 'lost' | 'restored' }

export interface HostLink {
  welcome: Welcome
  /** The start of every path that the host guards. */
  root: string
  call<Name extends CallName>(name: Name, input: CallInput<Name>): Promise<CallResult<Name>>
  listen: Emitter<LinkEvent>['listen']
  hasOpenCalls(): boolean
  close(): void
}

interface OpenCall {
  text: string
  resolve(result: unknown): void
  reject(error: Error): void
}

const RETRY_MS = 500

/** The window's socket to the host, which no other traffic can hold up. Null when the host refuses it. */
export function connectToHost(root: string, first: WebSocket, heard: string[]): Promise<HostLink | null> {
  const events = createEmitter<LinkEvent>()
  const openCalls = new Map<number, OpenCall>()
  let socket = first
  let sessionId: string | null = null
  let lastId = 0
  let isClosed = false

  function call<Name extends CallName>(name: Name, input: CallInput<Name>) {
    return new Promise<CallResult<Name>>((resolve, reject) => {
      const id = ++lastId
      const text = JSON.stringify({ id, name, input })
      openCalls.set(id, { text, resolve, reject })
      if (socket.readyState === WebSocket.OPEN) socket.send(text)
    })
  }

  function close() {
    isClosed = true
    socket.close(1000)
  }

  return new Promise((resolve) => {
    function receive(message: HostMessage) {
      if (message.type === 'welcome') {
        const { welcome } = message
        sessionId = welcome.sessionId
        resolve({ welcome, root, call, close, listen: events.listen, hasOpenCalls: () => openCalls.size > 0 })
      } else if (message.type === 'answered' || message.type === 'refused') {
        const openCall = openCalls.get(message.id)
        openCalls.delete(message.id)
        if (message.type === 'answered') openCall?.resolve(message.result)
        else openCall?.reject(new Error(message.message))
      } else {
        events.emit(message)
      }
    }

    function adopt(next: WebSocket) {
      socket = next
      let hasOpened = socket.readyState === WebSocket.OPEN
      socket.onmessage = ({ data }) => receive(JSON.parse(data))
      socket.onopen = () => {
        hasOpened = true
        for (const { text } of openCalls.values()) socket.send(text)
        events.emit({ type: 'restored' })
      }
      socket.onclose = () => {
        if (sessionId === null) return resolve(null)
        if (isClosed) return
        // Browsers drop sockets when the computer sleeps, so only a failed retry means that the host is gone.
        if (!hasOpened) events.emit({ type: 'lost' })
        const reopen = () => adopt(new WebSocket(`ws://${location.host}${root}/window?session=${sessionId}`))
        setTimeout(reopen, hasOpened ? 0 : RETRY_MS)
      }
    }

    if (first.readyState === WebSocket.CLOSED) {
      // Welcomed and then dropped: another window took over while this one was loading.
      if (heard.length === 0) resolve(null)
      else yieldToOtherWindow()
      return
    }
    adopt(first)
    for (const text of heard.splice(0)) receive(JSON.parse(text))
  })
}
