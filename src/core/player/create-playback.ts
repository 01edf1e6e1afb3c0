import type { Foundation } from '../foundation'
import { keyOf, type PlayableRef } from '../model/refs'
import { createSleepTimer } from '../sleep/create-sleep-timer'
import { createUpNext } from '../up-next/create-up-next'
import { moveOn } from '../up-next/move-on'
import { wantsSound } from './contract'
import { createPlayer } from './create-player'
import { describeToLockScreen, obey } from './lock-screen'
import { createOpener } from './opener'
import type { PlaybackServices } from './services'
import { createSlot } from './slot'

/** Wires the player, the sleep timer and Up Next to each other, to the audio port and to the accounts. */
export function createPlayback(base: Foundation, services: PlaybackServices) {
  const { accounts, downloads, progress } = services
  const slot = createSlot(base, services)
  const opener = createOpener(base, services, slot)
  const player = createPlayer(base, services, slot, opener)
  const upNext = createUpNext(base.store, accounts.activeId)
  const { sleep, volumeShare, stopsAtEnd } = createSleepTimer(base, player, slot)

  function restore(accountId: string | null) {
    const last = accountId === null || slot.current() ? undefined : slot.lastItem.of(accountId)
    if (!last || progress.rows.get(keyOf(last.ref))?.finishedAtMs != null) return
    slot.load(downloads.local(last.ref)?.playable ?? last)
  }

  async function leave(accountId: string) {
    const isActive = accountId === accounts.activeId.get()
    if (isActive || opener.opening.get()?.accountId === accountId) opener.cancel()
    // The final sync must not wait behind the closing of a stream.
    if (isActive || slot.state.get().playable?.ref.accountId === accountId) void slot.empty()
  }

  async function afterEnd(ended: PlayableRef) {
    upNext.remove(ended)
    try {
      if (!stopsAtEnd()) await moveOn(base, services, { slot, opener, upNext }, ended)
    } catch (error) {
      base.log.note('player', 'could not move on', error)
    }
    if (!wantsSound(slot.state.get())) base.ports.audio.pause()
  }

  function applyVolume() {
    base.ports.audio.setVolume(base.settings.values.get().volume * volumeShare.get())
  }

  base.ports.audio.listen((event) => {
    if (event.type === 'command') obey(event.command, player, slot, opener)
    else slot.current()?.deck.take(event)
  })
  slot.events.listen((event) => event.type === 'ended' && void afterEnd(event.ref))
  slot.state.listen((state, before) => {
    if (before && wantsSound(state) === wantsSound(before) && state.playable === before.playable) return
    accounts.setListening(wantsSound(state))
    if (state.playable && wantsSound(state)) upNext.remove(state.playable.ref)
  })
  base.settings.values.listen(applyVolume)
  volumeShare.subscribe(applyVolume)
  describeToLockScreen(base, services, slot)
  accounts.beforeLeaving(leave)
  accounts.beforeRemoving(leave)
  accounts.activeId.subscribe(restore)

  return { player, upNext, sleep }
}
