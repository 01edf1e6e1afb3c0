import type { Foundation } from '../foundation'
import { chapterAt } from '../model/chapters'
import type { RemoteCommand } from '../ports'
import { wantsSound, type Player } from './contract'
import type { Opener } from './opener'
import type { PlaybackServices } from './services'
import type { Slot } from './slot'

/** Carries out what the lock screen, a headset or a media key asks. Nobody can be asked a question there. */
export function obey(command: RemoteCommand, player: Player, slot: Slot, opener: Opener) {
  switch (command.name) {
    case 'play':
      return opener.resume({ attended: false })
    case 'pause':
      return player.pause()
    case 'skip-back':
      return player.skipBack()
    case 'skip-forward':
      return player.skipForward()
    case 'previous':
      return player.previousChapter()
    case 'next':
      return player.nextChapter()
    case 'seek': {
      const toSec = slot.current()?.deck.positionOf(command.to) ?? null
      if (toSec !== null) player.seek(toSec)
    }
  }
}

/** Keeps the lock screen's cover, title, chapter and skip intervals current. */
export function describeToLockScreen(base: Foundation, services: PlaybackServices, slot: Slot) {
  let described = ''
  let chapterTitle: string | null = null

  function chapterTitleNow() {
    return chapterAt(slot.state.get().playable?.chapters ?? [], slot.positionSec.get())?.title ?? null
  }

  function describe() {
    const state = slot.state.get()
    chapterTitle = chapterTitleNow()
    if (!state.playable) described = ''
    // An item that was only restored stays off the lock screen until it is played.
    if (!state.playable || (described === '' && !wantsSound(state))) return
    const { ref, title, byline, coverVersion } = state.playable
    const { skipBackSec, skipForwardSec } = base.settings.values.get()
    const artwork = services.downloads.cover(ref) ?? services.libraries.cover(ref, coverVersion, 'large')
    const nowPlaying = { title, byline, chapterTitle, artwork, skipBackSec, skipForwardSec }
    if (JSON.stringify(nowPlaying) === described) return
    described = JSON.stringify(nowPlaying)
    base.ports.audio.setNowPlaying(nowPlaying)
  }

  slot.state.listen(describe)
  base.settings.values.listen(describe)
  slot.positionSec.listen(() => chapterTitleNow() !== chapterTitle && describe())
}
