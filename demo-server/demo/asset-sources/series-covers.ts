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
  rect,
  repeat,
  shape,
  specks,
  stroke,
  through,
  wave,
  words,
} from './svg'

const CREAM = '#f8efdc'
const INK = '#16151a'

const marshTitle = (title: string, fill: string) =>
  words(title, 500, 175, { font: FONT.serif, size: 122, weight: 600, italic: true, spacing: -2, fill })

function glints(seed: number, x: number, top: number, fill: string): string {
  const between = chance(seed)
  return repeat(11, (row) => {
    const half = between(35, 120) - row * 3
    return line(`M${x - half + between(-25, 25)} ${top + row * 15}h${half * 2}`, fill, 5, 0.9 - row * 0.07)
  })
}

function reeds(seed: number, fill: string): string {
  const between = chance(seed)
  return repeat(46, (index) => {
    const inset = between(0, 170)
    const x = index % 2 ? inset : 1000 - inset
    const [lean, height] = [between(-45, 45), between(150, 330) - inset * 0.7]
    return shape(
      `M${x - 4} 1000q4 ${-height / 1.6} ${lean} ${-height}q${6 - lean} ${height / 2.4} ${9 - lean} ${height}Z`,
      fill,
    )
  })
}

const quillTitle = (title: string, y: number, fill: string) =>
  words(title, 66, y, {
    font: FONT.narrow,
    size: 166,
    weight: 700,
    anchor: 'start',
    spacing: -3,
    leading: 0.86,
    fill,
  })
const spaceTitle = (title: string, y: number) =>
  words(title, 510, y, { font: FONT.geometric, size: 108, spacing: 11, fill: '#fff', leading: 1.08 })

