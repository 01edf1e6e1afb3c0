import fc from 'fast-check'
import { expect, test } from 'vitest'
import { parseInSlices, stringifyInSlices } from './json-in-slices'
import { atOnce } from './interruptible-work'

function outcomeOf(parse: () => unknown) {
  try {
    return JSON.stringify(parse())
  } catch (error) {
    return error instanceof SyntaxError ? 'refused' : error
  }
}

function parseInPieces(text: string, pieceChars: number) {
  const work = parseInSlices(text, 0, pieceChars)
  for (let steps = 1; ; steps++) {
    const step = work.next()
    if (step.done) return { value: step.value, steps }
  }
}

const texts = fc
  .tuple(fc.jsonValue({ depthSize: 'large' }), fc.constantFrom(0, 2))
  .map(([value, indent]) => JSON.stringify(value, null, indent))

function expectSameOutcome(text: string, pieceChars: number) {
  expect(outcomeOf(() => parseInPieces(text, pieceChars).value)).toBe(outcomeOf(() => JSON.parse(text)))
}

test('any JSON reads as JSON.parse reads it, wherever it is cut', () => {
  fc.assert(fc.property(texts, fc.integer({ min: 1, max: 40 }), expectSameOutcome), { seed: 1, numRuns: 500 })
})

test('a damaged text is refused exactly when JSON.parse refuses it', () => {
  const damage = fc.constantFrom('', '"', '\\', ',', ':', '[', ']', '{', '}', ' ', '1')
  const damaged = fc.tuple(texts, fc.nat(), damage).map(([text, place, put]) => {
    const at = place % text.length
    return text.slice(0, at) + put + text.slice(at + 1)
  })
  fc.assert(fc.property(damaged, fc.integer({ min: 1, max: 40 }), expectSameOutcome), {
    seed: 2,
    numRuns: 1000,
  })
})

test('a member named __proto__ stays a member', () => {
  expectSameOutcome('{"__proto__":{"admin":true},"list":[1,2,3]}', 1)
})

test('a long list can be interrupted after each entry', () => {
  const text = JSON.stringify({ list: Array.from({ length: 100 }, (_, id) => ({ id })) })
  expect(parseInPieces(text, 50).steps).toBeGreaterThan(100)
})

test('plain data is written as JSON.stringify writes it', () => {
  const isWrittenAlike = (value, pieceEntries) => {
    const data = { value, absent: undefined }
    expect(atOnce(stringifyInSlices(data, pieceEntries))).toBe(JSON.stringify(data))
  }
  fc.assert(fc.property(fc.jsonValue(), fc.integer({ min: 1, max: 4 }), isWrittenAlike), {
    seed: 3,
    numRuns: 300,
  })
})
