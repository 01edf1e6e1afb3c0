import { readFileSync, readdirSync } from 'node:fs'
import { join } from 'node:path'
import { expect, test } from 'vitest'
import { en } from '../src/i18n/en'

const root = join(__dirname, '..', 'src')
const sources = readdirSync(root, { recursive: true, encoding: 'utf8' })
  .filter((path) => /\.tsx?$/.test(path) && !/\.test\.|^i18n[\\/](en|de)[\\/]/.test(path))
  .map((path) => readFileSync(join(root, path), 'utf8'))

const keysOf = (node, prefix = '') =>
  Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [prefix + key.replace(/_(one|other)$/, '')]
      : keysOf(value, `${prefix}${key}.`),
  )

/** A template such as `status.${state}` counts as a use of every key that it could spell. */
const patternsIn = (source) =>
  [...source.matchAll(/`((?:[\w.-]|\$\{[^}]*\})+)`/g)]
    .map(([, template]) => template.replace(/\$\{[^}]*\}/g, '*'))
    .filter((template) => template.includes('.'))
    .map((template) => new RegExp(`^${template.replaceAll('.', '\\.').replaceAll('*', '[\\w-]+')}$`))

test.each(Object.keys(en))('every string in %s is used', (namespace) => {
  const marks = namespace === 'common' ? ["'common'", 'useTranslation()', 'TFunction'] : [`'${namespace}'`]
  const users = sources.filter((source) => marks.some((mark) => source.includes(mark))).join('\n')
  const patterns = patternsIn(users)
  const isUsed = (key) => users.includes(`'${key}'`) || patterns.some((pattern) => pattern.test(key))
  expect(keysOf(en[namespace]).filter((key) => !isUsed(key))).toEqual([])
})
