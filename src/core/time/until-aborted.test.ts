import { expect, test, vi } from 'vitest'
import { whenAborted } from './until-aborted'

test('any number of waiters share one listener, and one that has left is not run', () => {
  const controller = new AbortController()
  const listening = vi.spyOn(controller.signal, 'addEventListener')
  const ran: number[] = []
  const stops = Array.from({ length: 20 }, (_, index) =>
    whenAborted(controller.signal, () => ran.push(index)),
  )
  stops.slice(2).forEach((stop) => stop())
  controller.abort()
  whenAborted(controller.signal, () => ran.push(20))
  expect([ran, listening.mock.calls.length]).toEqual([[0, 1, 20], 1])
})
