import { expect, test } from 'vitest'
import { createWorld } from '../fakes/world'

test('a request that always breaks does not keep the copy restarting, and the copy recovers', async () => {
  const world = createWorld()
  const mend = world.control.fault({ kind: 'reset', route: /\/api\/libraries\/[^/]+\/items/ })
  const device = await world.device()
  await world.wait(120)
  const refreshes = world.control.requests.filter(({ path }) => path === '/api/libraries')
  expect(refreshes.length).toBeLessThan(20)

  mend()
  await world.wait(70)
  const { libraries } = device.core
  expect(libraries.items(libraries.selected.get().id).get()).toHaveLength(3)
})
