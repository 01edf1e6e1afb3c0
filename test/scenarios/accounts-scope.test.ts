import { expect, test, vi } from 'vitest'
import { signedIn } from './account-setup'

test('removing an account ends its requests, timers, listeners and state', async () => {
  const { accounts, id, link, run, world } = await signedIn()
  const accountId = id()
  const [timer, stop] = [vi.fn(), vi.fn()]
  const states = accounts().perAccount((scope) => {
    scope.scheduler.after(60_000, timer)
    scope.own(stop)
    return scope.connection
  })
  const connection = states.get(accountId)
  link.intercept = (url) => (url.pathname === '/api/slow' ? new Promise<Response>(() => {}) : undefined)
  const failureOf = (path: string) => connection.request({ path }).catch((error) => error.failure)
  const underWay = failureOf('/api/slow')
  await world.wait(1)

  await run(accounts().remove(accountId))
  await world.wait(120)

  expect(await underWay).toEqual({ kind: 'cancelled' })
  expect(await run(failureOf('/api/libraries'))).toEqual({ kind: 'cancelled' })
  expect(timer).not.toHaveBeenCalled()
  expect(stop).toHaveBeenCalledOnce()
  expect([states.get(accountId), states.all(), accounts().scope(accountId)]).toEqual([
    undefined,
    [],
    undefined,
  ])
})