export const SERIES_COVERS: Record<string, Drawing> = {
  keeper: () => [
    gradient('sky', ['#0f2440', '#1d4a66', '#5d9296', '#f2c489']),
    gradient('beam', ['#ffe9a800', '#ffe9a8cc'], 'x2="1" y2="0"'),
    rect(0, 0, 1000, 740, 'url(#sky)'),
    specks(3, 90, CREAM, 480),
    shape('M700 455 0 350V600Z', 'url(#beam)'),
    rect(0, 730, 1000, 270, '#17405a'),
    glints(2, 690, 790, '#ffd98a'),
    shape('M470 760Q600 700 700 705T1000 735V775H470Z', '#0c2033'),
    shape('M655 720 675 490H725L745 720Z', CREAM),
    shape('M661 650 666 596H734L739 650ZM670 545 674 500H726L730 545Z', '#c8483a'),
    rect(662, 480, 76, 14, '#0c2033'),
    circle(700, 455, 62, '#ffe9a8', 'opacity=".3"'),
    rect(680, 434, 40, 46, '#fff3c4'),
    shape('M668 436 700 402 732 436ZM760 725V685L795 660 830 685V725Z', '#0c2033'),
    rect(787, 686, 16, 18, '#ffd98a'),
    repeat(8, (lamp) => {
      const [x, y, size] = [480 - lamp * 30 - lamp ** 2 * 2.4, 745 + lamp ** 2 * 1.7, 4 + lamp * 1.1]
      return (
        line(`M${x} ${y}v${-size * 6}`, '#0c2033', size * 0.6) +
        circle(x, y - size * 6, size * 2.3, '#ffe9a8', 'opacity=".25"') +
        circle(x, y - size * 6, size, '#fff3c4')
      )
    }),
    wave(880, 10, 120, 0, '#0c2033'),
    reeds(1, '#081624'),
    marshTitle('The Keeper of/Small Lights', CREAM),
    byline('Ines Marrowby', 505, 955, CREAM),
  ],
  tide: () => [
    gradient('sky', ['#fbe9cf', '#fad3a6', '#f4a07c']),
    rect(0, 0, 1000, 760, 'url(#sky)'),
    circle(640, 620, 215, '#fff6e0'),
    line(
      'M770 420q16-16 32 0q16-16 32 0M850 470q11-11 22 0q11-11 22 0M160 480q13-13 26 0q13-13 26 0',
      '#17454f',
      5,
    ),
    wave(722, 5, 40, 0, '#6fb0aa'),
    group(
      'translate(450 745) rotate(-4)',
      line('M0 0V-375', '#22262e', 8),
      shape('M12-365Q170-240 205-48H12Z', '#b72f2a'),
      shape('M-12-335Q-90-170-190-48H-12Z', '#d9533b'),
      shape('M0-378 52-366 0-352Z', '#17454f'),
      shape('M-215-32H225Q195 45 130 45H-140Q-190 30-215-32Z', '#22262e'),
      line('M-196-14H208', CREAM, 5),
    ),
    wave(772, 12, 46, 1, '#3f8c90'),
    wave(822, 15, 58, 3, '#276a75'),
    wave(876, 14, 74, 5, '#17454f'),
    reeds(4, '#0d2e37'),
    marshTitle('A Tide for/the Taking', '#17343f'),
    byline('Ines Marrowby', 505, 955, CREAM),
  ],
  ferry: () => [
    gradient('sky', ['#2a1d45', '#66356a', '#c8657a', '#f7b18a']),
    rect(0, 0, 1000, 740, 'url(#sky)'),
    specks(8, 50, CREAM, 380),
    circle(745, 480, 74, '#fdecc8'),
    shape(
      `M0 610H1000V740${repeat(5, () => 'h-20v-20a80 80 0 0 0-160 0v20h-20')}Z`,
      '#8a4a74',
      'opacity=".75"',
    ),
    rect(0, 735, 1000, 265, '#47295a'),
    glints(5, 760, 755, '#fdd3a6'),
    glints(9, 390, 815, '#f0a45e'),
    group(
      'translate(390 790)',
      repeat(5, (puff) =>
        circle(
          -20 - puff * 44,
          -235 - puff * 22 + puff ** 2 * 2,
          16 + puff * 7,
          '#fdecc8',
          `opacity="${0.5 - puff * 0.08}"`,
        ),
      ),
      rect(-18, -210, 46, 80, '#c8483a'),
      rect(-18, -210, 46, 16, '#1c1330'),
      rect(-90, -145, 200, 50, CREAM),
      rect(-160, -100, 320, 60, CREAM),
      rect(-172, -104, 344, 9, '#1c1330'),
      repeat(8, (pane) => rect(-143 + pane * 37, -83, 24, 24, '#eb9a3c', 'rx="4"')),
      repeat(4, (pane) => rect(-68 + pane * 42, -133, 28, 18, '#eb9a3c', 'rx="3"')),
      shape('M-215-44H160L240-62Q220 0 180 10H-190Z', '#1c1330'),
    ),
    wave(886, 8, 100, 2, '#251839'),
    reeds(7, '#150e24'),
    marshTitle('The Last Ferry/to Orrow', CREAM),
    byline('Ines Marrowby', 505, 955, CREAM),
  ],
  train: () => [
    ground('#d63b27'),
    circle(800, 660, 172, CREAM),
    repeat(12, (hour) => group(`translate(800 660) rotate(${hour * 30})`, rect(-5, -158, 10, 26, INK))),
    line('M800 660 797 572M800 660 740 556', INK, 12),
    circle(800, 660, 16, INK),
    rect(0, 776, 1000, 120, '#d63b27'),
    shape(
      `M0 775H1000V1000H0Z${repeat(6, (arch) => `M${28 + arch * 165} 885h120v-20a60 60 0 0 0-120 0Z`)}`,
      INK,
      'fill-rule="evenodd"',
    ),
    repeat(
      3,
      (car) =>
        rect(car * 160 - 40, 690, 150, 74, INK, 'rx="9"') +
        repeat(4, (pane) =>
          rect(car * 160 - 26 + pane * 33, 706, 22, 26, car === 1 && pane === 2 ? CREAM : '#f6b73c'),
        ),
    ),
    shape('M440 764V672H500V702H570V668H596V702H612Q630 730 612 750L640 776H440Z', INK),
    repeat(14, (wheel) => circle(wheel * 44 + 10, 766, 11, INK)),
    repeat(6, (puff) =>
      circle(
        570 - puff * 50,
        645 - puff * 13 + puff ** 2,
        15 + puff * 4,
        INK,
        `opacity="${0.75 - puff * 0.11}"`,
      ),
    ),
    quillTitle('THE', 180, INK),
    quillTitle('MIDNIGHT/TIMETABLE', 320, CREAM),
    words('An Inspector Quill mystery', 352, 177, {
      font: FONT.serif,
      size: 38,
      italic: true,
      anchor: 'start',
      fill: INK,
    }),
    byline('Desmond Achterby', 72, 958, CREAM, 'start'),
  ],
  key: () => [
    ground('#eeb72f'),
    group(
      'translate(770 0)',
      circle(0, 235, 150, INK),
      shape('M-24 255A52 52 0 1 1 24 255L42 335H-42Z', CREAM),
      circle(0, 207, 24, '#d63b27'),
      circle(0, 207, 10, INK),
      rect(-52, 385, 104, 24, INK, 'rx="12"'),
      shape('M-27 370H27V520H135V560H95V590H135V660H95V630H62V660H27V700H-27Z', INK),
    ),
    repeat(8, (house) => {
      const [x, top] = [house * 128 - 5, 800 - ((house * 37) % 50)]
      return (
        shape(`M${x} 900V${top}l64-56 64 56V900Z`, INK) +
        rect(x + 46, 828, 36, 57, house === 3 ? '#d63b27' : CREAM) +
        circle(x + 64, top - 4, 11, '#eeb72f')
      )
    }),
    rect(0, 885, 1000, 115, INK),
    quillTitle('A KEY/FOR/EVERY', 200, INK),
    quillTitle('DOOR', 628, '#b92c1c'),
    byline('Desmond Achterby', 72, 958, CREAM, 'start'),
  ],
  orbit: () => [
    ground('#0a0e22'),
    specks(11, 220, '#dfe6ff', 1000, 2.2),
    gradient('planet', ['#ffe2b0', '#f58a4b', '#a8326a', '#1a1440', '#0a0e22'], 'x1=".1" x2=".75" y2="1"'),
    group(
      'translate(500 610) rotate(-17)',
      repeat(
        9,
        (band) =>
          `<ellipse rx="${320 + band * 24}" ry="${62 + band * 6}" fill="none" ${stroke('#f7c9a0', band % 3 ? 3 : 9, 0.5)}/>`,
      ),
      circle(0, 0, 235, 'url(#planet)'),
      repeat(9, (band) =>
        line(
          `M${-320 - band * 24} 0a${320 + band * 24} ${62 + band * 6} 0 0 0 ${640 + band * 48} 0`,
          '#ffe2b0',
          band % 3 ? 3 : 9,
          0.9,
        ),
      ),
      circle(330, -190, 15, '#9be7e0'),
    ),
    spaceTitle('THE SLOW/ORBIT', 170),
    byline('Kei Oyelaran', 505, 945, '#f7c9a0'),
  ],
  signal: () => [
    ground('#04252b'),
    specks(12, 120, '#c8fff4', 520, 2.2),
    gradient('star', ['#fff1c9', '#ff6a4d']),
    circle(500, 505, 140, 'url(#star)'),
    repeat(19, (row) => {
      const between = chance(row + 40)
      const [first, second] = [between(0, 6), between(0, 6)]
      const trace = through(251, (step) => {
        const lift =
          Math.exp(-(((step - 125) / 50) ** 2)) *
          (34 + 22 * Math.sin(step / 7 + first) + 12 * Math.sin(step / 3.1 + second))
        return [step * 4, 590 + row * 15 - lift * (0.6 + Math.sin((row / 18) * Math.PI))]
      })
      return shape(`${trace}V1000H0Z`, '#04252b') + line(trace, '#6fe8d2', 3.2, 1 - row * 0.025)
    }),
    spaceTitle('SIGNAL FROM/ARDENT', 170),
    byline('Kei Oyelaran', 505, 945, '#ffb79a'),
  ],
}
