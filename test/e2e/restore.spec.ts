import AxeBuilder from '@axe-core/playwright'
import { expect, test } from './support'

const books = ['Tide', 'Weir'].map((title) => ({ id: title.toLowerCase(), title, durationSec: 600 }))

test.use({ serverOptions: { library: { books } } })

test('Home asks before places that the server has lost are erased, and puts them back', async ({
  app,
  page,
  server,
}) => {
  const { control } = server
  const backup = control.backup()
  control.setProgress('tide', { currentTime: 100 })
  control.setProgress('weir', { currentTime: 200 })
  await app.signIn()
  const synced = page.getByText('Synced', { exact: true })
  await expect(synced).toBeVisible()

  await app.goOffline()
  // The app must have noticed, since it is its return that makes it look.
  await expect(synced).toBeHidden()
  control.restoreBackup(backup, { live: false })
  await app.goOnline()
  const card = page.getByRole('region', { name: 'Put back what the server is missing?' })
  await expect(card).toContainText('Your place in 2 titles')
  await app.restart()
  await expect(card).toContainText('Weir')
  await expect(synced).toBeHidden()
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([])

  const putBack = card.getByRole('button', { name: 'Put back' })
  await expect(putBack).toBeEnabled()
  await page.clock.install()
  await page.clock.pauseAt(Date.now() + 60_000)
  await putBack.click()
  await expect(page.getByTestId('second-tap-cover')).toBeAttached()
  await page.clock.resume()
  await expect.poll(() => books.map(({ id }) => control.progress(id)?.currentTime)).toEqual([100, 200])
  await expect(synced).toBeVisible()
})
