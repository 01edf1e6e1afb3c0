import { expect, expectSound, soundOf, test } from './support'

test.use({ serverOptions: { library: { books: [{ id: 'b1', title: 'Tide', durationSec: 600 }] } } })

test('closing the window while playing gives the server the last second heard', async ({
  app,
  page,
  server,
}) => {
  server.control.setProgress('b1', { currentTime: 100 })
  await app.signIn()
  await app.open('/item/b1')
  await page.getByRole('button', { name: 'Resume', exact: true }).click()
  await expectSound(page)
  await expect.poll(async () => (await soundOf(page)).offsetSec).toBeGreaterThan(103)
  await page.close({ runBeforeUnload: true })
  await expect.poll(() => server.control.progress('b1').currentTime).toBeGreaterThan(103)
})
