import { createInstance } from 'i18next'
import { de } from './de'
import { en } from './en'

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common'
    resources: typeof en
  }
}

const resources = { en, de }
const languageOf = (tag: string) => tag.toLowerCase().split('-')[0] ?? ''

/** A browser passes on what the system says, which may be `C`, `POSIX` or `en_US.UTF-8`, and Intl throws on those. */
function toLanguageTags(deviceLocale: string): string[] {
  const tag = deviceLocale.split(/[.@]/, 1).join('').replaceAll('_', '-')
  try {
    return /^posix$/i.test(tag) ? [] : Intl.getCanonicalLocales(tag)
  } catch {
    return []
  }
}

/** Takes the device's locales, best first. `locale` is the one that numbers and dates follow. */
export function createI18n(deviceLocales: readonly string[]) {
  const tags = deviceLocales.flatMap(toLanguageTags)
  const spoken = tags.find((tag) => Object.keys(resources).includes(languageOf(tag)))
  const i18n = createInstance()
  // Hermes has no Intl.PluralRules. Given a bare language, i18next then uses one/other, which is
  // right for English and German. A language with other forms needs a polyfill.
  void i18n.init({
    resources,
    lng: spoken ? languageOf(spoken) : 'en',
    fallbackLng: 'en',
    defaultNS: 'common',
    initAsync: false,
    interpolation: { escapeValue: false },
  })
  return { i18n, locale: spoken ?? tags[0] ?? 'en' }
}
