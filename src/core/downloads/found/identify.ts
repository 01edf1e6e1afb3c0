import { hasStatus } from '../../api/errors'
import { readItemSizes, type SizedItem } from '../../api/item-sizes'
import type { Track } from '../../model/item'
import { playableOf } from '../../model/playable'
import type { ItemRef, PlayableRef } from '../../model/refs'
import type { DownloadContext } from '../context'
import { cutDownTo } from '../rows/manifest'
import { isSameAudio } from '../server-file'
import type { IdentifiedFolder } from './recover'
import type { ScannedFolder } from './scan'

/** An ebook or an excluded file makes a book larger than its download, so the nearest few are looked at. */
const BOOKS_TRIED = 20

function nullIfUnavailable(error: unknown): null {
  if (hasStatus(error, 403, 404)) return null
  throw error
}

function candidatesFor({ sizeBytes, fileCount }: ScannedFolder, items: SizedItem[]): SizedItem[] {
  const largeEnough = items.filter((item) => item.sizeBytes >= sizeBytes)
  const books = largeEnough
    .filter(({ isShow, trackCount }) => !isShow && trackCount === fileCount)
    .sort((a, b) => a.sizeBytes - b.sizeBytes)
    .filter((book, index) => index < BOOKS_TRIED || book.sizeBytes === sizeBytes)
  return fileCount === 1 ? [...books, ...largeEnough.filter(({ isShow }) => isShow)] : books
}

/** The folder's file for each track. Names are random and sizes can be equal, so the bytes decide. */
async function namesInOrder(context: DownloadContext, found: ScannedFolder, ref: ItemRef, tracks: Track[]) {
  const names: string[] = []
  for (const track of tracks) {
    const fitting = found.audioFiles.filter(
      ({ name, sizeBytes, isFinished }) =>
        isFinished && sizeBytes === track.sizeBytes && !names.includes(name),
    )
    const count = names.length
    for (const { name, sizeBytes } of fitting) {
      const here = { path: `${found.folder}/${name}`, sizeBytes }
      if (!(await isSameAudio(context, here, { ref, track }).catch(nullIfUnavailable))) continue
      names.push(name)
      break
    }
    if (names.length === count) return null
  }
  return names
}

async function matchItem(context: DownloadContext, found: ScannedFolder, itemRef: ItemRef) {
  const item = await context.details.get(itemRef).catch(nullIfUnavailable)
  if (!item) return null
  for (const episodeId of item.mediaType === 'podcast' ? item.episodes.map(({ id }) => id) : [null]) {
    const ref: PlayableRef = { ...itemRef, episodeId }
    const tracks = playableOf(item, ref)?.tracks ?? []
    const fileNames = tracks.length === found.fileCount && (await namesInOrder(context, found, ref, tracks))
    if (fileNames) {
      const manifest = { item: cutDownTo(ref, item), fileNames, trueSizesBytes: {} }
      return { folder: found.folder, ref, manifest }
    }
  }
  return null
}

/** Folders that describe a lost account belong to this one when its server knows any of their items. */
async function identifyDescribed({ details }: DownloadContext, accountId: string, folders: ScannedFolder[]) {
  const described = folders.flatMap(({ folder, description }) =>
    description ? { folder, ...description } : [],
  )
  const lostIds = new Set<string>()
  for (const { ref } of described) {
    if (lostIds.has(ref.accountId)) continue
    if (await details.get({ accountId, itemId: ref.itemId }).catch(nullIfUnavailable))
      lostIds.add(ref.accountId)
  }
  return described
    .filter(({ ref }) => lostIds.has(ref.accountId))
    .map(({ folder, ref, manifest }): IdentifiedFolder => ({ folder, manifest, ref: { ...ref, accountId } }))
}

/** Finds the books and episodes of folders that name no owner. Rejects when the server fails on the way. */
export async function identify(context: DownloadContext, accountId: string, folders: ScannedFolder[]) {
  const identified = await identifyDescribed(context, accountId, folders)
  const undescribed = folders.filter(({ description }) => !description)
  const items = undescribed.length > 0 ? await readItemSizes(context.accounts.connection(accountId)) : []
  for (const found of undescribed) {
    for (const { id } of candidatesFor(found, items)) {
      const match = await matchItem(context, found, { accountId, itemId: id })
      if (!match) continue
      identified.push(match)
      break
    }
  }
  return identified
}
