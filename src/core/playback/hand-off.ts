import { keyOf } from '../model/refs'
import type { HandOff } from '../progress/hand-off/contract'
import type { Controller } from './controller'
import { holds } from './state'

/** Tells the hand-off what plays here, and pauses for a later Play elsewhere. */
export function takeTurnsWithOtherDevices(handOff: HandOff, { state, dispatch }: Controller) {
  state.listen(({ item }) =>
    handOff.setPlaying(
      item?.intent.kind === 'play'
        ? { ref: item.stated.ref, isPlaceChosen: item.intent.beforeJump !== undefined }
        : null,
    ),
  )
  handOff.onOvertaken(({ ref }) => {
    const { item, opening } = state.get()
    if (opening && keyOf(opening.ref) === keyOf(ref)) dispatch({ type: 'opening-cancelled' })
    if (holds(item, ref)) dispatch({ type: 'pause-requested' })
  })
}
