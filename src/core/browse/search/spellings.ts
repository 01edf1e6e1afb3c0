import { AMPERSAND_WORDS, wordsOf } from '../../model/text'

const MAY_HAVE_OTHER_FORMS = /[-./&]|(^| )\S \S( |$)/

/** A folded name's further words: "spiderman" for "spider-man", "jk" for "j. k.", and "and" for "&". */
export function joinedWordsOf(folded: string): string[] {
  if (!MAY_HAVE_OTHER_FORMS.test(folded)) return []
  const compounds = folded
    .split(' ')
    .map(wordsOf)
    .filter((parts) => parts.length > 1)
  const words = wordsOf(folded)
  const initials = withInitialsJoined(words).filter((word) => !words.includes(word))
  return [
    ...compounds.map((parts) => parts.join('')),
    ...initials,
    ...(folded.includes('&') ? AMPERSAND_WORDS : []),
  ]
}

export function withInitialsJoined(words: readonly string[]): string[] {
  const joined: string[] = []
  words.forEach((word, index) => {
    const continues = word.length === 1 && words[index - 1]?.length === 1
    joined.push((continues ? joined.pop() : '') + word)
  })
  return joined
}

const SAME_WORDS = [
  'and und n',
  'dr doctor doktor',
  'mr mister',
  'mrs missus',
  'st saint sankt',
  'vol volume',
  'vs versus',
  '1 one eins',
  '2 two ii zwei',
  '3 three iii drei',
  '4 four iv vier',
  '5 five funf',
  '6 six vi sechs',
  '7 seven vii sieben',
  '8 eight viii acht',
  '9 nine ix neun',
  '10 ten zehn',
  '11 eleven xi',
  '12 twelve xii zwolf',
  '13 thirteen',
  '20 twenty',
  '1st first',
  '2nd second',
  '3rd third',
  '4th fourth',
  '5th fifth',
].map((words) => words.split(' '))

/** Whole words that mean the same as a typed one. "mueller" is how "Müller" is typed without the key. */
export function otherFormsOf(term: string): string[] {
  const forms = SAME_WORDS.find((words) => words.includes(term)) ?? [term.replace(/([aou])e/g, '$1')]
  return forms.filter((form) => form !== term)
}

const FILLERS = new Set(
  'the a an of and by read narrated book series audiobook der die das und von gelesen band buch'.split(' '),
)

/** For "the hobbit by tolkien", where the title has no "the" and nothing has a "by". */
export const withoutFillers = (terms: readonly string[]) => terms.filter((term) => !FILLERS.has(term))
