import { expect, test } from 'vitest'
import { LIMITS, parseHtml } from './parse-html'

const spans = (html) => parseHtml(html).blocks.flatMap((block) => block.spans)
const paragraphs = (html) =>
  parseHtml(html).blocks.map(
    ({ bullet, spans }) => (bullet ? `${bullet} ` : '') + spans.map(({ text }) => text).join(''),
  )

test('paragraphs, breaks, lists and entities keep their shape', () => {
  expect(
    paragraphs('<p> Salt &amp;\n <b> tide</b><br>two </p><p> </p><ol><li><p>a</p><li>b</ol><ul><li>c'),
  ).toEqual(['Salt & tide\ntwo', '1. a', '2. b', '• c'])
})

test('plain text keeps its lines and its angle brackets', () => {
  expect(paragraphs('One\r\n\r\n\r\n\r\n2 < 3')).toEqual(['One\n\n2 < 3'])
})

test('scripts, styles, frames and images leave nothing behind', () => {
  expect(
    spans('<script>go()</script><style>p{}</style><iframe>x</iframe><img src=x onerror=go()>ok'),
  ).toEqual([{ text: 'ok' }])
})

test.each([
  'javascript:go()',
  ' JaVaScRiPt:go()',
  'data:text/html,x',
  'file:///etc',
  '/relative',
  '//host',
  'intent://x',
])('a link to %s is only text', (href) =>
  expect(spans(`<a href="${href}">here</a>`)).toEqual([{ text: 'here' }]),
)

test('web and mail links are kept, and bare addresses become links', () => {
  const found = spans('<a href="mailto:a@example.test">mail</a> (https://example.test/a?t=12:30).')
  expect(found.flatMap(({ href }) => href ?? [])).toEqual([
    'mailto:a@example.test',
    'https://example.test/a?t=12:30',
  ])
})

test('times become timestamps, and other numbers do not', () => {
  const found = spans('0:05, (12:34) 1:02:03 90:00: end, but 3:1, 12:75, 1:2:3:44 and 2024:10')
  expect(found.flatMap(({ timestampSec }) => timestampSec ?? [])).toEqual([5, 754, 3723, 5400])
})

test.each([
  ['length', `start ${'a'.repeat(LIMITS.characters)}`],
  ['depth', `start${'<div>'.repeat(10_000)}deep`],
  ['parts', `start${'<b>a</b>b'.repeat(LIMITS.spans)}`],
])('text past the limit on %s is cut, and says so', (_limit, html) => {
  expect(parseHtml(html).cut).toBe(true)
  expect(spans(html)[0].text).toMatch(/^start/)
  expect(spans(html).length).toBeLessThanOrEqual(LIMITS.spans)
})

test.each([':', '1', '1:', '.', 'http://'])(
  'a long run of "%s" stays whole, and the time after it is found',
  (unit) => {
    const text = `${unit.repeat(Math.floor(99_000 / unit.length))} see 12:34.`
    expect(paragraphs(text)).toEqual([text])
    expect(spans(text).filter((span) => span.timestampSec)).toEqual([{ text: '12:34', timestampSec: 754 }])
  },
)
