import type { PlayableRef } from '../../model/refs'
import type { DownloadContext } from '../context'
import type { Download } from '../contract'

/** A queued download of the listener's own, with no name or size yet, at the end of the queue. */
export function newRow({ accounts, tables }: DownloadContext, ref: PlayableRef, folder: string): Download {
  return {
    ref,
    libraryId: '',
    title: '',
    byline: '',
    coverVersion: null,
    durationSec: 0,
    state: 'queued',
    failure: null,
    totalBytes: 0,
    fileCount: 1,
    receivedBytes: 0,
    addedAtMs: accounts.connection(ref.accountId).serverNowMs(),
    serial: tables.rows.all().reduce((last, row) => Math.max(last, row.serial), 0) + 1,
    automatic: false,
    isRepair: false,
    onServer: 'same',
    folder,
  }
}
