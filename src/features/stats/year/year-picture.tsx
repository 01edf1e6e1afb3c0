import type { Ref } from 'react'
import Svg, { G, Rect, Text, type TextProps } from 'react-native-svg'
import type { YearReview } from '@/core/stats/year'
import { CLOTHS, FOIL, host, Spine } from '@/ui'
import { arrangeSpines, BOARD } from './arrange-spines'
import type { YearWords } from './use-year-words'

export const PICTURE = { width: 360, height: 560 }
const MARGIN = 24
const ROOM = PICTURE.width - 2 * MARGIN
const LISTS = { y: 150, step: 56 }
const THINNEST_TITLED = 9

/** SVG text cannot be measured before it is drawn, so this goes by Literata's average letter. */
function fitted(text: string, fontSize: number, room: number) {
  let used = 0
  const letters = [...text]
  const fitting = letters.filter((letter) => (used += fontSize * (letter >= '\u2E80' ? 1 : 0.56)) <= room)
  return fitting.length === letters.length ? text : `${fitting.slice(0, -1).join('').trimEnd()}…`
}

function Stamped({
  text,
  size,
  room = ROOM,
  ...rest
}: TextProps & { text: string; size: number; room?: number }) {
  return (
    <Text fill={FOIL} fontFamily={host.serifFamily} fontSize={size} {...rest}>
      {fitted(text, size, room)}
    </Text>
  )
}

function Shelves({ books, y }: { books: YearReview['finished']; y: number }) {
  const { spines, boardYs } = arrangeSpines(books, { width: ROOM, height: PICTURE.height - MARGIN - y })
  return (
    <G transform={`translate(${MARGIN} ${y})`}>
      {spines.map(({ itemId, title, ...spine }, index) => {
        const size = Math.min(spine.width * 0.6, spine.height / 9, 12)
        return (
          <Spine key={itemId} index={index} {...spine}>
            {(stamp) =>
              spine.width >= THINNEST_TITLED && (
                <G
                  transform={`translate(${spine.width / 2 - size * 0.35} ${spine.height / 2 + 1}) rotate(90)`}
                >
                  <Stamped
                    text={title}
                    size={size}
                    room={spine.height - 16}
                    fill={stamp}
                    textAnchor="middle"
                  />
                </G>
              )
            }
          </Spine>
        )
      })}
      {boardYs.map((boardY) => (
        <Rect key={boardY} y={boardY} width={ROOM} height={BOARD} fill={FOIL} />
      ))}
    </G>
  )
}

interface Props {
  ref: Ref<Svg>
  words: YearWords
  books: YearReview['finished']
  width: number
}

export function YearPicture({ ref, words, books, width }: Props) {
  const column = ROOM / words.figures.length
  return (
    <Svg
      ref={ref}
      width={width}
      height={(width * PICTURE.height) / PICTURE.width}
      viewBox={`0 0 ${PICTURE.width} ${PICTURE.height}`}
    >
      <Rect {...PICTURE} fill={CLOTHS[0]} />
      <Stamped x={MARGIN} y={48} size={22} text={words.heading} />
      <Rect x={MARGIN} y={62} width={ROOM} height={0.6} fill={FOIL} opacity={0.5} />
      {words.figures.map(({ value, label }, index) => (
        <G key={label} transform={`translate(${MARGIN + index * column} 102)`}>
          <Stamped size={30} room={column} text={value} />
          <Stamped y={18} size={12} room={column} opacity={0.8} text={label} />
        </G>
      ))}
      {words.lists.map(({ label, names: [first = '', ...others] }, index) => (
        <G key={label} transform={`translate(${MARGIN} ${LISTS.y + index * LISTS.step})`}>
          <Stamped size={11} opacity={0.8} text={label} />
          <Stamped y={18} size={16} text={first} />
          <Stamped y={33} size={11} text={others.join(' · ')} />
        </G>
      ))}
      <Shelves books={books} y={LISTS.y + words.lists.length * LISTS.step - 16} />
    </Svg>
  )
}
