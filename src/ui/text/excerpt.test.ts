import { expect, test } from 'vitest'
import { excerpt } from './excerpt'
import { parseHtml } from './parse-html'

const opening = (html) => excerpt(parseHtml(html).blocks, 200)?.flatMap(({ spans }) => spans)

test('a text that is hardly longer than its opening is shown whole', () => {
  expect(opening('word '.repeat(45))).toBeUndefined()
})

test('a long text is cut between words', () => {
  expect(opening('seventeen '.repeat(100))[0].text).toMatch(/^(seventeen ){15,19}seventeen…$/)
})

test('many short lines count as long', () => {
  expect(opening('a\n'.repeat(40))[0].text.split('\n')).toHaveLength(5)
  expect(opening('<p>a</p>'.repeat(40)).length).toBeLessThan(6)
})

test('a link is never shown in part', () => {
  const spans = opening(`See <a href="https://example.test">${'long '.repeat(100)}</a>`)
  expect(spans).toEqual([{ text: 'See ' }, { text: '…' }])
})
