import { expect, test } from './support'

const SERIES = 'a%2eb'
const book = { id: 'tide', title: 'Tide', durationSec: 60, series: [{ name: SERIES, sequence: '1' }] }

test.use({ serverOptions: { library: { books: [book] } } })

test('under the locale C, a series with a percent sign in its name opens, also after a reload', async ({
  app,
  page,
  server,
}) => {
  await page.addInitScript(() => {
    Object.defineProperties(navigator, { language: { value: 'c' }, languages: { value: ['c'] } })
  })
  server.control.listen('tide', { toSec: 20, listenedSec: 20 })
  await app.signIn()
  await app.open('/item/tide')
  await page.getByRole('link', { name: SERIES }).first().click()
  await expect(page.getByRole('heading', { name: SERIES })).toBeVisible()
  await page.reload()
  await expect(page.getByRole('heading', { name: SERIES })).toBeVisible()
})
