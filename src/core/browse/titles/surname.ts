import { fold, sortKeyOf } from '../../model/text'

const SUFFIX = /^(jr|sr|ii|iii|iv|phd|md|esq|obe|mbe|cbe)$/
const PARTICLE = /^(van|von|de|del|della|der|den|di|da|du|dos|la|le|ter|ten|st|bin|al|el)$/

const bare = (word: string) => word.replace(/[.,]/g, '')

/** Sorts "Ursula K. Le Guin" under "Le Guin", as the server does. A name written surname first stays as it is. */
export function surnameKeyOf(name: string): string {
  // Metadata providers add roles, as in "Ann Lee - translator" or "Ann Lee (editor)".
  const words = fold(name)
    .replace(/ (- |\().*/, '')
    .split(' ')
  while (words.length > 1 && SUFFIX.test(bare(words[words.length - 1] ?? ''))) words.pop()
  if (words.slice(0, -1).some((word) => word.endsWith(','))) return sortKeyOf(words.join(' '))
  let start = words.length - 1
  while (start > 1 && PARTICLE.test(bare(words[start - 1] ?? ''))) start--
  return sortKeyOf([...words.slice(start), ...words.slice(0, start)].join(' '))
}
