import { keyOf } from '../model/refs'
import type { PlaybackFailure } from './contract'
import type { Controller } from './controller'
import { holds, isPlayIntended, type PlayRequest } from './state'

/** Null once there is sound, or the listener has taken over. */
export async function playUntilSound(
  controller: Controller,
  request: PlayRequest,
): Promise<PlaybackFailure | null> {
  const { ref } = request
  await controller.play(request)
  const { failure } = await controller.until(
    ({ item }) => !holds(item, ref) || !isPlayIntended(item) || item.hasSounded.sincePlay,
  )
  return failure && keyOf(failure.ref) === keyOf(ref) ? failure.cause : null
}
