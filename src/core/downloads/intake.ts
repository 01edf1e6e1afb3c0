import type { Libraries } from '../library/contract'
import { playableOf } from '../model/playable'
import { keyOf, refOf, type PlayableRef } from '../model/refs'
import type { Download } from './contract'
import type { Parts } from './parts'

/** Makes the rows of new downloads. They appear at once, and get their size when the details arrive. */
export function createIntake(parts: Parts, libraries: Pick<Libraries, 'summary'>) {
  const { ports, accounts, details, records, log } = parts

  function newRow(ref: PlayableRef, serial: number, automatic: boolean): Download {
    const summary = libraries.summary(ref)
    return {
      ref,
      libraryId: summary?.libraryId ?? '',
      title: summary?.title ?? '',
      byline: summary?.authors.join(', ') ?? '',
      coverVersion: summary?.coverVersion ?? null,
      durationSec: summary?.durationSec ?? 0,
      state: 'queued',
      failure: null,
      totalBytes: 0,
      fileCount: 1,
      receivedBytes: 0,
      addedAtMs: accounts.connection(ref.accountId).serverNowMs(),
      serial,
      automatic,
      onServer: 'same',
      folder: ports.device.newId(),
    }
  }

  async function describe(refs: PlayableRef[]) {
    const isBlank = (ref: PlayableRef) => records.rows.get(keyOf(ref))?.totalBytes === 0
    for (const ref of refs) {
      if (!isBlank(ref)) continue
      try {
        const playable = playableOf(await details.get(ref), ref)
        if (playable && isBlank(ref)) records.describe(playable)
      } catch (error) {
        log.note('downloads', 'a queued download has no details yet', error)
      }
    }
  }

  return function admit(refs: PlayableRef[], automatic: boolean) {
    let serial = records.rows.all().reduce((last, row) => Math.max(last, row.serial), 0)
    const plain = refs.map(refOf)
    records.transaction(() => {
      for (const ref of plain) {
        if (!records.rows.get(keyOf(ref))) records.rows.set(keyOf(ref), newRow(ref, ++serial, automatic))
      }
    })
    void describe(plain)
  }
}
