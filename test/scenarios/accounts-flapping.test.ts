import { expect, test } from 'vitest'
import { createListener } from '../fakes/listener'

test('a proxy that fails for the transcode alone is not hammered, and the sound returns with it', async () => {
  const library = { books: [{ id: 'old', title: 'Old', durationSec: 600, codec: 'wma' }] }
  const { play, wait, heard, control } = await createListener({ server: { library } })
  await play('old', 5)
  const before = control.requests.length
  // The limit ends a loop that takes no time, which would otherwise hang the test.
  const restore = control.fault({ kind: 'status', status: 502, route: '/hls/', times: 1000 })
  await wait(60)
  expect(heard().phase).not.toBe('playing')
  expect(control.requests.length - before).toBeLessThan(400)
  restore()
  await wait(10)
  expect(heard().phase).toBe('playing')
})
