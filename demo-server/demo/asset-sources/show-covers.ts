import {
  chance,
  circle,
  type Drawing,
  FONT,
  ground,
  line,
  rect,
  repeat,
  ring,
  shape,
  specks,
  stroke,
  words,
} from './svg'

export const SHOW_COVERS: Record<string, Drawing> = {
  'small-hours': () => {
    const between = chance(14)
    return [
      ground('#1a1660'),
      repeat(7, (step) => circle(760, 250, 780 - step * 100, '#6f63ff', 'opacity=".13"')),
      specks(15, 70, '#fff', 700, 3),
      shape('M820 82A140 140 0 1 0 926 255A112 112 0 0 1 820 82', '#ffe27a'),
      repeat(12, (block) => {
        const top = between(790, 900)
        const panes = repeat(12, (pane) =>
          between(0, 1) < 0.24
            ? rect(block * 86 + 12 + (pane % 3) * 22, top + 20 + Math.floor(pane / 3) * 34, 13, 18, '#ffe27a')
            : '',
        )
        return rect(block * 86 - 2, top, 88, 220, '#0b0930') + panes
      }),
      words('small/hours', 62, 530, {
        font: FONT.geometric,
        size: 250,
        weight: 600,
        anchor: 'start',
        spacing: -9,
        leading: 0.86,
        fill: '#fff',
      }),
    ]
  },
  'root-and-branch': () => [
    ground('#1f5c3d'),
    shape(ring(500, 500, 448, 0.022), '#4a2c1a'),
    shape(ring(500, 500, 420, 0.022), '#f0d5a0'),
    repeat(20, (year) =>
      shape(
        ring(500, 500, 402 - year * 20 + 5 * Math.sin(year * 2.1), 0.022),
        'none',
        stroke('#c58f4c', year % 3 ? 2.5 : 6, 0.6),
      ),
    ),
    line('M790 205 735 268 728 290 700 312', '#4a2c1a', 6),
    words('Root &amp;/Branch', 500, 475, {
      font: FONT.serif,
      size: 190,
      weight: 900,
      spacing: -5,
      leading: 0.94,
      fill: '#173f2b',
    }),
  ],
}
