import { Parser } from 'htmlparser2'
import { safeLink } from './safe-link'

export const LIMITS = { characters: 100_000, spans: 2000, depth: 64, indent: 3 }

interface Marks {
  bold?: boolean
  italic?: boolean
  href?: string
}

export interface Span extends Marks {
  text: string
  timestampSec?: number
}

export interface Block {
  spans: Span[]
  indent: number
  heading: boolean
  bullet?: string
}

interface Scope {
  marks: Marks
  indent: number
  heading: boolean
  hidden: boolean
  list?: { ordered: boolean; count: number }
}

const HIDDEN = /^(script|style|head|title|template|iframe|object|svg|math|noscript|select|textarea)$/
const BLOCK = /^(p|div|section|article|h[1-6]|ul|ol|li|dl|dt|dd|blockquote|pre|tr|hr|figure)$/
// Each run is taken whole and judged afterwards, so that no match can fail late and start over.
const ADDRESS_OR_TIME = /https?:\/\/[^\s<>"]*|\d[\d:]*/gi
const CLOSING_PUNCTUATION = /[.,;:!?)\]']/
const TIME = /^(\d{1,2}:[0-5]\d|\d{1,3}):[0-5]\d$/

function enter(scope: Scope, tag: string, href: string | undefined): Scope {
  const isList = tag === 'ul' || tag === 'ol'
  const marks = { ...scope.marks }
  if (tag === 'b' || tag === 'strong') marks.bold = true
  if (tag === 'i' || tag === 'em') marks.italic = true
  if (tag === 'a') marks.href = safeLink(href)
  return {
    marks,
    hidden: scope.hidden || HIDDEN.test(tag),
    heading: scope.heading || /^h[1-6]$/.test(tag),
    indent: Math.min(LIMITS.indent, scope.indent + (isList || tag === 'blockquote' ? 1 : 0)),
    list: isList ? { ordered: tag === 'ol', count: 0 } : scope.list,
  }
}

/** Finds bare addresses and times such as 12:34 in text that is not a link already. */
function linkify(text: string, marks: Marks): Span[] {
  if (marks.href) return [{ ...marks, text }]
  const spans: Span[] = []
  let from = 0
  for (const { 0: run, index } of text.matchAll(ADDRESS_OR_TIME)) {
    let length = run.length
    while (CLOSING_PUNCTUATION.test(run.charAt(length - 1))) length--
    const found = run.slice(0, length)
    const href = safeLink(found)
    if (!href && !TIME.test(found)) continue
    const target = href
      ? { href }
      : { timestampSec: found.split(':').reduce((sec, part) => sec * 60 + Number(part), 0) }
    spans.push({ ...marks, text: text.slice(from, index) }, { ...marks, ...target, text: found })
    from = index + found.length
  }
  return [...spans, { ...marks, text: text.slice(from) }].filter((span) => span.text)
}

/** Reduces HTML to paragraphs of marked text. `cut` says that a limit was reached. */
export function parseHtml(html: string): { blocks: Block[]; cut: boolean } {
  const source = html.slice(0, LIMITS.characters)
  // Many descriptions are plain text, in which line breaks are the only formatting.
  const keepsLines = !/<(p|br|div|li)[\s/>]/i.test(source)
  const blocks: Block[] = []
  const outer: Scope[] = []
  let scope: Scope = { marks: {}, indent: 0, heading: false, hidden: false }
  let block: Block | undefined
  let bullet: string | undefined
  let pending = ''
  let spanCount = 0
  let cut = source.length < html.length

  function flush() {
    const last = block?.spans.at(-1)?.text ?? ' '
    const text = pending
      .replace(/ +/g, ' ')
      .replace(/ ?\n ?/g, '\n')
      .replace(/\n{3,}/g, '\n\n')
    const fitted = !block ? text.trimStart() : /\s$/.test(last) ? text.replace(/^ /, '') : text
    pending = ''
    if (!fitted) return
    const found = linkify(fitted, scope.marks)
    const spans = found.slice(0, LIMITS.spans - spanCount)
    spanCount += spans.length
    cut ||= spans.length < found.length
    if (spans.length === 0) return
    if (!block) blocks.push((block = { spans: [], indent: scope.indent, heading: scope.heading, bullet }))
    bullet = undefined
    block.spans.push(...spans)
  }

  function endBlock() {
    while (block && block.spans.at(-1)?.text.trim() === '') block.spans.pop()
    const last = block?.spans.at(-1)
    if (last) last.text = last.text.trimEnd()
    block = undefined
  }

  const parser = new Parser({
    ontext(text) {
      if (!scope.hidden) pending += text.replace(keepsLines ? /[\t\r\f]/g : /[\t\r\f\n]/g, ' ')
    },
    onopentag(tag, { href }) {
      if (tag === 'br' && !scope.hidden) pending += '\n'
      if (tag === 'td' || tag === 'th') pending += ' '
      flush()
      if (BLOCK.test(tag)) endBlock()
      if (tag === 'li') bullet = scope.list?.ordered ? `${++scope.list.count}.` : '•'
      outer.push(scope)
      scope = enter(scope, tag, href)
      if (outer.length <= LIMITS.depth) return
      cut = true
      parser.pause()
    },
    onclosetag(tag) {
      flush()
      if (BLOCK.test(tag)) endBlock()
      if (tag === 'li') bullet = undefined
      scope = outer.pop() ?? scope
    },
  })
  parser.end(source)
  flush()
  endBlock()
  return { blocks, cut }
}
