import type { Foundation } from '../foundation'
import { keyOf, type PlayableRef } from '../model/refs'
import { createUrgentSlicer } from '../time/slicer'
import { chooseUnnamed } from './choose-unnamed'
import type { CarProblem, CarServices } from './contract'
import { findSpoken } from './find-spoken'
import { librariesOf } from './lists'
import { patiently } from './patience'
import { readSpeech } from './speech'

/** The one thing to play for what was said. */
export async function chooseSpoken(
  base: Foundation,
  services: CarServices,
  accountId: string,
  words: string,
): Promise<PlayableRef | CarProblem> {
  const { accounts, downloads, libraries, podcasts, search, sync } = services
  const speech = readSpeech(words)
  const isNamed = speech.name !== ''
  const wantsEpisode = speech.kind === 'newest-episode'
  const isDownloaded = (ref: PlayableRef) => downloads.rows.get(keyOf(ref))?.state === 'complete'
  const choose = (from: CarServices) =>
    isNamed
      ? findSpoken(base, from, accountId, speech)
      : chooseUnnamed(from, createUrgentSlicer(base), accountId, wantsEpisode)

  async function prepare() {
    await Promise.all(libraries.catalogues.get().map((one) => one.load()))
    if (isNamed) await search.prepare()
    else if (wantsEpisode)
      await Promise.all(
        librariesOf(services, 'podcast').map(({ id }) => podcasts.shelvesOf(accountId, id).refresh()),
      )
  }

  // A server at home counts as online until a request has failed, which on the road may take long.
  const answered = patiently(base, sync.refresh(accountId))
  await patiently(base, prepare())
  let ref = await choose(services)
  if (ref && !isDownloaded(ref)) {
    const isThere = (await answered) && accounts.connection(accountId).status.get() === 'online'
    if (!isThere) ref = await choose({ ...services, canPlay: isDownloaded })
  }
  return ref ?? (isNamed ? 'not-found' : 'nothing-to-play')
}
