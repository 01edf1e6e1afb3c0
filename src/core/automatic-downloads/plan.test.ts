import fc from 'fast-check'
import { expect, test } from 'vitest'
import { planDownloads } from './plan'

const candidate = fc.record({
  sizeBytes: fc.integer({ min: 1, max: 50 }),
  isWanted: fc.boolean(),
  isHeld: fc.boolean(),
  automatic: fc.boolean(),
  isExpendable: fc.boolean(),
})

test('a plan keeps to the limit, evicts only what it may, and is then at rest', () => {
  const holds = fc.property(fc.array(candidate), fc.nat(200), (candidates, limitBytes) => {
    const all = candidates.map((one, serial) => {
      const ref = { accountId: 'a', itemId: `book-${serial}`, episodeId: null }
      return { ...one, ref, serial, totalBytes: one.sizeBytes }
    })
    const wanted = all.filter((one) => one.isWanted)
    const planFor = (rows) =>
      planDownloads(wanted, rows, limitBytes, (row: (typeof all)[0]) => row.isExpendable)
    const plan = planFor(all.filter((one) => one.isHeld))

    for (const evicted of all.filter(({ ref }) => plan.evict.includes(ref)))
      expect(evicted).toMatchObject({ automatic: true, isExpendable: true, isWanted: false })
    const after = [
      ...all.filter((one) => one.isHeld && !plan.evict.includes(one.ref)),
      ...all.filter(({ ref }) => plan.add.includes(ref)).map((one) => ({ ...one, automatic: true })),
    ]
    const usedBytes = after.reduce((sum, one) => sum + (one.automatic ? one.totalBytes : 0), 0)
    if (plan.add.length > 0) expect(usedBytes).toBeLessThanOrEqual(limitBytes)
    expect(planFor(after)).toEqual({ add: [], evict: [], overLimit: plan.overLimit })
  })
  fc.assert(holds, { seed: 5, numRuns: 300 })
})
