/** Texts up to this long are parsed whole, which is twice as fast and takes Hermes about 15 ms. */
const WHOLE_CHARS = 1_000_000
const PIECE_CHARS = 50_000
const PIECE_ENTRIES = 250

const [QUOTE, COMMA, BACKSLASH] = [0x22, 0x2c, 0x5c]
const [OPEN_LIST, CLOSE_LIST, OPEN_OBJECT, CLOSE_OBJECT] = [0x5b, 0x5d, 0x7b, 0x7d]

/** Gives what JSON.parse gives, and yields after each piece of a long text. */
export function* parseInSlices(
  text: string,
  wholeChars = WHOLE_CHARS,
  pieceChars = PIECE_CHARS,
): Generator<void, unknown> {
  if (text.length <= wholeChars) return JSON.parse(text)
  let at = 0

  function peek(): string {
    while (at < text.length && ' \t\n\r'.includes(text.charAt(at))) at++
    return text.charAt(at)
  }

  function take(allowed: string): string {
    const found = peek()
    if (found === '' || !allowed.includes(found)) throw new SyntaxError(`Expected one of ${allowed} at ${at}`)
    at++
    return found
  }

  function parseUpTo(end: number): unknown {
    return JSON.parse(text.slice(at, (at = end)))
  }

  function* readValue(): Generator<void, unknown> {
    const first = peek()
    const end = endOfValue(text, at, first === '[' || first === '{' ? at + pieceChars : text.length)
    if (end !== null) return parseUpTo(end)
    const close = take('[{') === '[' ? ']' : '}'
    const names: string[] = []
    const values: unknown[] = []
    if (peek() === close) at++
    else {
      do {
        if (close === '}') names.push(readName())
        values.push(yield* readValue())
        yield
      } while (take(`,${close}`) === ',')
    }
    return close === ']' ? values : Object.fromEntries(names.map((name, index) => [name, values[index]]))
  }

  function readName(): string {
    const name = peek() === '"' && parseUpTo(endOfString(text, at))
    if (typeof name !== 'string') throw new SyntaxError(`Expected a name at ${at}`)
    take(':')
    return name
  }

  const value = yield* readValue()
  if (peek() !== '') throw new SyntaxError(`Expected the end at ${at}`)
  return value
}

/** Gives what JSON.stringify gives for plain data, and yields after each piece of a long list. */
export function* stringifyInSlices(value: unknown, pieceEntries = PIECE_ENTRIES): Generator<void, string> {
  // Joined once: a text of megabytes would otherwise be copied at each level of nesting, all in the last step.
  const parts: string[] = []

  function* write(part: unknown): Generator<void, void> {
    if (typeof part !== 'object' || part === null) parts.push(JSON.stringify(part))
    else if (Array.isArray(part)) {
      parts.push('[')
      for (let start = 0; start < part.length; start += pieceEntries) {
        if (start > 0) yield
        parts.push(start > 0 ? ',' : '', JSON.stringify(part.slice(start, start + pieceEntries)).slice(1, -1))
      }
      parts.push(']')
    } else {
      parts.push('{')
      const members = Object.entries(part).filter(([, member]) => member !== undefined)
      for (const [index, [name, member]] of members.entries()) {
        parts.push(index > 0 ? ',' : '', JSON.stringify(name), ':')
        yield* write(member)
      }
      parts.push('}')
    }
  }

  yield* write(value)
  return parts.join('')
}

function endOfString(text: string, start: number): number {
  for (let at = text.indexOf('"', start + 1); at >= 0; at = text.indexOf('"', at + 1)) {
    let before = at - 1
    while (text.charCodeAt(before) === BACKSLASH) before--
    if ((at - before) % 2 === 1) return at + 1
  }
  return text.length
}

/** Null when the value goes on past `limit`. It only counts brackets, and leaves the checking to JSON.parse. */
function endOfValue(text: string, start: number, limit: number): number | null {
  const stop = Math.min(limit, text.length)
  let depth = 0
  for (let at = start; at < stop;) {
    const code = text.charCodeAt(at)
    if (code === QUOTE) {
      at = endOfString(text, at)
      continue
    }
    if (code === OPEN_LIST || code === OPEN_OBJECT) depth++
    else if (code === CLOSE_LIST || code === CLOSE_OBJECT) {
      if (depth-- <= 1) return depth < 0 ? at : at + 1
    } else if (code === COMMA && depth === 0) return at
    at++
  }
  return stop === text.length ? stop : null
}
