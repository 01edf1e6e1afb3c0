import { expect, test } from './support'
import { button } from './support/controls'

const count = 16
const episodes = Array.from({ length: count }, (_, index) => ({
  title: `Part ${index + 1}`,
  durationSec: 60,
  publishedAtMs: (index + 1) * 86_400_000,
}))
test.use({
  serverOptions: { library: { books: 1, shows: [{ title: 'Saga', episodes }] } },
  viewport: { width: 390, height: 700 },
})

test('a row held at the edge scrolls to the end, and a double tap removes one', async ({ app, page }) => {
  await app.signIn()
  await button(page, /^Podcasts/).click()
  await button(page, /^New episodes/).click()
  await button(page, 'Queue all new').click()
  await button(page, 'Up Next').last().click()
  await button(page, 'Remove, Part 2').dblclick({ delay: 80 })
  await expect(page.getByText(`${count - 1} items`)).toBeVisible()

  const topOf = async (title) => (await button(page, `Reorder, ${title}`).boundingBox()).y
  await button(page, 'Reorder, Part 1').hover()
  await page.mouse.down()
  await page.mouse.move(360, 640, { steps: 40 })
  await expect(button(page, `Reorder, Part ${count}`)).toBeInViewport()
  await expect.poll(async () => (await topOf(`Part ${count}`)) < (await topOf('Part 1')) - 30).toBe(true)
  await page.mouse.up()
  await expect(button(page, 'Reorder, Part 1')).toBeInViewport()
  expect(await topOf('Part 1')).toBeGreaterThan(await topOf(`Part ${count}`))
})
