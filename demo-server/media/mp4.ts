import { type Bytes, joined, STAMP_BYTES, stampedFrames } from './bytes'

export const AAC = {
  sampleRate: 16_000,
  samplesPerFrame: 1024,
  /** One mono channel with no spectral bands, then the end marker. */
  silentFrame: Buffer.from('01180007', 'hex'),
}

const hex = (text: string) => Buffer.from(text.replaceAll(' ', ''), 'hex')
const text = (value: string) => Buffer.from(value, 'latin1')

function words(...values: number[]): Buffer {
  const buffer = Buffer.alloc(values.length * 4)
  values.forEach((value, index) => buffer.writeUInt32BE(value, index * 4))
  return buffer
}

function box(type: string, ...parts: Buffer[]): Buffer {
  const body = Buffer.concat(parts)
  return Buffer.concat([words(body.length + 8), text(type), body])
}

const IDENTITY_MATRIX = words(0x10000, 0, 0, 0, 0x10000, 0, 0, 0, 0x40000000)
const monoEntry = (type: string, config: Buffer) =>
  box(type, words(0, 1, 0, 0, 0x00010010, 0, AAC.sampleRate * 0x10000), config)

const CODECS = {
  aac: {
    samplesPerFrame: AAC.samplesPerFrame,
    // The stamp rides in a data stream element ahead of the silent channel.
    frame: Buffer.concat([Buffer.from([0x81, STAMP_BYTES]), Buffer.alloc(STAMP_BYTES), AAC.silentFrame]),
    stampAt: 2,
    entry: monoEntry(
      'mp4a',
      box('esds', words(0), hex('0319 000100 0411 4015 000000 00000000 00000000 0502 1408 0601 02')),
    ),
  },
  alac: {
    samplesPerFrame: 64,
    // Uncompressed 16-bit samples and the end marker. The stamp lies among the samples.
    frame: Buffer.concat([hex('000002'), Buffer.alloc(127), hex('01c0')]),
    stampAt: 4,
    entry: monoEntry(
      'alac',
      box('alac', words(0, 64), hex('00 10 28 0a 0e 01 00ff'), words(0, 0, AAC.sampleRate)),
    ),
  },
}

const FRAMES_PER_CHUNK = 1024

export function silentMp4(durationSec: number, codec: keyof typeof CODECS, mark: number): Bytes {
  const { samplesPerFrame, frame, stampAt, entry } = CODECS[codec]
  const count = Math.ceil((durationSec * AAC.sampleRate) / samplesPerFrame)
  const chunks = Math.ceil(count / FRAMES_PER_CHUNK)
  const durationMs = Math.round(durationSec * 1000)
  const frames = stampedFrames(frame, count, stampAt, mark)

  const head = (dataAt: number) => {
    const offsets = Array.from(
      { length: chunks },
      (_, chunk) => dataAt + chunk * FRAMES_PER_CHUNK * frame.length,
    )
    const lastChunk = [chunks, count - (chunks - 1) * FRAMES_PER_CHUNK, 1]
    const table = box(
      'stbl',
      box('stsd', words(0, 1), entry),
      box('stts', words(0, 1, count, samplesPerFrame)),
      box('stsc', chunks > 1 ? words(0, 2, 1, FRAMES_PER_CHUNK, 1, ...lastChunk) : words(0, 1, ...lastChunk)),
      box('stsz', words(0, frame.length, count)),
      box('stco', words(0, chunks), words(...offsets)),
    )
    const media = box(
      'mdia',
      box('mdhd', words(0, 0, 0, AAC.sampleRate, count * samplesPerFrame, 0x55c40000)),
      box('hdlr', words(0, 0), text('soun'), words(0, 0, 0), hex('00')),
      box(
        'minf',
        box('smhd', words(0, 0)),
        box('dinf', box('dref', words(0, 1), box('url ', words(1)))),
        table,
      ),
    )
    return Buffer.concat([
      box('ftyp', text('M4A '), words(0), text('M4A isom')),
      box(
        'moov',
        box(
          'mvhd',
          words(0, 0, 0, 1000, durationMs, 0x10000, 0x1000000, 0, 0),
          IDENTITY_MATRIX,
          words(0, 0, 0, 0, 0, 0, 2),
        ),
        box(
          'trak',
          box('tkhd', words(3, 0, 0, 1, 0, durationMs, 0, 0, 0, 0x1000000), IDENTITY_MATRIX, words(0, 0)),
          media,
        ),
      ),
      words(frames.size + 8),
      text('mdat'),
    ])
  }
  return joined(head(head(0).length), frames)
}

export function silentMp4Sec(head: Buffer): number | null {
  const at = head.indexOf('mvhd')
  return at > 0 && at + 24 <= head.length ? head.readUInt32BE(at + 20) / head.readUInt32BE(at + 16) : null
}
