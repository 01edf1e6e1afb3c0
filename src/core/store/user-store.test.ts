import * as v from 'valibot'
import { expect, test, vi } from 'vitest'
import { createManualClock } from '../../../test/fakes/clock'
import { createDisk, createFakeStorage } from '../../../test/fakes/storage'
import { createLog } from '../log/log'
import { createScheduler } from '../time/scheduler'
import { openUserStore, StoreTooNewError } from './user-store'

async function open(disk = createDisk()) {
  const clock = createManualClock()
  const store = await openUserStore(createFakeStorage(disk).storage, createScheduler(clock), createLog(clock))
  return { disk, clock, store, notes: store.table('notes', v.object({ count: v.number() })) }
}

test('a save writes only the rows that changed, and a transaction as one batch', async () => {
  const { disk, store, notes } = await open()
  for (let count = 0; count < 100; count++) notes.set(`a/${count}`, { count })
  await store.flush()
  const batches = []
  disk.beforeWrite = (changes) => batches.push(changes)
  store.transaction(() => {
    notes.update('a/1', { count: -1 })
    notes.update('a/2', { count: 2 })
    notes.remove('a/3')
  })
  await store.flush()
  expect(batches).toEqual([
    [
      ['notes:a/1', '{"count":-1}'],
      ['notes:a/3', null],
    ],
  ])
})

test('a failed save is shown, and is made good once there is space', async () => {
  const { disk, clock, store, notes } = await open()
  disk.full = true
  notes.set('a/1', { count: 1 })
  expect(await store.flush()).toBe(false)
  expect(store.saveFailure.get()).toContain('no space')
  disk.full = false
  await clock.advance(2_000)
  expect(store.saveFailure.get()).toBeNull()
  expect((await open(disk)).notes.all()).toEqual([{ count: 1 }])
})

test('an unreadable row is set aside, and the others open', async () => {
  const disk = createDisk()
  disk.rows.set('notes:a/1', '{"cou').set('notes:a/2', '{"count":2}')
  const { store, notes } = await open(disk)
  notes.set('a/1', { count: 1 })
  await store.flush()
  expect(notes.get('a/2')).toEqual({ count: 2 })
  expect(JSON.parse(disk.rows.get(store.setAside.get()))).toBe('{"cou')
})

test('data from a later version is left untouched', async () => {
  const disk = createDisk()
  disk.rows.set('format', '99')
  await expect(open(disk)).rejects.toThrow(StoreTooNewError)
  expect([...disk.rows]).toEqual([['format', '99']])
})

test('listeners run after the transaction, and may write', async () => {
  const { store, notes } = await open()
  notes.watch('a/1', () => notes.set('b/sum', { count: notes.get('a/1').count + notes.get('a/2').count }))
  store.transaction(() => {
    notes.set('a/1', { count: 1 })
    notes.set('a/2', { count: 2 })
  })
  expect(notes.get('b/sum')).toEqual({ count: 3 })
})

test("an account's rows leave with it, and late work cannot bring one back", async () => {
  const { store, notes } = await open()
  notes.set('a/1', { count: 1 })
  notes.set('ab/1', { count: 2 })
  store.removeAccountRows('a')
  notes.set('a/1', { count: 1 })
  expect(notes.all()).toEqual([{ count: 2 }])
})

test('a row from an earlier run tells its listeners when it changes and when it goes', async () => {
  const disk = createDisk()
  disk.rows.set('notes:a/1', '{"count":1}').set('notes:a/2', '{"count":2}')
  const { notes } = await open(disk)
  const seen = []
  notes.watch('a/1', () => seen.push(notes.get('a/1')))
  notes.watchAll(() => seen.push(notes.all().length))
  notes.remove('a/1')
  notes.update('a/2', { count: 3 })
  expect(seen).toHaveLength(3)
  expect(seen).toEqual(expect.arrayContaining([undefined, 1]))
})

test('a transaction that throws leaves the rows, their order, the disk and the listeners as they were', async () => {
  const { disk, store, notes } = await open()
  notes.set('a/1', { count: 1 })
  notes.set('a/2', { count: 2 })
  await store.flush()
  const [before, saved, listener] = [notes.all(), [...disk.rows], vi.fn()]
  notes.watchAll(listener)
  notes.watch('a/1', listener)

  const failing = () => {
    notes.remove('a/1')
    notes.update('a/2', { count: -2 })
    notes.set('a/3', { count: 3 })
    notes.set('a/4', { count: 'not a number' })
  }
  expect(() => store.transaction(failing)).toThrow()
  await store.flush()

  expect(notes.all()).toBe(before)
  expect([...disk.rows]).toEqual(saved)
  expect(listener).not.toHaveBeenCalled()
  notes.set('a/5', { count: 5 })
  expect(notes.all().map(({ count }) => count)).toEqual([1, 2, 5])
})

test('a failure that is caught inside a transaction undoes only the inner one', async () => {
  const { disk, store, notes } = await open()
  store.transaction(() => {
    notes.set('a/1', { count: 1 })
    const failing = () => {
      notes.update('a/1', { count: 2 })
      notes.set('a/2', { count: 2 })
      throw new Error('refused')
    }
    expect(() => store.transaction(failing)).toThrow('refused')
  })
  await store.flush()
  expect((await open(disk)).notes.all()).toEqual([{ count: 1 }])
})

test('changes that cancel out save nothing and tell nobody', async () => {
  const { disk, store, notes } = await open()
  await store.flush()
  const listener = (disk.beforeWrite = vi.fn())
  notes.watchAll(listener)
  store.transaction(() => {
    notes.set('a/1', { count: 1 })
    notes.remove('a/1')
  })
  await store.flush()
  expect(listener).not.toHaveBeenCalled()
})
