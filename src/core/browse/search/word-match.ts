import { otherFormsOf } from './spellings'

/** How well a word answers a typed term; 0 for not at all. */
export type Rater = (word: string) => number

const RATING = { whole: 40, start: 30, otherForm: 25, inside: 15, wholeWithTypo: 8, startWithTypo: 2 }
const SHORTEST_INSIDE = 3
const SHORTEST_WITH_TYPO = 3

/** Thai to Khmer, Hangul, kana and Chinese characters: a "word" between spaces may be a whole sentence. */
const UNSPACED = /[\u0e00-\u11ff\u1780-\u17ff\u3005-\u9fff\ud840-\ud8bf]/
const IDEOGRAPH_OR_KANA = /([\u3041-\u3096\u3400-\u9fff][\u3099\u309a]?)/

export function strictRater(term: string): Rater {
  const mayBeInside = term.length >= SHORTEST_INSIDE || UNSPACED.test(term)
  const otherForms = otherFormsOf(term)
  return (word) => {
    const at = word.indexOf(term)
    if (at === 0) return word.length === term.length ? RATING.whole : RATING.start
    if (otherForms.includes(word)) return RATING.otherForm
    return at > 0 && mayBeInside ? RATING.inside : 0
  }
}

/** Also accepts one wrong, extra, missing or swapped letter. */
export function forgivingRater(term: string): Rater {
  const strict = strictRater(term)
  if (term.length < SHORTEST_WITH_TYPO || /^\d+$/.test(term)) return strict
  const tails = Array.from({ length: term.length + 2 }, (_, index) => term.slice(index))
  const anywhere = UNSPACED.test(term)

  function nearlyAt(word: string, from: number): boolean {
    let same = 0
    while (same < term.length && word[from + same] === term[same]) same++
    const at = from + same
    const follows = (skipped: number, position: number) =>
      position <= word.length && word.startsWith(tails[same + skipped] ?? '', position)
    if (follows(1, at + 1) || follows(1, at) || follows(0, at + 1)) return true
    return word[at] === term[same + 1] && word[at + 1] === term[same] && follows(2, at + 2)
  }

  const [first, second] = [term[0], term[1]]
  // One typo leaves one of the first two letters among the first two, which rules out most words cheaply.
  const couldStartAt = (word: string, from: number) =>
    word[from] === first || word[from + 1] === second || word[from] === second || word[from + 1] === first

  return (word) => {
    const rating = strict(word)
    if (rating > 0) return rating
    for (let from = anywhere ? word.length - 1 : 0; from >= 0; from--) {
      if (!couldStartAt(word, from) || !nearlyAt(word, from)) continue
      return Math.abs(word.length - term.length) <= 1 ? RATING.wholeWithTypo : RATING.startWithTypo
    }
    return 0
  }
}

/** Chinese and Japanese are typed without spaces, so their words can only be reordered character by character. */
export function characterTerms(terms: readonly string[]): string[] {
  return terms.flatMap((term) => term.split(IDEOGRAPH_OR_KANA)).filter((part) => part !== '')
}
