import { isMarkedFinished } from '../model/progress'
import { keyOf, type PlayableRef } from '../model/refs'
import type { RunInSlices } from '../time/slicer'
import type { CarServices } from './contract'
import { listsOf } from './lists'

/** For "play something": what is loaded, else the first unfinished entry of the car's lists. */
export async function chooseUnnamed(
  services: CarServices,
  inSlices: RunInSlices,
  accountId: string,
  wantsEpisode: boolean,
): Promise<PlayableRef | undefined> {
  const { player, progress } = services
  const isLeft = (ref: PlayableRef) => !isMarkedFinished(progress.rows.get(keyOf(ref)))
  const loaded = player.state.get().playable?.ref
  if (!wantsEpisode && loaded && isLeft(loaded) && (services.canPlay(loaded) || player.holdsSound()))
    return loaded
  const lists = await inSlices(listsOf(services, accountId))
  const refs = (wantsEpisode ? lists.episodes : Object.values(lists).flat()).map(({ ref }) => ref)
  return refs.find(isLeft) ?? refs[0]
}
