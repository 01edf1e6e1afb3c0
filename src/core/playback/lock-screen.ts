import type { Foundation } from '../foundation'
import { chapterAt } from '../model/chapters'
import type { RemoteCommand } from '../ports'
import { wantsSound, type Player } from './contract'
import type { Controller } from './controller'
import type { PlaybackServices } from './services'

/** Carries out what the lock screen, a headset or a media key asks. Nobody can be asked a question there. */
export function obey(command: RemoteCommand, player: Player, controller: Controller) {
  const ref = player.state.get().playable?.ref
  switch (command.name) {
    case 'play':
      return ref && void controller.play({ ref, by: 'remote' })
    case 'pause':
    case 'disconnect':
      return player.pause()
    case 'skip-back':
      return player.skipBack()
    case 'skip-forward':
      return player.skipForward()
    case 'previous':
      return player.previousChapter()
    case 'next':
      return player.nextChapter()
    case 'seek':
      return controller.dispatch({
        type: 'jump-requested',
        target: { kind: 'engine-place', place: command.to },
      })
  }
}

/** Keeps the lock screen's cover, title, chapter and skip intervals current. */
export function describeToLockScreen(base: Foundation, services: PlaybackServices, player: Player) {
  let described = ''
  let chapterTitle: string | null = null

  function chapterTitleNow() {
    return chapterAt(player.state.get().playable?.chapters ?? [], player.positionSec.get())?.title ?? null
  }

  function describe() {
    const state = player.state.get()
    chapterTitle = chapterTitleNow()
    if (!state.playable) described = ''
    // An item that was only restored stays off the lock screen until it is played.
    if (!state.playable || (described === '' && !wantsSound(state))) return
    const { ref, title, byline, coverVersion } = state.playable
    const { skipBackSec, skipForwardSec } = base.settings.values.get()
    const artwork = services.items.cover(ref, coverVersion, 'large')
    const nowPlaying = { title, byline, chapterTitle, artwork, skipBackSec, skipForwardSec }
    if (JSON.stringify(nowPlaying) === described) return
    described = JSON.stringify(nowPlaying)
    base.ports.audio.setNowPlaying(nowPlaying)
  }

  player.state.listen(describe)
  base.settings.values.listen(describe)
  player.positionSec.listen(() => chapterTitleNow() !== chapterTitle && describe())

  /** Call when the engine has let go of the lock screen. */
  return () => void (described = '')
}
