import { computed } from 'nanostores'
import type { Foundation } from '../foundation'
import { chapterAt } from '../model/chapters'
import { placeAt } from '../model/positions'
import type { NowPlaying, RemoteCommand } from '../ports'
import type { SettingValues } from '../settings/settings'
import { wantsSound, type Player } from './contract'
import type { Controller } from './controller'
import { toSavedSec } from './timelines'
import { scrubberSpanOf } from './scrubber-span'
import type { PlaybackServices } from './services'
import type { LoadedItem } from './state'

function chapterOf(item: LoadedItem, settings: SettingValues): Pick<NowPlaying, 'chapterTitle' | 'span'> {
  const { startSec, endSec } = scrubberSpanOf(item, settings)
  const { tracks, chapters } = item.real
  const fileStartSec = tracks[placeAt(tracks, item.positionSec).index]?.startSec ?? 0
  const isTranscode = item.loaded?.delivery === 'transcode'
  return {
    chapterTitle: chapterAt(chapters, item.positionSec)?.title ?? null,
    span: {
      lengthSec: Math.max(endSec - startSec, 0),
      sourceStartSec: isTranscode ? -toSavedSec(item, startSec) : fileStartSec - startSec,
    },
  }
}

/** Carries out what the lock screen, a headset or a media key asks. Nobody can be asked a question there. */
export function obey(command: RemoteCommand, player: Player, controller: Controller) {
  const ref = player.state.get().playable?.ref
  switch (command.name) {
    case 'play':
      return ref && void controller.play({ ref, by: 'remote' })
    case 'pause':
    case 'interrupt':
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
    case 'seek-in-span':
      return controller.dispatch({
        type: 'jump-requested',
        target: { kind: 'in-span', offsetSec: command.offsetSec },
      })
  }
}

/** Keeps the lock screen's cover, title, chapter, scrubber and skip intervals current. */
export function describeToLockScreen(
  base: Foundation,
  services: PlaybackServices,
  player: Player,
  controller: Controller,
) {
  let described = ''
  const chapter = computed(
    [controller.state, base.settings.values],
    ({ item }, settings) => item && chapterOf(item, settings),
  )

  function describe() {
    const state = player.state.get()
    if (!state.playable) described = ''
    const shownChapter = chapter.get()
    // An item that was only restored stays off the lock screen until it is played.
    if (!state.playable || !shownChapter || (described === '' && !wantsSound(state))) return
    const { ref, title, byline, coverVersion } = state.playable
    const { skipBackSec, skipForwardSec } = base.settings.values.get()
    const artwork = services.items.cover(ref, coverVersion, 'large')
    const nowPlaying = { title, byline, ...shownChapter, artwork, skipBackSec, skipForwardSec }
    if (JSON.stringify(nowPlaying) === described) return
    described = JSON.stringify(nowPlaying)
    base.ports.audio.setNowPlaying(nowPlaying)
  }

  player.state.listen(describe)
  base.settings.values.listen(describe)
  computed(chapter, (shown) => JSON.stringify(shown)).listen(describe)

  /** Call when the engine has let go of the lock screen. */
  return () => void (described = '')
}
