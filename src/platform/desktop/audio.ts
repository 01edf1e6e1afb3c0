import { createSignal } from '@/core/model/signal'
import type { Audio, AudioEvent, AudioPhase, AudioPlace, AudioSource } from '@/core/ports'
import { canDecode } from './can-decode'
import { type Deck, openDeck } from './deck'
import type { HostLink } from './host-link'
import { createMediaSession } from './media-session'
import { createSpareDeck } from './spare-deck'

const TICK_MS = 400
/** The next file waits this long, so that it takes no bandwidth from the start of the present one. */
const PRELOAD_AFTER_MS = 300

/** An audio element for the file being heard, one for the next, and one for a book whose page is open. */
export function createAudio(link: HostLink): Audio & { halt(): void } {
  const events = createSignal<AudioEvent>()
  const session = createMediaSession(
    (command) => events.emit({ type: 'command', command }),
    (offsetSec) => events.emit({ type: 'command', command: { name: 'seek', to: { index, offsetSec } } }),
  )
  const listeners = { onChange, onFailure, onOpened: (deck: Deck) => deck === current && apply() }
  const open = (source: AudioSource, offsetSec: number) => openDeck(link, source, offsetSec, listeners)
  const next = createSpareDeck(open)
  const prepared = createSpareDeck(open)
  let sources: AudioSource[] = []
  let current: Deck | null = null
  let cue = 0
  let index = 0
  let rate = 1
  let volume = 1
  let isWanted = false
  let ticker: ReturnType<typeof setInterval> | undefined
  let preloader: ReturnType<typeof setTimeout> | undefined

  function phaseOf({ element, failure }: Deck): AudioPhase {
    if (element.ended && index === sources.length - 1) return 'ended'
    if (!isWanted) return 'paused'
    if (failure || element.error) return 'waiting'
    return element.paused || element.seeking || element.readyState < element.HAVE_FUTURE_DATA
      ? 'waiting'
      : 'playing'
  }

  function report() {
    if (!current) return
    const phase = phaseOf(current)
    if (phase === 'playing') preloader ??= setTimeout(preload, PRELOAD_AFTER_MS)
    events.emit({ type: 'status', cue, index, offsetSec: current.offsetSec(), phase })
  }

  function want(sound: boolean) {
    isWanted = sound
    clearInterval(ticker)
    if (sound) ticker = setInterval(report, TICK_MS)
    session.setPlaying(sound)
  }

  /** Makes the element do what is wanted. The core hears of it once its own call has returned. */
  function apply() {
    const deck = current
    if (!deck) return
    tune()
    if (!isWanted) deck.element.pause()
    // Told to play at its end, an element starts again from the top.
    else if (deck.element.ended) queueMicrotask(() => onChange(deck))
    else deck.element.play().catch((error: Error) => error.name === 'NotAllowedError' && halt())
    queueMicrotask(report)
  }

  function tune() {
    if (current) Object.assign(current.element, { defaultPlaybackRate: rate, playbackRate: rate, volume })
  }

  function onChange(deck: Deck) {
    if (deck !== current) return
    const { element } = deck
    if (element.ended && index + 1 < sources.length) {
      if (isWanted) return moveTo({ index: index + 1, offsetSec: 0 })
    } else if (element.ended) {
      want(false)
    } else if (element.readyState > element.HAVE_NOTHING && element.paused === isWanted && !element.error) {
      // The browser or the system has paused or started it.
      want(!element.paused)
    }
    report()
  }

  function onFailure(deck: Deck) {
    if (deck !== current || !deck.failure) return
    events.emit({ type: 'failed', cue, ...deck.failure })
  }

  function preload() {
    const source = sources[index + 1]
    if (source) next.hold(source, 0).engage()
  }

  function releaseDecks() {
    current?.release()
    current = null
    next.clear()
    clearTimeout(preloader)
    preloader = undefined
  }

  function moveTo(place: AudioPlace) {
    const source = sources[place.index]
    if (!source) return
    const ready = next.take(source, place.offsetSec) ?? prepared.take(source, place.offsetSec)
    releaseDecks()
    index = place.index
    current = ready ?? open(source, place.offsetSec)
    current.engage()
    apply()
  }

  function halt() {
    want(false)
    current?.element.pause()
    report()
  }

  return {
    canDecode,
    halt,
    listen: events.listen,
    setNowPlaying: session.show,
    prepare: (source, offsetSec) => void prepared.hold(source, offsetSec),
    load(newCue, newSources, from, playing) {
      cue = newCue
      sources = newSources
      releaseDecks()
      want(playing)
      moveTo(from)
    },
    seek(newCue, to) {
      cue = newCue
      if (!current || current.failure || to.index !== index) return moveTo(to)
      current.seek(to.offsetSec)
      apply()
    },
    play() {
      want(current !== null)
      if (current?.failure) moveTo({ index, offsetSec: current.offsetSec() })
      else apply()
    },
    pause() {
      want(false)
      apply()
    },
    setRate(newRate) {
      rate = newRate
      tune()
    },
    setVolume(newVolume) {
      volume = newVolume
      tune()
    },
    unload() {
      want(false)
      releaseDecks()
      sources = []
      session.clear()
    },
  }
}
