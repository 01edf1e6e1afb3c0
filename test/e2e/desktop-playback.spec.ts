import { expect, expectSound, soundOf, test } from './support'

const books = [
  { id: 'bells', title: 'Three Bells', files: [4, 30, 30] },
  { id: 'lossless', title: 'Lossless Winter', durationSec: 240, codec: 'alac' as const },
]
test.use({ serverOptions: { library: { books }, hlsMisses: 3 } })

const play = (page) =>
  page
    .getByRole('main')
    .getByRole('button', { name: /^(Play|Resume)/ })
    .first()
    .click()
const elements = (page) => page.evaluate(() => [...document.querySelectorAll('audio')].map(({ src }) => src))

test('the next file is opened ahead and takes over by itself', async ({ app, page }) => {
  await app.signIn()
  await app.open('/item/bells')
  await play(page)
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
  await play(page)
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
  await app.open('/item/bells')
  server.control.fault({ kind: 'status', status: 401, route: /\/file\/|\/track\//, times: 1 })
  await play(page)
  await expectSound(page)
  expect(server.control.requests.filter(({ path }) => path.includes('/hls/'))).toEqual([])
})
