export interface ByteRange {
  start: number
  /** Inclusive. */
  end: number
}

/** The part of a file that a `Range` header asks for; null when that is outside the file. */
export function parseRange(header: string | undefined, sizeBytes: number): ByteRange | null {
  const [, first = '', last = ''] = /^bytes=(\d*)-(\d*)$/.exec(header ?? '') ?? []
  const isSuffix = first === '' && last !== ''
  const start = isSuffix ? Math.max(0, sizeBytes - Number(last)) : Number(first)
  const end = isSuffix || last === '' ? sizeBytes - 1 : Math.min(Number(last), sizeBytes - 1)
  return start <= end ? { start, end } : null
}

export function rangeHeaders({ start, end }: ByteRange, sizeBytes: number) {
  return {
    'accept-ranges': 'bytes',
    'content-length': end - start + 1,
    'content-range': `bytes ${start}-${end}/${sizeBytes}`,
  }
}

export function parseContentRange(header: string | undefined): (ByteRange & { sizeBytes: number }) | null {
  const match = /^bytes (\d+)-(\d+)\/(\d+)$/.exec(header ?? '')
  return match && { start: Number(match[1]), end: Number(match[2]), sizeBytes: Number(match[3]) }
}
