import { IconButton } from '../controls/icon-button'
import type { Tone } from '../text/text'

/** Up to here a list that can be reordered draws plain rows: unlike recycled ones, they keep the focus as they move. */
export const LONGEST_PLAIN_LIST = 40

interface Props {
  index: number
  count: number
  labelOf: (direction: 'moveUp' | 'moveDown') => string
  tone?: Tone
  onMove: (toIndex: number) => void
}

/** At an end of the list a button only fades, since a disabled one would lose the keyboard's focus. */
export function MoveButtons({ index, count, labelOf, tone, onMove }: Props) {
  const button = (direction: 'moveUp' | 'moveDown', toIndex: number) => (
    <IconButton
      icon={direction}
      size={18}
      tone={tone}
      label={labelOf(direction)}
      style={(toIndex < 0 || toIndex >= count) && { opacity: 0.4 }}
      onPress={() => onMove(toIndex)}
    />
  )
  return (
    <>
      {button('moveUp', index - 1)}
      {button('moveDown', index + 1)}
    </>
  )
}
