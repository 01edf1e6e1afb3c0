import { computed } from 'nanostores'
import type { Foundation } from '../foundation'
import type { Playable } from '../model/item'
import { isMarkedFinished } from '../model/progress'
import { keyOf, type PlayableRef } from '../model/refs'
import type { Remote } from './contract'
import { createController } from './controller'
import { createPlayer } from './create-player'
import { createDriftSearch } from './drift/create-drift-search'
import { describeItem } from './effect-runner'
import { withCarriedOver } from './file-memory'
import { takeTurnsWithOtherDevices } from './hand-off'
import { describeToLockScreen, obey } from './lock-screen'
import { playUntilSound } from './play-until-sound'
import { openSavedPlayback } from './saved-playback'
import type { PlaybackServices } from './services'
import { createSleepTimer } from './sleep/create-sleep-timer'
import { createSound } from './sound/create-sound'
import { openSoundChoices } from './sound/sound-choices'
import { holds, isPlayIntended } from './state'
import { createMoveOn } from './up-next/move-on'
import { createUpNext } from './up-next/queue'
import { nextAfter } from './up-next/what-follows'

/** Wires the controller to the sleep timer, Up Next, the audio port and the accounts. */
export function createPlayback(base: Foundation, services: PlaybackServices) {
  const { accounts, progress } = services
  const { audio } = base.ports
  const saved = openSavedPlayback(base)
  const queue = createUpNext(base.store, services)
  const parts = { ...services, saved, upNext: queue, soundChoices: openSoundChoices(base.store) }
  const controller = createController(base, parts)
  const { state, dispatch } = controller
  const player = createPlayer(base, parts, controller)
  const { sleep, wayBack, volumeShare, ...timer } = createSleepTimer(base, parts, controller)
  const sound = createSound(base, parts.soundChoices, controller)
  const drift = createDriftSearch(base, parts, { controller, wayBack, releaseEngine })
  const { moveOn, passedOver } = createMoveOn(base, parts, controller)
  const remote: Remote = {
    obey: (command) => obey(timer.interpret(command), player, controller),
    play: (ref) => playUntilSound(controller, { ref, by: 'remote' }),
  }

  function releaseEngine() {
    audio.unload()
    forgetLockScreen()
  }

  function restoreLastItem(accountId: string | null) {
    const last = accountId === null || state.get().item ? undefined : saved.lastItemOf(accountId)
    if (!last || isMarkedFinished(progress.rows.get(keyOf(last.ref)))) return
    dispatch({ type: 'item-restored', found: describeItem(parts, last), wantsSound: false })
  }

  async function leave(accountId: string) {
    const { item, opening } = state.get()
    if (accountId === accounts.activeId.get() || item?.stated.ref.accountId === accountId)
      dispatch({ type: 'closed' })
    else if (opening?.ref.accountId === accountId) dispatch({ type: 'opening-cancelled' })
  }

  async function afterEnd(ended: PlayableRef) {
    try {
      if (!timer.stopsAtEnd()) await moveOn(ended)
    } catch (error) {
      base.log.note('player', 'could not move on', error)
    }
    if (isPlayIntended(state.get().item)) return
    audio.pause()
    timer.ranOutOfAudio()
  }

  /** For an item that has a new id. Its progress must have been moved already. */
  function carryOver(from: PlayableRef, to: Playable) {
    const { item } = state.get()
    const last = saved.lastItemOf(from.accountId)
    saved.copySpeed(from, to.ref)
    saved.saveMemory(to.ref, withCarriedOver(saved.memoryOf(to.ref), saved.memoryOf(from), to))
    parts.soundChoices.copy(from, to.ref)
    queue.replace(from, to.ref)
    if (last && keyOf(last.ref) === keyOf(from)) {
      saved.forgetLastItem(from.accountId)
      saved.saveLastItem(to)
      if (to.ref.accountId === accounts.activeId.get()) restoreLastItem(to.ref.accountId)
    }
    if (!holds(item, from)) return
    dispatch({ type: 'item-restored', found: describeItem(parts, to), wantsSound: isPlayIntended(item) })
  }

  // An engine that is being replaced may be playing from the wrong place.
  const isMuted = computed(state, ({ item }) => isPlayIntended(item) && !item?.loaded)
  computed([base.settings.values, volumeShare, isMuted], ({ volume }, share, muted) =>
    muted ? 0 : volume * share,
  ).subscribe((volume) => audio.setVolume(volume))
  computed(state, ({ item }) => isPlayIntended(item)).listen((isListening) =>
    accounts.setListening(isListening),
  )
  audio.listen((event) => {
    if (event.type === 'command') remote.obey(event.command)
    else dispatch({ type: 'engine-reported', report: event })
  })
  controller.notices.listen((notice) => notice.type === 'ended' && void afterEnd(notice.ref))
  const forgetLockScreen = describeToLockScreen(base, services, player, controller)
  takeTurnsWithOtherDevices(progress.handOff, controller)
  accounts.beforeLeaving(leave)
  accounts.beforeRemoving(leave)
  accounts.activeId.subscribe(restoreLastItem)

  const itemChoices = { speeds: saved, soundChoices: parts.soundChoices }
  const after = (ended: PlayableRef) => nextAfter(services, queue.entries.get(), ended)
  const sequelTo = (ended: PlayableRef) => nextAfter(services, [], ended)

  return {
    player,
    remote,
    upNext: { ...queue, passedOver, after, sequelTo },
    sleep,
    drift,
    sound,
    carryOver,
    itemChoices,
  }
}
