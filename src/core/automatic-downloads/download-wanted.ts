import { atom } from 'nanostores'
import type { Download } from '../downloads/contract'
import type { Foundation } from '../foundation'
import { itemKeyOf, keyOf, type PlayableRef } from '../model/refs'
import type { Eviction, EvictionSources } from './eviction'
import { planDownloads } from './plan'
import type { createFindWanted, WantedSources } from './wanted'

const BOOKS = 'books'

/** The setting that asks for a download: those for books, or its show's own. */
const choiceOf = (ref: PlayableRef) => (ref.episodeId ? itemKeyOf(ref) : BOOKS)

/** Downloads what the settings ask for, within the storage limit. */
export function createDownloadWanted(
  { settings }: Foundation,
  { accounts, shows, downloads, unattendedDownloads }: EvictionSources & WantedSources,
  { eviction, findWanted }: { eviction: Eviction; findWanted: ReturnType<typeof createFindWanted> },
) {
  const overLimit = atom(0)
  const declined = atom<readonly PlayableRef[]>([])

  // Making a choice is asking for its downloads, whatever was removed before.
  const justChosen = new Set<string>()
  settings.values.listen((now, before) => {
    const choices = ['autoDownloadCurrent', 'autoDownloadNextInSeries'] as const
    if (choices.some((name) => now[name] && !before?.[name])) justChosen.add(BOOKS)
  })
  const readCounts = () => new Map(shows.rows.all().map((show) => [itemKeyOf(show), show.autoDownloadCount]))
  let counts = readCounts()
  shows.rows.watchAll(() => {
    const before = counts
    counts = readCounts()
    for (const [key, count] of counts) if (count > (before.get(key) ?? 0)) justChosen.add(key)
  })

  async function fill(accountId: string) {
    const chosen = [...justChosen]
    const { wanted, isComplete } = await findWanted(accountId)
    if (accounts.activeId.get() !== accountId) return
    const refs = wanted.map(({ ref }) => ref)
    unattendedDownloads.forgetDeclined(refs.filter((ref) => chosen.includes(choiceOf(ref))))
    if (isComplete) for (const choice of chosen) justChosen.delete(choice)
    declined.set(refs.filter((ref) => unattendedDownloads.isDeclined(ref) && !downloads.rows.get(keyOf(ref))))

    const mayGo = (row: Download) =>
      isComplete && row.automatic && row.ref.accountId === accountId && eviction.isUnused(row)
    const tried = new Set<string>()
    // Planned anew after each eviction, since one that proves to be an only copy makes no room.
    for (;;) {
      const plan = planDownloads(
        wanted.filter(({ ref }) => !unattendedDownloads.isDeclined(ref)),
        downloads.rows.all(),
        settings.values.get().autoDownloadLimitBytes,
        (row) => !tried.has(row.folder) && mayGo(row),
      )
      const next = plan.evict[0] && downloads.rows.get(keyOf(plan.evict[0]))
      if (!next) {
        overLimit.set(plan.overLimit)
        return plan.add.forEach(unattendedDownloads.add)
      }
      tried.add(next.folder)
      await eviction.evict(next, mayGo)
    }
  }

  return { fill, overLimit, declined }
}
