import type { Foundation } from '../foundation'
import { createEmitter, type Unsubscribe } from '../async/emitter'
import type { Socket } from '../ports'
import { createBackoff } from '../time/backoff'

interface SocketSource {
  routeId: string
  hasSocket(): boolean
  /** Resolves once the route may be used, since the handshake carries its secrets. */
  prepare(): Promise<void>
  /** A token with life in it. */
  token(wasRefused: boolean): Promise<string>
  /** A socket that worked has broken, which is often the first sign of an outage. */
  onBroken(): void
}

interface LiveEvents {
  /** Keeps a socket open to this address, or none for null. */
  follow(address: string | null): void
  on(event: string, listener: (payload: unknown) => void): Unsubscribe
}

const FIRST_RETRY_MS = 1_000
const LONGEST_RETRY_MS = 60_000
const POLL_MS = 5 * 60_000

export function createLiveEvents({ ports, scheduler, log }: Foundation, source: SocketSource): LiveEvents {
  const events = createEmitter<{ event: string; payload: unknown }>()
  let address: string | null = null
  let socket: Socket | null = null
  let cancelRetry = () => {}
  let cancelPoll: (() => void) | null = null
  const backoff = createBackoff(FIRST_RETRY_MS, LONGEST_RETRY_MS)
  let refusals = 0
  let closings = 0

  function close() {
    closings += 1
    cancelRetry()
    socket?.close()
    socket = null
  }

  /** Without a socket, listeners are told now and then to catch up. */
  function poll() {
    cancelPoll = scheduler.after(POLL_MS, () => {
      poll()
      events.emit({ event: 'connected', payload: null })
    })
  }

  function stopPolling() {
    cancelPoll?.()
    cancelPoll = null
  }

  function retry(reason: string) {
    close()
    if (!cancelPoll) poll()
    log.note('live', 'no socket', reason)
    cancelRetry = scheduler.after(backoff.nextMs(), open)
  }

  function open() {
    const closingsBefore = closings
    source.prepare().then(
      () => closings === closingsBefore && connect(),
      (error) => closings === closingsBefore && retry(String(error)),
    )
  }

  function connect() {
    let wasAccepted = false
    const attempt = ports.network.openSocket(source.routeId, {
      opened() {
        // Refreshes are rate-limited, so only the first refusal earns one.
        source.token(refusals === 1).then(
          (token) => socket === attempt && attempt.send('auth', token),
          (error) => socket === attempt && retry(String(error)),
        )
      },
      received(event, payload) {
        if (event === 'init') {
          wasAccepted = true
          backoff.reset()
          refusals = 0
          stopPolling()
          events.emit({ event: 'connected', payload: null })
        } else if (event === 'auth_failed') {
          refusals += 1
          retry('the token was refused')
        } else events.emit({ event, payload })
      },
      closed(reason) {
        retry(reason)
        if (wasAccepted) source.onBroken()
      },
    })
    socket = attempt
  }

  return {
    follow(next) {
      if (next === address) return
      address = next
      backoff.reset()
      close()
      stopPolling()
      if (next === null) return
      if (source.hasSocket()) open()
      else poll()
    },
    on: (name, listener) => events.listen(({ event, payload }) => event === name && listener(payload)),
  }
}
