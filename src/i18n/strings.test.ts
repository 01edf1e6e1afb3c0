import { afterEach, expect, test, vi } from 'vitest'
import { createI18n } from './create-i18n'
import { de } from './de'
import { en } from './en'

const flatten = (node, prefix = '') =>
  Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  )
const placeholders = (strings) =>
  Object.fromEntries(
    flatten(strings).map(([key, text]) => [key, [...new Set(text.match(/{{.*?}}/g))].sort()]),
  )

afterEach(() => vi.unstubAllGlobals())

test('German has every English string, with the same placeholders, and no others', () => {
  expect(placeholders(de)).toEqual(placeholders(en))
})

test('no string is empty', () => {
  expect([...flatten(en), ...flatten(de)].filter(([, text]) => !text.trim())).toEqual([])
})

test('every plural has both of its forms', () => {
  const keys = flatten(en).map(([key]) => key)
  const stems = (suffix) => keys.filter((key) => key.endsWith(suffix)).map((key) => key.replace(suffix, ''))
  expect(stems('_one').sort()).toEqual(stems('_other').sort())
})

test.each([
  [['de-AT', 'en-US'], 'de', 'de-AT'],
  [['fr-FR', 'en-GB'], 'en', 'en-GB'],
  [['fr-FR'], 'en', 'fr-FR'],
  [[], 'en', 'en'],
])('a device set to %j reads %s with the formats of %s', (device, language, locale) => {
  const created = createI18n(device)
  expect([created.i18n.language, created.locale]).toEqual([language, locale])
})

test('plurals work on an engine without Intl.PluralRules', () => {
  vi.stubGlobal('Intl', { getCanonicalLocales: Intl.getCanonicalLocales })
  const { t } = createI18n(['de-DE']).i18n
  expect([0, 1, 2].map((count) => t('spoken.hours', { count }))).toEqual([
    '0 Stunden',
    '1 Stunde',
    '2 Stunden',
  ])
})
