// Part of lint: lists the strings that no source file uses.
import { readFileSync, readdirSync } from 'node:fs'
import { join } from 'node:path'
import { en } from '../src/i18n/en'

const root = join(__dirname, '..', 'src')
const sources = readdirSync(root, { recursive: true, encoding: 'utf8' })
  .filter((path) => /\.tsx?$/.test(path) && !/\.test\.|^i18n[\\/](en|de)[\\/]/.test(path))
  .map((path) => readFileSync(join(root, path), 'utf8'))

const keysOf = (strings: object, prefix = ''): string[] =>
  Object.entries(strings).flatMap(([key, value]: [string, string | object]) =>
    typeof value === 'string'
      ? [prefix + key.replace(/_(one|other)$/, '')]
      : keysOf(value, `${prefix}${key}.`),
  )

/** A template such as `status.${state}` counts as a use of every key that it could spell. */
const patternsIn = (source: string) =>
  [...source.matchAll(/`((?:[\w.-]|\$\{[^}]*\})+)`/g)]
    .map(([, template = '']) => template.replace(/\$\{[^}]*\}/g, '*'))
    .filter((template) => template.includes('.'))
    .map((template) => new RegExp(`^${template.replaceAll('.', '\\.').replaceAll('*', '[\\w-]+')}$`))

/** What shows that a file uses a namespace without naming it. */
const OTHER_MARKS: Record<string, string[]> = { common: ['useTranslation()', 'TFunction'], car: ['CarWords'] }

function unusedIn([namespace, strings]: [string, object]): string[] {
  const marks = [`'${namespace}'`, ...(OTHER_MARKS[namespace] ?? [])]
  const users = sources.filter((source) => marks.some((mark) => source.includes(mark))).join('\n')
  const patterns = patternsIn(users)
  const isUsed = (key: string) => users.includes(`'${key}'`) || patterns.some((pattern) => pattern.test(key))
  return keysOf(strings)
    .filter((key) => !isUsed(key))
    .map((key) => `${namespace}:${key}`)
}

for (const key of new Set(Object.entries(en).flatMap(unusedIn))) {
  console.error(`Unused string ${key}`)
  process.exitCode = 1
}
