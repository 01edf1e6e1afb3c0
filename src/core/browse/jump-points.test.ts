import { expect, test } from 'vitest'
import { nameKeyWithout } from '../catalogue/listing/sorted-listing'
import { compareKeys, fold, sortKeyOf } from '../model/text'
import { nameJumpPoints, titleJumpPoints } from './jump-points'

const keyOf = nameKeyWithout([])
const listed = (jumpPoints) => jumpPoints.map(({ label, index }) => `${label}${index}`).join(' ')

test('each initial leads to its first name, whatever its case, accent, punctuation or script', () => {
  const names = [
    '1001 Pools',
    '7 Seas',
    'amber',
    'Ångström',
    '"Quoted"',
    'Über',
    'Ночь',
    '雪',
    '长河',
    'カメ',
    '',
  ]
  const sorted = names.map(fold).sort((a, b) => compareKeys(sortKeyOf(a), sortKeyOf(b)))
  expect(
    listed(
      nameJumpPoints(
        sorted.map((foldedName) => ({ foldedName })),
        keyOf,
      ),
    ),
  ).toBe('#0 A2 Q4 U5 Н6 あ7 字8 …10')
  expect(nameJumpPoints([], keyOf)).toEqual([])
})

test('titles go by the initial of their author, or by the year that they were added', () => {
  const titles = [
    [['Ada Marsh'], '2026-06-01'],
    [['Émile Roux'], '2026-03-01'],
    [[], '2019-06-01'],
  ].map(([authors, day]) => ({ foldedName: 'x', item: { authors, addedAtMs: Date.parse(day) } }))
  expect(listed(titleJumpPoints(titles, 'author', []))).toBe('A0 E1 –2')
  expect(listed(titleJumpPoints(titles, 'surname', []))).toBe('M0 R1 –2')
  expect(listed(titleJumpPoints(titles, 'added', []))).toBe('20260 20192')
})
