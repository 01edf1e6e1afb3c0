import { circle, type Drawing, ground, shape } from './svg'

interface Sitter {
  wall: string
  coat: string
  skin: string
  /** Drawn behind the head, and over it. */
  hair: [colour: string, behind: string, over: string]
}

/** In cut paper and without a face, since these authors are made up. */
const portrait =
  ({ wall, coat, skin, hair: [hair, behind, over] }: Sitter): Drawing =>
  () => [
    ground(wall),
    circle(500, 470, 400, '#fff', 'opacity="0.16"'),
    shape(behind, hair),
    shape('M130 1000Q150 740 420 700H580Q850 740 870 1000Z', coat),
    shape('M425 560V705Q500 810 575 705V560Z', skin),
    shape('M425 560V640Q500 700 575 640V560Z', '#000', 'opacity="0.14"'),
    shape('M335 400Q335 210 500 210T665 400Q665 640 500 640T335 400Z', skin),
    shape(over, hair),
  ]

const PARTED = 'M320 440Q290 170 500 175T680 440Q640 330 560 285Q450 380 320 440Z'
const CROPPED = 'M328 410Q300 170 500 175T672 410Q650 290 500 290T328 410Z'

export const PORTRAITS = {
  marrowby: portrait({
    wall: '#2f6670',
    coat: '#e3a93c',
    skin: '#f0c7a6',
    hair: ['#8c3b22', 'M280 760Q250 150 500 160T720 760Z', PARTED],
  }),
  achterby: portrait({
    wall: '#7a2a33',
    coat: '#23262e',
    skin: '#e8b995',
    hair: [
      '#d9d9d6',
      'M305 470Q290 290 380 260H620Q710 290 695 470Z',
      'M420 545Q500 480 580 545Q500 560 420 545Z',
    ],
  }),
  oyelaran: portrait({
    wall: '#3b3a7a',
    coat: '#e8724a',
    skin: '#8a5637',
    hair: ['#17131a', 'M260 340a240 230 0 1 0 480 0a240 230 0 1 0 -480 0Z', CROPPED],
  }),
  delacourt: portrait({
    wall: '#c98a4b',
    coat: '#35506b',
    skin: '#c48d63',
    hair: ['#2a201c', '', `${CROPPED}M338 470Q350 670 500 670T662 470Q600 560 500 530Q400 560 338 470Z`],
  }),
  thornquist: portrait({
    wall: '#4d6b45',
    coat: '#efe6d2',
    skin: '#b47a52',
    hair: ['#1d1719', 'M410 150a90 80 0 1 0 180 0a90 80 0 1 0 -180 0Z', PARTED],
  }),
}
