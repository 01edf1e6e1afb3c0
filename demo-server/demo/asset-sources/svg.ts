import { seededRandom } from '../../library/random'

export const SIDE = 1000

/** The parts of one cover, back to front. */
export type Drawing = () => string[]

export const FONT = {
  serif: 'Literata',
  geometric: 'URW Gothic',
  narrow: 'Liberation Sans Narrow',
  grotesque: 'Nimbus Sans',
  bookman: 'URW Bookman',
  classic: 'P052',
}

export const rect = (x: number, y: number, width: number, height: number, fill: string, more = '') =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${fill}" ${more}/>`
export const ground = (fill: string) => rect(0, 0, SIDE, SIDE, fill)
export const circle = (x: number, y: number, radius: number, fill: string, more = '') =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}" ${more}/>`
export const shape = (outline: string, fill: string, more = '') =>
  `<path d="${outline}" fill="${fill}" ${more}/>`
export const stroke = (colour: string, width: number, opacity = 1) =>
  `stroke="${colour}" stroke-width="${width}" stroke-opacity="${opacity}" stroke-linecap="round" stroke-linejoin="round"`
export const line = (outline: string, colour: string, width: number, opacity = 1) =>
  shape(outline, 'none', stroke(colour, width, opacity))
export const group = (transform: string, ...parts: string[]) =>
  `<g transform="${transform}">${parts.join('')}</g>`
export const mirrored = (...parts: string[]) => parts.join('') + group('scale(-1 1)', ...parts)
export const repeat = (count: number, draw: (index: number) => string) =>
  Array.from({ length: count }, (_, index) => draw(index)).join('')

/** Fill with `url(#id)` afterwards. */
export const gradient = (id: string, colours: string[], direction = 'x2="0" y2="1"') =>
  `<linearGradient id="${id}" ${direction}>${colours
    .map((colour, index) => `<stop offset="${index / (colours.length - 1)}" stop-color="${colour}"/>`)
    .join('')}</linearGradient>`

interface Lettering {
  font: string
  size: number
  fill: string
  weight?: number
  italic?: boolean
  spacing?: number
  anchor?: 'start' | 'middle' | 'end'
  leading?: number
}

/** Lines are separated by a slash. */
export function words(text: string, x: number, y: number, style: Lettering): string {
  const { font, size, fill, weight = 400, italic, spacing = 0, anchor = 'middle', leading = 1.04 } = style
  const look = `font-family="${font}" font-size="${size}" font-weight="${weight}" font-style="${italic ? 'italic' : 'normal'}"`
  return text
    .split('/')
    .map(
      (row, index) =>
        `<text x="${x}" y="${y + index * size * leading}" ${look} fill="${fill}" letter-spacing="${spacing}" text-anchor="${anchor}">${row}</text>`,
    )
    .join('')
}

export const byline = (
  name: string,
  x: number,
  y: number,
  fill: string,
  anchor: Lettering['anchor'] = 'middle',
) =>
  words(name.toUpperCase(), x, y, { font: FONT.geometric, size: 42, weight: 600, spacing: 9, fill, anchor })

/** Gives a function for numbers between two bounds, the same on every run. */
export function chance(seed: number) {
  const random = seededRandom(seed)
  return (low: number, high: number) => low + (random.below(10_000) / 10_000) * (high - low)
}

export function specks(seed: number, count: number, fill: string, maxY: number, maxRadius = 2.6): string {
  const between = chance(seed)
  return repeat(count, () =>
    circle(between(0, SIDE), between(0, maxY), between(1, maxRadius), fill, `opacity="${between(0.3, 0.9)}"`),
  )
}

export const through = (count: number, point: (index: number) => [number, number]) =>
  `M${Array.from({ length: count }, (_, index) => point(index).map((value) => value.toFixed(1))).join('L')}`

export const wave = (y: number, height: number, length: number, phase: number, fill: string) =>
  shape(
    `${through(201, (step) => [step * 5, y + height * Math.sin(phase + (step * 5) / length)])}V${SIDE}H0Z`,
    fill,
  )

/** An uneven ring, like a contour line or a year in a tree. */
export const ring = (x: number, y: number, radius: number, roughness: number) =>
  `${through(240, (step) => {
    const angle = (step * Math.PI) / 120
    const swell =
      Math.sin(angle * 2 + radius / 260) +
      0.6 * Math.sin(angle * 3 + 1 - radius / 170) +
      0.3 * Math.sin(angle * 7 + radius / 110) +
      0.12 * Math.sin(angle * 13 - radius / 90)
    const reach = radius * (1 + roughness * swell)
    return [x + reach * Math.cos(angle), y + reach * Math.sin(angle)]
  })}Z`
