import { crc32, deflateSync } from 'node:zlib'
import { seededRandom, seedFrom } from '../library/random'

const MAX_WIDTH = 1200

function chunk(type: string, data: Buffer): Buffer {
  const buffer = Buffer.alloc(data.length + 12)
  buffer.writeUInt32BE(data.length)
  buffer.write(type, 4, 'latin1')
  data.copy(buffer, 8)
  buffer.writeUInt32BE(crc32(buffer.subarray(4, -4)), data.length + 8)
  return buffer
}

function colour(hue: number, light: number): number[] {
  const channel = (turn: number) =>
    light + Math.min(light, 1 - light) * 0.6 * Math.cos(((hue - turn) * Math.PI) / 180)
  return [0, 120, 240].map((turn) => Math.round(255 * channel(turn)))
}

/** A square PNG of hills under a sun, different for every name. */
export function drawCover(name: string, requestedWidth: number): Buffer {
  const width = Math.min(MAX_WIDTH, Math.max(1, Math.round(requestedWidth)))
  const random = seededRandom(seedFrom(name))
  const unit = () => random.below(1000) / 1000
  const hue = random.below(360)
  const palette = [
    colour(hue, 0.8),
    colour(hue + 160, 0.6),
    ...[0.55, 0.38, 0.2].map((light) => colour(hue + 30, light)),
  ]
  const sun = { x: 0.2 + unit() * 0.6, y: 0.2 + unit() * 0.25, radius: 0.1 + unit() * 0.14 }
  const hills = [0.52, 0.67, 0.82].map((top) => ({ top, phase: unit() * 7, waves: 3 + unit() * 7 }))

  const rows = Buffer.alloc((width + 1) * width)
  for (let column = 0; column < width; column++) {
    const x = column / width
    const paint = (from: number, to: number, shade: number) => {
      const last = Math.min(1, to) * width
      for (let row = Math.max(0, Math.round(from * width)); row < last; row++)
        rows[row * (width + 1) + column + 1] = shade
    }
    const half = Math.sqrt(sun.radius ** 2 - (x - sun.x) ** 2)
    if (half > 0) paint(sun.y - half, sun.y + half, 1)
    hills.forEach(({ top, phase, waves }, index) =>
      paint(top + 0.06 * Math.sin(phase + x * waves), 1, index + 2),
    )
  }

  const header = Buffer.from([0, 0, 0, 0, 0, 0, 0, 0, 8, 3, 0, 0, 0])
  header.writeUInt32BE(width, 0)
  header.writeUInt32BE(width, 4)
  return Buffer.concat([
    Buffer.from('89504e470d0a1a0a', 'hex'),
    chunk('IHDR', header),
    chunk('PLTE', Buffer.from(palette.flat())),
    chunk('IDAT', deflateSync(rows, { level: 1 })),
    chunk('IEND', Buffer.alloc(0)),
  ])
}
