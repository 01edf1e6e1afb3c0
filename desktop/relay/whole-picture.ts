/** Some programs pad a picture after its end mark. */
const PADDING_BYTES = 1_024

const hasAt = (bytes: Buffer, offset: number, mark: string) =>
  bytes.toString('latin1', offset, offset + mark.length) === mark
const endsWith = (bytes: Buffer, mark: string) => bytes.subarray(-PADDING_BYTES).includes(mark, 0, 'latin1')

function areBoxesWhole(bytes: Buffer): boolean {
  let offset = 0
  let hasPixels = false
  while (offset + 8 <= bytes.length) {
    const sizeBytes = bytes.readUInt32BE(offset)
    if (sizeBytes < 8) return false
    hasPixels ||= hasAt(bytes, offset + 4, 'mdat')
    offset += sizeBytes
  }
  return hasPixels && offset === bytes.length
}

/** The server sends a cover's file while it is still writing it, so a clean reply may hold part of one, or nothing. */
export function isWholePicture(bytes: Buffer): boolean {
  if (hasAt(bytes, 8, 'WEBP')) return bytes.readUInt32LE(4) > 0 && bytes.length >= bytes.readUInt32LE(4) + 8
  if (hasAt(bytes, 0, '\xff\xd8')) return endsWith(bytes, '\xff\xd9')
  if (hasAt(bytes, 0, '\x89PNG')) return endsWith(bytes, 'IEND\xae\x42\x60\x82')
  if (hasAt(bytes, 0, 'GIF8')) return hasAt(bytes, bytes.length - 2, '\0;')
  return hasAt(bytes, 4, 'ftyp') && areBoxesWhole(bytes)
}
