import { describe, expect, test } from 'vitest'
import { CLOTHS, FOIL, TINT_OPACITY, themes, tintedThemes } from './palette'

const channels = (hex) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16))

function luminance(rgb) {
  const [r, g, b] = rgb
    .map((value) => value / 255)
    .map((c) => (c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4))
  return 0.2126 * r + 0.7152 * g + 0.0722 * b
}

function contrast(hex, rgb) {
  const [low, high] = [luminance(channels(hex)), luminance(rgb)].sort((a, b) => a - b)
  return (high + 0.05) / (low + 0.05)
}

const inks = ['ink', 'inkSoft', 'accent', 'danger']

describe.each(Object.keys(themes))('the %s theme', (name) => {
  const { colors } = themes[name]

  test.each(inks)('%s is readable on every background', (ink) => {
    for (const ground of ['ground', 'surface', 'sunken', 'accentWash']) {
      expect(contrast(colors[ink], channels(colors[ground])), ground).toBeGreaterThanOrEqual(4.5)
    }
  })

  test('text on the accent is readable, and the edge of a field is visible', () => {
    expect(contrast(colors.onAccent, channels(colors.accent))).toBeGreaterThanOrEqual(4.5)
    expect(contrast(colors.outline, channels(colors.ground))).toBeGreaterThanOrEqual(3)
  })
})

describe.each(Object.keys(tintedThemes))('over the tint of a black or a white cover, %s', (name) => {
  test.each(inks)('%s is readable', (ink) => {
    const tinted = tintedThemes[name].colors
    for (const art of [0, 255]) {
      const mixed = channels(tinted.ground).map((value) => value + (art - value) * TINT_OPACITY)
      expect(contrast(tinted[ink], mixed)).toBeGreaterThanOrEqual(4.5)
    }
  })
})

test.each(CLOTHS)('a title stamped on the cloth %s is readable', (cloth) => {
  expect(contrast(FOIL, channels(cloth))).toBeGreaterThanOrEqual(4.5)
})
