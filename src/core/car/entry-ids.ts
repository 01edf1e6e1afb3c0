import * as v from 'valibot'
import { refFields, refOf, type PlayableRef } from '../model/refs'

export const idOf = (ref: PlayableRef) => JSON.stringify(refOf(ref))

/** Null for anything that `idOf` did not make. */
export function refOfId(id: string): PlayableRef | null {
  try {
    return v.parse(v.object(refFields), JSON.parse(id))
  } catch {
    return null
  }
}
