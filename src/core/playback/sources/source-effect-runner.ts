import { checkServer } from '../../api/streams'
import type { Foundation } from '../../foundation'
import type { Playable } from '../../model/item'
import { playableOf } from '../../model/playable'
import type { PlayableRef } from '../../model/refs'
import type { AudioSource } from '../../ports'
import type { PlaybackEvent, SourceEffect } from '../events'
import type { PlaybackServices } from '../services'
import type { Delivery, SourcePlan } from '../state'
import { fileSources, serverFilesOf, transcodeSource } from './audio-sources'
import { mayPass, PlaybackError, playbackFailureOf } from './failures'
import { createServerStream } from './server-stream'

/** The silence between two items lasts no longer, whatever the server does. */
export const ANSWER_WITHIN_MS = 3000

/** Carries out one item's effects that wait for the server or the disk. A new task cancels the one before. */
export function createSourceEffectRunner(
  { ports: { device }, scheduler, log }: Foundation,
  { accounts, downloads, libraries }: PlaybackServices,
  ref: PlayableRef,
  dispatch: (event: PlaybackEvent) => void,
) {
  const connection = accounts.connection(ref.accountId)
  const stream = createServerStream(connection, ref, accounts.deviceInfo, log)
  // An episode's details and its session each repeat the whole show, which can be megabytes.
  const isBook = ref.episodeId === null
  let task = new AbortController()
  let opened: { sources: AudioSource[]; current: () => AudioSource[] } | null = null

  function start(work: () => Promise<PlaybackEvent>, delayMs = 0) {
    task.abort()
    const { signal } = (task = new AbortController())
    async function run() {
      const event = await work().catch((error: unknown): PlaybackEvent => {
        log.note('player', 'no source', error)
        return { type: 'sources-unavailable', cause: playbackFailureOf(error), mayPass: mayPass(error) }
      })
      if (!signal.aborted) dispatch(event)
    }
    if (delayMs === 0) void run()
    else scheduler.after(delayMs, () => signal.aborted || void run())
  }

  async function sourcesFor(
    plan: SourcePlan,
    stated: Playable,
    real: Playable,
  ): Promise<() => AudioSource[]> {
    if (plan.delivery === 'local') {
      const sources = fileSources(real, downloads.local(ref)?.sources ?? [], plan)
      return () => sources
    }
    if (plan.delivery === 'transcode') {
      const transcode = await stream.open('transcode')
      return () => [transcodeSource(connection, transcode, stated)]
    }
    await connection.ready()
    return () => fileSources(real, serverFilesOf(connection, stated), plan)
  }

  async function open(plan: SourcePlan, stated: Playable, real: Playable): Promise<PlaybackEvent> {
    const { signal } = task
    const current = await sourcesFor(plan, stated, real)
    const sources = current()
    if (!signal.aborted) opened = { sources, current }
    return { type: 'sources-opened', sources }
  }

  /** Rejects during an outage. A replaced file has a new address, which the item's details bring. */
  async function check(delivery: Delivery | null, isRepeated: boolean): Promise<PlaybackEvent> {
    if (delivery === 'local') await downloads.verify(ref)
    else if (delivery === 'transcode') await stream.checkTranscode()
    else if (!isBook && !isRepeated) await checkServer(connection)
    else if (!playableOf(await libraries.details.refresh(ref), ref)) throw new PlaybackError('no-audio')
    return { type: 'sources-checked' }
  }

  /** What changed arrives by way of the item's watcher. */
  async function refreshItem(): Promise<void> {
    if (!isBook || connection.status.get() !== 'online') return
    await libraries.details
      .refresh(ref)
      .catch((error: unknown) => log.note('player', 'no fresh details', error))
  }

  async function confirm(): Promise<PlaybackEvent> {
    await Promise.race([refreshItem(), scheduler.sleep(ANSWER_WITHIN_MS)])
    return { type: 'item-confirmed' }
  }

  function announce(delivery: Delivery) {
    if (delivery === 'local') void stream.close()
    if (delivery !== 'direct' || !isBook) return
    stream.open('direct').catch((error: unknown) => log.note('player', 'no session opened', error))
  }

  /** On desktop the engine talks only to the host. Without a network, what is buffered plays on. */
  function withdrawToken() {
    const [first] = opened?.sources ?? []
    if (
      !first?.uri.startsWith('http:') ||
      device.platform === 'desktop' ||
      device.connection.get() === 'none'
    )
      return
    opened = null
    dispatch({ type: 'network-changed', harmless: [{ ...first, headers: {} }] })
  }

  const subscriptions = [
    device.networkId.listen(withdrawToken),
    device.connection.listen(withdrawToken),
    connection.status.listen((status) => status === 'online' && dispatch({ type: 'server-returned' })),
    connection.routeVersion.listen(() => {
      if (opened && JSON.stringify(opened.current()) !== JSON.stringify(opened.sources))
        dispatch({ type: 'route-changed' })
    }),
  ]

  return {
    run(effect: SourceEffect) {
      switch (effect.type) {
        case 'open-sources':
          return start(() => open(effect.plan, effect.stated, effect.real))
        case 'check-sources':
          return start(() => check(effect.delivery, effect.isRepeated), effect.delayMs)
        case 'confirm-item':
          return start(confirm)
        case 'cancel-task':
          return task.abort()
        case 'refresh-item':
          return void refreshItem()
        case 'announce-listening':
          return announce(effect.delivery)
        case 'close-stream':
          return void stream.close()
      }
    },
    close() {
      task.abort()
      subscriptions.forEach((unsubscribe) => unsubscribe())
      void stream.close()
    },
  }
}
