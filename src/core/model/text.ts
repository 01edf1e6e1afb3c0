const PLAIN = /^[ -~]*$/
// Accents, Hebrew and Arabic vowel marks, and characters without width.
const MARKS = /[\u0300-\u036f]|[\u0591-\u05c7]|[\u064b-\u065f]|[\u00ad\u200b-\u200f]/g
const APOSTROPHES = /['`\u2018\u2019\u02bc]/g
const SEPARATORS = /[\s!-/:-@[-`{-~\u00a1-\u00bf\u2000-\u206f\u3000-\u3004\u3008-\u3020\u30fb]+/
const KATAKANA = /[\u30a1-\u30f6]/g
const KATAKANA_TO_HIRAGANA = 0x60
const MAX_TYPED_LENGTH = 200

/** Letters that Unicode does not take apart into a base and an accent. */
const SPELLINGS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  ς: 'σ',
}
const SPELLED = new RegExp(`[${Object.keys(SPELLINGS).join('')}]`, 'g')

function withoutAccents(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(MARKS, '')
    .replace(SPELLED, (letter) => SPELLINGS[letter] ?? letter)
    .replace(KATAKANA, (kana) => String.fromCharCode(kana.charCodeAt(0) - KATAKANA_TO_HIRAGANA))
}

/** The form in which texts are compared: without case, accents, apostrophes or extra spaces. */
export function fold(text: string): string {
  const letters = PLAIN.test(text) ? text.toLowerCase() : withoutAccents(text)
  return letters
    .replace(APOSTROPHES, '')
    .replace(/\s{2,}/g, ' ')
    .trim()
}

/** A folded text's words. One that is all punctuation is its own word. */
export function wordsOf(folded: string): string[] {
  const words = folded.split(SEPARATORS).filter((word) => word !== '')
  return words.length > 0 || folded === '' ? words : [folded]
}

/** What "&" is typed as. */
export const AMPERSAND_WORDS = ['and', 'und']

/** Finds a word whose letters stand apart too, as in "spider-man" or "j. k.". */
function patternFor(word: string): RegExp {
  const letters = Array.from(word, (letter) => letter.replace(/[!-/:-@[-`{-~]/, '\\$&'))
  return new RegExp(letters.join('(?:[-./] ?)?') + (AMPERSAND_WORDS.includes(word) ? '|&' : ''))
}

/** Whether a folded text holds every word of what was typed, in any order. */
export function matcherFor(typed: string): (folded: string) => boolean {
  const patterns = wordsOf(fold(typed).slice(0, MAX_TYPED_LENGTH)).map(patternFor)
  return (folded) => patterns.every((pattern) => pattern.test(folded))
}

/** Compares with `<`, which is far faster than `localeCompare`. Numbers go by value, and an empty text last. */
export function sortKeyOf(folded: string): string {
  const key = wordsOf(folded).join(' ')
  return key.replace(/\d+/g, (digits) => digits.padStart(10, '0')) || '\uffff'
}

export function compareKeys(a: string, b: string): number {
  return a < b ? -1 : a > b ? 1 : 0
}
