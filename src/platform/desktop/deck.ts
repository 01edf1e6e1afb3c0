import type { AudioEvent, AudioSource } from '@/core/ports'
import { attachHls, needsHlsLibrary } from './hls'
import type { HostLink } from './host-link'

export type DeckFailure = Pick<Extract<AudioEvent, { type: 'failed' }>, 'reason' | 'detail'>

/** One file in one audio element. */
export interface Deck {
  source: AudioSource
  element: HTMLAudioElement
  failure: DeckFailure | null
  offsetSec(): number
  seek(offsetSec: number): void
  /** Until now it has fetched only enough to start. */
  engage(): void
  release(): void
}

interface Listeners {
  onOpened(deck: Deck): void
  onChange(deck: Deck): void
  onFailure(deck: Deck): void
}

const CHANGES = ['playing', 'waiting', 'pause', 'seeked', 'ended', 'timeupdate']

async function explain(link: HostLink, uri: string, error: MediaError): Promise<DeckFailure> {
  const detail = error.message || `Media error ${error.code}`
  if (uri.startsWith(`${location.origin}/`)) {
    const isThere = await fetch(uri, { headers: { range: 'bytes=0-0' } }).then(
      ({ ok }) => ok,
      () => false,
    )
    return isThere ? { reason: 'decode', detail } : { reason: 'unknown', detail: 'The file is not on disk' }
  }
  const trouble = await link.call('takeMediaFailure', { uri })
  if (trouble !== null || error.code === error.MEDIA_ERR_NETWORK)
    return { reason: 'network', detail: trouble ?? detail }
  return { reason: 'decode', detail }
}

export function openDeck(link: HostLink, source: AudioSource, startSec: number, listeners: Listeners): Deck {
  const element = document.createElement('audio')
  const released = new AbortController()
  const { signal } = released
  /** Where to be once the file has opened. */
  let wantedSec: number | null = startSec

  const deck: Deck = {
    source,
    element,
    failure: null,
    offsetSec: () => wantedSec ?? element.currentTime,
    seek(offsetSec) {
      if (wantedSec === null) element.currentTime = offsetSec
      else wantedSec = offsetSec
    },
    engage() {
      element.preload = 'auto'
      if (!element.isConnected) document.body.append(element)
    },
    release() {
      released.abort()
      element.pause()
      element.removeAttribute('src')
      element.load()
      element.remove()
    },
  }

  function fail(failure: DeckFailure) {
    if (signal.aborted || deck.failure) return
    deck.failure = failure
    listeners.onFailure(deck)
  }

  function arrive() {
    if (wantedSec) element.currentTime = wantedSec
    wantedSec = null
    listeners.onOpened(deck)
  }

  element.addEventListener('loadedmetadata', arrive, { signal })
  for (const event of CHANGES) element.addEventListener(event, () => listeners.onChange(deck), { signal })
  element.addEventListener(
    'error',
    () => element.error && explain(link, source.uri, element.error).then(fail),
    {
      signal,
    },
  )
  element.preload = 'metadata'
  if (needsHlsLibrary(source.mimeType)) {
    attachHls(element, source.uri, deck.offsetSec, signal, fail).catch((error) =>
      fail({ reason: 'unknown', detail: String(error) }),
    )
  } else {
    element.src = source.uri
  }
  return deck
}
