const CHARACTERS_AT_ONCE = 8192
const DECLARES_LATIN = /^[^>]*encoding\s*=\s*["'](iso-8859-15?|latin-?1|windows-1252)/i
const HEAD_BYTES = 200

function* textOf(length: number, codeAt: (index: number) => number): Generator<string> {
  for (let from = 0; from < length; from += CHARACTERS_AT_ONCE) {
    const count = Math.min(CHARACTERS_AT_ONCE, length - from)
    yield String.fromCharCode(...Array.from({ length: count }, (_, index) => codeAt(from + index)))
  }
}

/** An XML file's text, in pieces. A phone's `TextDecoder` knows only UTF-8. */
export function* decodeXml(bytes: Uint8Array): Generator<string> {
  const [first, second] = bytes
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length)
  // Without a byte order mark, the first character's zero byte tells.
  const isLittleEndian = (first === 0xff && second === 0xfe) || second === 0
  if (isLittleEndian || (first === 0xfe && second === 0xff) || first === 0)
    return yield* textOf(bytes.length >> 1, (index) => view.getUint16(2 * index, isLittleEndian))
  if (first !== 0xef && DECLARES_LATIN.test(String.fromCharCode(...bytes.subarray(0, HEAD_BYTES))))
    return yield* textOf(bytes.length, (index) => view.getUint8(index))
  const decoder = new TextDecoder()
  for (let from = 0; from < bytes.length; from += CHARACTERS_AT_ONCE)
    yield decoder.decode(bytes.subarray(from, from + CHARACTERS_AT_ONCE), { stream: true })
}
