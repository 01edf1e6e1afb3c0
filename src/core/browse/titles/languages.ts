import { fold } from '../../model/text'

/** Each language's own name, and the other ways in which files and metadata providers write it. */
const SPELLINGS = {
  English: 'en eng englisch',
  Deutsch: 'de deu ger german',
  Français: 'fr fra fre french',
  Español: 'es spa spanish',
  Italiano: 'it ita italian',
  Nederlands: 'nl nld dut dutch',
  Português: 'pt por portuguese',
  Svenska: 'sv swe swedish',
  Polski: 'pl pol polish',
  Русский: 'ru rus russian',
  日本語: 'ja jpn japanese',
  中文: 'zh zho chi chinese',
}

export function languageNameOf(written: string): string {
  const withoutRegion = fold(written).replace(/^(\w\w)[-_]\w+$/, '$1')
  const known = Object.entries(SPELLINGS).find(
    ([name, others]) => fold(name) === withoutRegion || others.split(' ').includes(withoutRegion),
  )
  return known?.[0] ?? written
}
