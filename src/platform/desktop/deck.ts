import { type AudioEvent, type AudioSource, HLS_MIME_TYPE } from '@/core/ports/audio'
import type { HostLink } from './host-link'

export type DeckFailure = Pick<Extract<AudioEvent, { type: 'failed' }>, 'reason' | 'detail'>

/** One file in one audio element. */
export interface Deck {
  source: AudioSource
  element: HTMLAudioElement
  failure: DeckFailure | null
  offsetSec(): number
  seek(offsetSec: number): void
  release(): void
}

interface Listeners {
  onChange(deck: Deck): void
  onFailure(deck: Deck): void
}

const CHANGES = ['playing', 'waiting', 'pause', 'seeked', 'ended', 'timeupdate', 'loadedmetadata']

export const needsHlsLibrary = (mimeType: string) => mimeType === HLS_MIME_TYPE && 'MediaSource' in window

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
  }

  /** A browser's own HLS starts at the first segment, which makes the server transcode from there. */
  async function attachHls() {
    const { default: Hls } = await import('hls.js/light')
    if (signal.aborted) return
    const hls = new Hls({ startPosition: deck.offsetSec(), enableWorker: false, backBufferLength: 120 })
    signal.addEventListener('abort', () => hls.destroy())
    hls.on(Hls.Events.ERROR, (_, { fatal, type, details }) => {
      const isNetwork = type === Hls.ErrorTypes.NETWORK_ERROR
      // The host has already waited for the segment, so its refusal is final.
      const isRefused =
        details === Hls.ErrorDetails.FRAG_LOAD_ERROR && element.readyState < element.HAVE_FUTURE_DATA
      if (fatal || isRefused) fail({ reason: isNetwork ? 'network' : 'decode', detail: details })
    })
    hls.loadSource(source.uri)
    hls.attachMedia(element)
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
  element.preload = 'auto'
  document.body.append(element)
  if (needsHlsLibrary(source.mimeType)) {
    attachHls().catch((error) => fail({ reason: 'unknown', detail: String(error) }))
  } else {
    element.src = source.uri
  }
  return deck
}
