import type { Block } from './parse-html'

const CHARACTERS_PER_LINE = 45

const weightOf = (text: string) => text.length + (text.split('\n').length - 1) * CHARACTERS_PER_LINE

/** The opening of a text, or null when the whole is hardly longer. Links out of sight are not drawn at all. */
export function excerpt(blocks: Block[], characters: number): Block[] | null {
  const total = blocks.flatMap(({ spans }) => spans).reduce((sum, { text }) => sum + weightOf(text), 0)
  if (total + blocks.length * CHARACTERS_PER_LINE < characters * 1.5) return null
  const kept: Block[] = []
  let left = characters
  for (const block of blocks) {
    const opening: Block = { ...block, spans: [] }
    kept.push(opening)
    for (const span of block.spans) {
      if (weightOf(span.text) > left) {
        const lines = span.text
          .slice(0, left)
          .split('\n')
          .slice(0, 1 + Math.floor(left / CHARACTERS_PER_LINE))
        const text = lines.join('\n').replace(/ +\S{0,20}$|[\uD800-\uDBFF]$/, '')
        if (span.href || span.timestampSec !== undefined) opening.spans.push({ text: '…' })
        else opening.spans.push({ ...span, text: `${text}…` })
        return kept
      }
      opening.spans.push(span)
      left -= weightOf(span.text)
    }
    left -= CHARACTERS_PER_LINE
    if (left <= CHARACTERS_PER_LINE) break
  }
  return kept.length < blocks.length ? kept : null
}
