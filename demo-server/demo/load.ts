import { SMALL_LIBRARY } from '../library/specs'
import { loadLibrary } from '../state/catalogue'
import type { State } from '../state/state'

export function loadDemo(state: State, _assetsDir?: string): void {
  loadLibrary(state, SMALL_LIBRARY)
}
