/** Equal ranks go by id, so that every device has the same order. */
export const inRankOrder = (ranks: ReadonlyMap<string, number>) =>
  [...ranks].sort(([idA, a], [idB, b]) => a - b || (idA < idB ? -1 : 1)).map(([id]) => id)

interface Run {
  id: string
  index: number
  before: Run | undefined
}

/** The most ids that are still in their old order. */
function unmoved(ids: readonly string[], before: readonly string[]): Set<string> {
  const oldIndexes = new Map(before.map((id, index) => [id, index]))
  // For each length, the run that ends at the lowest old index.
  const runs: Run[] = []
  for (const id of ids) {
    const index = oldIndexes.get(id)
    if (index === undefined) continue
    let length = runs.length
    while ((runs[length - 1]?.index ?? -1) > index) length--
    runs[length] = { id, index, before: runs[length - 1] }
  }
  const kept = new Set<string>()
  for (let run = runs.at(-1); run; run = run.before) kept.add(run.id)
  return kept
}

/** At either end the time is the rank, so that what two devices add keeps the order in which it was added. */
function ranksBetween(low: number | undefined, high: number | undefined, count: number, nowMs: number) {
  const after = (start: number, step: number) =>
    Array.from({ length: count }, (_, index) => start + (index + 1) * step)
  if (high === undefined) return after(Math.max(low ?? nowMs, nowMs), 1)
  if (low === undefined) return after(Math.min(high, -nowMs) - count - 1, 1)
  return after(low, (high - low) / (count + 1))
}

/** Ranks that give the order of `ids`. Only what was added or moved gets a new one, while there is room. */
export function rank(ids: readonly string[], before: ReadonlyMap<string, number>, nowMs: number) {
  const kept = unmoved(ids, inRankOrder(before))
  const ranks: number[] = []
  ids.forEach((id, index) => {
    const high = kept.has(id) ? before.get(id) : undefined
    if (high !== undefined) ranks.push(...ranksBetween(ranks.at(-1), high, index - ranks.length, nowMs), high)
  })
  ranks.push(...ranksBetween(ranks.at(-1), undefined, ids.length - ranks.length, nowMs))
  const byId = new Map(ids.map((id, index) => [id, ranks[index] ?? 0]))
  const hasRoom = inRankOrder(byId).every((id, index) => id === ids[index])
  return hasRoom ? byId : new Map(ids.map((id, index) => [id, nowMs + index]))
}
