import {
  byline,
  chance,
  circle,
  type Drawing,
  FONT,
  gradient,
  ground,
  group,
  line,
  mirrored,
  rect,
  repeat,
  ring,
  shape,
  specks,
  stroke,
  wave,
  words,
} from './svg'

const leaf = (x: number, y: number, turn: number, fill: string) =>
  group(
    `translate(${x} ${y}) rotate(${turn})`,
    shape('M0 0Q70-58 175 0Q70 58 0 0', fill),
    line('M8 0H150', '#0d2a5c', 3, 0.45),
  )

export const SINGLE_COVERS: Record<string, Drawing> = {
  moths: () => [
    ground('#10261f'),
    specks(21, 130, '#e3c77d', 1000),
    rect(32, 32, 936, 936, 'none', stroke('#c9a95c', 3)),
    circle(500, 585, 270, '#1b3b30'),
    circle(500, 585, 284, 'none', `${stroke('#c9a95c', 4)} stroke-dasharray="0 16"`),
    group(
      'translate(500 545)',
      mirrored(
        shape(
          'M8 10C120 10 255 50 240 135 228 195 140 190 118 245 104 280 122 305 96 318 58 290 70 230 52 180 35 130 12 90 8 10',
          '#d98f77',
        ),
        shape('M14 30C110 40 205 70 198 128 190 168 115 165 90 205 60 150 25 100 14 30', '#efc0a0'),
        circle(135, 122, 31, '#10261f'),
        circle(135, 122, 21, '#e3b95c'),
        circle(135, 122, 9, '#10261f'),
        shape('M10-40C100-140 290-190 400-150 395-70 340 30 270 62 180 70 70 45 10 15Z', '#f3e9cf'),
        shape('M400-150C395-70 340 30 270 62L228 63C300 10 345-70 352-161Z', '#c9a95c'),
        repeat(6, (vein) =>
          line(
            `M18-12Q${150} ${-95 + vein * 24} ${338 - vein ** 2 * 4} ${-140 + vein * 38}`,
            '#8c7648',
            2.5,
            0.7,
          ),
        ),
        line('M10-40C100-140 290-190 400-150', '#a5573f', 10),
        circle(205, -55, 40, '#a5573f'),
        circle(205, -55, 29, '#10261f'),
        circle(212, -60, 20, '#f3e9cf'),
        circle(220, -66, 18, '#10261f'),
        line('M6-78Q25-140 80-172', '#e3c77d', 4),
        repeat(9, (barb) =>
          line(`M${10 + barb * 4 + barb ** 2 * 0.5} ${-94 - barb * 9}m-13-8 13 8 15 6`, '#e3c77d', 2.5),
        ),
        shape('M0-88Q30-80 27-20 30 80 0 150Z', '#e3c77d'),
        repeat(6, (band) => line(`M0 ${20 + band * 19}l${23 - band * 2.6}-5`, '#8c7648', 4)),
      ),
    ),
    words('What the/Moths Know', 500, 165, { font: FONT.classic, size: 124, fill: '#f3e9cf', leading: 0.98 }),
    byline('Priya Thornquist', 505, 932, '#e3c77d'),
  ],
  oranges: () => {
    const between = chance(5)
    const fruit: [number, number][] = [
      [95, 110],
      [350, 60],
      [640, 120],
      [905, 75],
      [950, 370],
      [45, 420],
      [85, 760],
      [290, 925],
      [610, 945],
      [890, 850],
      [965, 630],
    ]
    return [
      ground('#153e8a'),
      ...fruit.map(([x, y]) =>
        repeat(5, (index) => leaf(x, y, index * 72 + between(0, 45), index % 2 ? '#2f8f66' : '#69b578')),
      ),
      ...fruit.map(([x, y]) => {
        const radius = between(76, 98)
        const pores = repeat(14, () => circle(x + between(5, 55), y + between(0, 50), 2.4, '#c9560f'))
        return (
          circle(x, y, radius, '#ee7817') +
          circle(x - 9, y - 9, radius - 14, '#fb9a2b') +
          pores +
          circle(x - 30, y - 38, 7, '#27694c')
        )
      }),
      ...fruit.map(([x, y]) =>
        group(
          `translate(${x + 128} ${y + between(-70, 70)})`,
          repeat(5, (petal) =>
            group(`rotate(${petal * 72})`, shape('M0 0Q18-20 0-38Q-18-20 0 0', '#fff7e6')),
          ),
          circle(0, 0, 7, '#f6c343'),
        ),
      ),
      rect(175, 285, 650, 450, '#fff7e6', 'rx="225"'),
      rect(191, 301, 618, 418, 'none', `rx="209" ${stroke('#ee7817', 3)}`),
      words('Bitter/Oranges', 500, 455, {
        font: FONT.serif,
        size: 132,
        weight: 600,
        italic: true,
        spacing: -3,
        leading: 0.9,
        fill: '#153e8a',
      }),
      words('LUCÍA FERRÁNDIZ', 503, 660, {
        font: FONT.geometric,
        size: 34,
        weight: 600,
        spacing: 5,
        fill: '#c9560f',
      }),
    ]
  },
  fox: () => [
    gradient('sky', ['#b7d6de', '#e6f0ee']),
    ground('url(#sky)'),
    ...[35, 125, 850, 945].map((x, tree) => {
      const between = chance(tree + 3)
      return (
        rect(x, 0, 34, 860, '#fbfdfc') +
        repeat(13, (scar) => rect(x + (scar % 2) * 16, scar * 64 + between(0, 40), 18, 6, '#42586a'))
      )
    }),
    wave(790, 18, 190, 1, '#fff'),
    `<ellipse cx="510" cy="845" rx="320" ry="26" fill="#cfe2e8"/>`,
    shape('M255 760C230 560 390 455 545 460 700 465 790 590 770 720Z', '#d9541e'),
    shape(
      'M770 660C800 800 660 858 490 855 360 852 250 820 195 735 330 785 430 745 560 735 660 728 740 715 770 660',
      '#ee7a30',
    ),
    shape(
      'M195 735C255 757 310 764 365 760L340 785 385 797 350 815 392 847C305 833 235 797 195 735',
      '#fff6e8',
    ),
    group(
      'translate(400 635) rotate(-13)',
      mirrored(
        shape('M30-85 128-190 135-30Z', '#ee7a30'),
        shape('M68-85 116-148 120-60Z', '#3b2a2e'),
        shape('M-1-98Q115-98 162 12L-1 112Z', '#f28c3e'),
        shape('M162 12Q60-12 14 92L0 118Q95 85 162 12', '#fff6e8'),
        line('M48 22q22 18 46-2', '#3b2a2e', 7),
      ),
      circle(0, 106, 16, '#3b2a2e'),
    ),
    group(
      'translate(600 665)',
      circle(0, 0, 56, '#fff', 'opacity=".22"'),
      repeat(6, (arm) => group(`rotate(${arm * 60})`, line('M0 0V-40M-10-33 0-23 10-33', '#fff', 5))),
    ),
    specks(31, 120, '#fff', 820, 6),
    words('The Fox Who/Kept Winter', 500, 190, {
      font: FONT.bookman,
      size: 94,
      weight: 600,
      spacing: -2,
      leading: 1.12,
      fill: '#223c52',
    }),
    byline('Åsa Brenholt', 505, 950, '#223c52'),
  ],
  stairs: () => [
    ground('#f2ead8'),
    circle(800, 330, 135, '#e2402b'),
    ...['#f2b632', '#e2402b', '#1f4fa3', '#1b1b1f'].map((fill, flight) =>
      shape(`M${-60 + flight * 150} 1000${repeat(13, () => 'v-66h82')}V1000Z`, fill),
    ),
    group(
      'translate(553 474)',
      circle(6, -112, 14, '#1b1b1f'),
      line('M3-88-2-48-16-3M-2-48 26-64 44-68M2-82-22-56M2-82 26-92', '#1b1b1f', 11),
    ),
    words('A Short/History of', 62, 150, {
      font: FONT.grotesque,
      size: 112,
      weight: 700,
      spacing: -5,
      anchor: 'start',
      leading: 0.96,
      fill: '#1b1b1f',
    }),
    words('Stairs', 60, 410, {
      font: FONT.grotesque,
      size: 160,
      weight: 700,
      spacing: -7,
      anchor: 'start',
      fill: '#1f4fa3',
    }),
    words('Walter/Imrie-Nash', 950, 885, {
      font: FONT.grotesque,
      size: 58,
      weight: 700,
      anchor: 'end',
      spacing: -1,
      fill: '#f2ead8',
    }),
  ],
  contour: () => [
    ground('#31584a'),
    repeat(27, (level) => {
      const fill = `color-mix(in oklab, #f7dfa5 ${Math.min(100, (level / 23) ** 2 * 100)}%, #124049)`
      return shape(
        ring(610, 340, 1000 - level * 37, 0.105),
        fill,
        stroke('#14281f', level % 5 ? 1.6 : 3.4, 0.45),
      )
    }),
    shape(ring(610, 340, 1000 - 19 * 37, 0.105), 'none', `${stroke('#cf2f22', 9)} stroke-dasharray="20 17"`),
    shape('M610 322 627 352H593Z', '#14281f'),
    words('Contour/Lines', 60, 745, {
      font: FONT.serif,
      size: 152,
      weight: 900,
      anchor: 'start',
      spacing: -3,
      leading: 0.9,
      fill: '#fffaea',
    }),
    byline('Morag Ishikane', 66, 955, '#fffaea', 'start'),
  ],
  rooms: () => [
    gradient('wall', ['#f9b98b', '#e97f6c', '#a9506d'], 'x2="1" y2="1"'),
    gradient('glass', ['#fff2bd', '#ffc45e']),
    ground('url(#wall)'),
    repeat(12, (index) => {
      const [x, y] = [92 + (index % 4) * 226, 62 + Math.floor(index / 4) * 222]
      const lit = [1, 3, 4, 6, 9, 11].includes(index)
      const dark = '#3a2547'
      const tenant = {
        1: shape('M20 165v-26h34v26ZM37 140Q5 110 14 88Q36 105 37 130Q40 95 64 84Q68 115 37 140', dark),
        6: shape('M62 165q-8-42 14-56l-2-30 13 11h12l13-11-2 32q14 20 6 54Z', dark),
        9: circle(92, 100, 19, dark) + shape('M58 165q2-44 34-44t34 44Z', dark),
        4: shape('M0 165V60Q4 20 40 6Q44 100 0 165M138 165V60Q134 20 98 6Q94 100 138 165', '#d6544d'),
      }[index]
      return group(
        `translate(${x} ${y})`,
        shape('M0 177H150l34 26H30Z', dark, 'opacity=".2"'),
        shape('M0 165V69a69 69 0 0 1 138 0V165Z', lit ? 'url(#glass)' : dark, stroke('#fde9d2', 7)),
        tenant ?? line('M69 0V165M0 76H138', '#fde9d2', 5),
        rect(-14, 163, 166, 14, '#fde9d2'),
      )
    }),
    rect(0, 735, 1000, 265, '#3a2547'),
    words('Rooms Facing West', 500, 862, { font: FONT.classic, size: 108, italic: true, fill: '#ffe2a8' }),
    byline('Samir Delacourt', 505, 948, '#f4a98c'),
  ],
  rain: () => {
    const between = chance(9)
    return [
      gradient('sky', ['#27384a', '#52708a']),
      ground('url(#sky)'),
      repeat(520, () => {
        const [x, y, length] = [between(0, 1040), between(-60, 880), between(30, 90)]
        return Math.abs(x - 505) < 175 && y > 500
          ? ''
          : line(
              `M${x} ${y}l${-length / 9} ${length}`,
              '#cfe2f0',
              between(1.2, 3),
              between(0.1, y < 340 ? 0.25 : 0.6),
            )
      }),
      rect(0, 858, 1000, 142, '#1c2936'),
      repeat(
        12,
        (splash) =>
          `<ellipse cx="${splash * 88 + between(0, 40)}" cy="${between(870, 895)}" rx="${between(14, 36)}" ry="4" fill="none" ${stroke('#9db9cf', 2, 0.6)}/>`,
      ),
      shape(
        'M478 660Q455 720 452 800H478L474 862H494L500 800H508L522 862H542L530 800H552Q548 720 524 660Z',
        '#111a23',
      ),
      circle(501, 642, 23, '#111a23'),
      group(
        'translate(500 610) rotate(6)',
        line('M0-178V95', '#111a23', 6),
        shape(`M-200 0C-180-210 180-210 200 0${repeat(4, () => 'q-50-32-100 0')}`, '#f9c623'),
        shape(
          'M0-157Q95-120 100 0Q50-32 0 0ZM0-157C-100-157-188-105-200 0Q-150-32-100 0Q-95-120 0-157',
          '#e9a412',
        ),
      ),
      words('The Weight/of Rain', 500, 185, {
        font: FONT.serif,
        size: 138,
        spacing: -2,
        leading: 1,
        fill: '#f4f7f8',
      }),
      byline('Samir Delacourt', 505, 958, '#f9c623'),
    ]
  },
}
