import type { AudioEvent, AudioPlace, AudioSource } from '@/core/ports'
import { checkRedirects } from '../check-redirects'
import { throughRelay } from './ios-relay'
import { Cue, type CueContext } from './cue'
import type { NativePlayer } from './native-player'
import { commandOf, type NativeStatus, reasonOf } from './native-status'

/** Carries out the port's calls on expo-audio's playlist, with a new cue for each load or seek. */
export class PlaylistDriver {
  private readonly context: CueContext
  private cue: Cue | null = null

  constructor(
    private readonly player: NativePlayer,
    emit: (event: AudioEvent) => void,
  ) {
    this.context = { player, emit, sources: [], lastEarlyStop: null }
  }

  load(id: number, sources: AudioSource[], from: AudioPlace, playing: boolean): void {
    this.unload()
    this.context.sources = sources
    this.player.intent = playing ? 'play' : 'pause'
    const first = sources[from.index]
    if (!this.player.onIos || !first || first.uri.startsWith('file:')) return this.open(id, from)
    const cue = this.replaceCue(new Cue(this.context, id, 'checking', from))
    cue.refresh()
    void checkRedirects(first, this.player.clock)
      .then((failure) => {
        if (failure) cue.fail('network', JSON.stringify(failure))
        else if (cue.step === 'checking') this.open(cue.id, cue.seen)
      })
      .catch((error) => cue.fail('unknown', String(error)))
  }

  seek(id: number, to: AudioPlace): void {
    const { cue } = this
    if (cue?.step === 'checking') Object.assign(cue, { id, seen: { ...cue.seen, ...to } })
    else if (cue?.step === 'failed') this.reload(id, to)
    else if (cue) this.goTo(id, to, cue.step === 'ended')
  }

  play(): void {
    const { cue, player } = this
    if (!cue) return
    player.intent = 'play'
    const mayPlayEarly = !player.onIos && (cue.step === 'confirming' || cue.step === 'failed')
    if (cue.step === 'following' || mayPlayEarly) player.tell('play')
    cue.refresh()
  }

  pause(): void {
    const { player } = this
    // Pausing a player that a call has paused would stop Android from resuming after the call.
    if (player.onIos || player.intent === 'play' || player.status().playing) player.tell('pause')
    player.intent = 'pause'
    this.refresh()
  }

  unload(): void {
    this.replaceCue(null)
    this.player.intent = 'pause'
    this.player.window.clear()
  }

  refresh(): void {
    this.cue?.refresh()
  }

  receive(event: NativeStatus): void {
    const { cue, player } = this
    // Android's Play button reaches only the player, which may have a dead stream or none, and so never start.
    const isPlayPressed = player.intent === 'pause' && cue?.step !== 'ended' && player.status().playWhenReady
    const command = commandOf(event) ?? (isPlayPressed ? ({ name: 'play' } as const) : null)
    // Android also "finishes" when its list is emptied.
    cue?.refresh(event.didJustFinish && event.trackCount > 0)
    if (event.error) cue?.fail(reasonOf(event.error.code), event.error.message ?? '')
    if (command) this.context.emit({ type: 'command', command })
  }

  private replaceCue<Next extends Cue | null>(next: Next): Next {
    if (this.cue) this.cue.step = 'replaced'
    this.cue = next
    return next
  }

  private open(id: number, place: AudioPlace) {
    const { player, context } = this
    const cue = this.replaceCue(new Cue(context, id, 'opening', place))
    player.window.open(player.onIos ? throughRelay(context.sources) : context.sources, place.index)
    this.turnTo(cue, false)
  }

  private goTo(id: number, place: AudioPlace, reopen: boolean) {
    if (!this.player.window.holds(place.index)) return this.reload(id, place)
    this.turnTo(this.replaceCue(new Cue(this.context, id, 'opening', place)), reopen)
  }

  private reload(id: number, place: AudioPlace) {
    this.load(id, this.context.sources, place, this.player.intent === 'play')
  }

  private turnTo(cue: Cue, reopen: boolean) {
    const { player } = this
    if (reopen || player.status().currentIndex !== cue.seen.index) {
      // Or iOS would sound the start of the file until the seek lands.
      if (player.onIos) player.tell('pause')
      player.window.skipTo(cue.seen.index)
    }
    cue.refresh()
  }
}
