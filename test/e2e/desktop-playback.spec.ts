import { expect, expectSound, soundOf, test } from './support'
import { pressPlay } from './support/controls'

const books = [
  { id: 'bells', title: 'Three Bells', files: [4, 30, 30] },
  { id: 'lossless', title: 'Lossless Winter', durationSec: 240, codec: 'alac' as const },
]
test.use({ serverOptions: { library: { books }, hlsMisses: 3 } })

const elements = (page) => page.evaluate(() => [...document.querySelectorAll('audio')].map(({ src }) => src))

test('the next file is opened ahead and takes over by itself', async ({ app, page }) => {
  await app.signIn()
  await app.open('/item/bells')
  await pressPlay(page)
  await expect.poll(() => elements(page)).toHaveLength(2)
  const [, ahead] = await elements(page)
  await expect.poll(async () => (await soundOf(page))?.src).toBe(ahead)
  await expectSound(page)
  expect(await page.evaluate(() => navigator.mediaSession.metadata?.title)).toBe('Three Bells')
})

test('a file that the browser cannot decode plays as a transcode from the saved place', async ({
  app,
  page,
  server,
}) => {
  server.control.setProgress('lossless', { currentTime: 120 })
  await app.signIn()
  await app.open('/item/lossless')
  await pressPlay(page)
  await expectSound(page)
  expect((await soundOf(page))?.offsetSec).toBeGreaterThan(80)
  const segments = server.control.requests.filter(({ path }) => path.endsWith('.ts'))
  expect(segments.map(({ status }) => status)).toContain(404)
  expect(segments[0]?.path).not.toMatch(/-0\.ts$/)
})

test('a refused audio request is not taken for a format that needs a transcode', async ({
  app,
  page,
  server,
}) => {
  await app.signIn()
  server.control.fault({ kind: 'status', status: 401, route: /\/file\/|\/track\//, times: 2 })
  await app.open('/item/bells')
  await pressPlay(page)
  await expectSound(page)
  expect(server.control.requests.filter(({ path }) => path.includes('/hls/'))).toEqual([])
})

test.describe('with a shelf full of covers', () => {
  const shelf = Array.from({ length: 12 }, (_, index) => ({ title: `Volume ${index}`, durationSec: 60 }))
  test.use({ serverOptions: { library: { books: shelf } } })

  test('covers that never come hold up no request, save or sound', async ({ app, page, server }) => {
    server.control.fault({ kind: 'hang', route: '/cover' })
    await app.signIn()
    await expect
      .poll(() => server.control.requests.filter(({ path }) => path.endsWith('/cover')).length)
      .toBeGreaterThanOrEqual(6)
    await page
      .getByRole('button', { name: /^Volume/ })
      .first()
      .click()
    await pressPlay(page)
    await expect.poll(async () => (await soundOf(page))?.offsetSec).toBeGreaterThan(1)
    await page
      .getByRole('button', { name: /^Pause/ })
      .first()
      .click()
    await expect.poll(() => server.control.sessions()).toHaveLength(1)
  })
})
