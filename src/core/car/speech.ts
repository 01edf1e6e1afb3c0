import { fold, wordsOf } from '../model/text'

const MOST_CHARACTERS = 200

// Assistants pass on anything from the bare name to the whole sentence. These match folded English and German.
const ASKING =
  /^((please|bitte|can you) )?(play|listen to|continue listening to|continue|resume|start|read|put on|spiele?|hore?|starte|lies)( me| mir)?( |$)/
const CLOSING = /(^| )((on|in|with|auf|mit) (audiobook client|audiobookshelf)|please|bitte|ab|weiter)$/
const ANYTHING =
  /^((my|an?|the|some|mein|ein|das) )?((current|last|letztes|letzte) )?(audio ?books?|books?|horbuch|buch|podcasts?|something|anything|etwas|irgendwas|listening|weiterhoren)( |$)/
const BY = /^(by|from|von) /
const NEWEST = /(^| )((the|die) )?(latest|newest|neueste) (episode|folge)( (of|from|von))?( |$)/
const SERIES = /(^| )(series|reihe|serie)( |$)/

export interface Speech {
  /** Every word, for a title that only sounds like a request: "Play It as It Lays". */
  whole: string
  /** What was asked for. Empty for "play something". */
  name: string
  /** The kind of thing, where it was said. */
  kind: 'author' | 'series' | 'newest-episode' | null
}

export const spokenFormOf = (text: string) => wordsOf(fold(text)).join(' ')

export function readSpeech(words: string): Speech {
  const whole = spokenFormOf(words.slice(0, MOST_CHARACTERS))
  const asked = whole.replace(ASKING, '').replace(CLOSING, '').replace(CLOSING, '')
  const rest = asked.replace(ANYTHING, '')
  const without = (pattern: RegExp) => asked.replace(pattern, ' ').trim()
  if (BY.test(rest)) return { whole, name: rest.replace(BY, ''), kind: 'author' }
  if (NEWEST.test(asked)) return { whole, name: without(NEWEST), kind: 'newest-episode' }
  if (SERIES.test(asked)) return { whole, name: without(SERIES), kind: 'series' }
  return { whole, name: rest, kind: null }
}
