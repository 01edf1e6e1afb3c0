import { expect, test } from './support'

const book = { id: 'tide', title: 'Tide', durationSec: 60 }

test.use({ viewport: { width: 390, height: 844 }, serverOptions: { library: { books: [book] } } })

test('a double tap neither answers a question nor falls through its closing sheet', async ({ app, page }) => {
  await app.signIn()
  await app.open('/servers')
  await page.clock.install()
  const remove = page.getByRole('button', { name: /^Delete/ })
  await expect(remove).toBeVisible()
  await page.clock.pauseAt(Date.now() + 600_000)

  await remove.dblclick()
  const question = page.getByRole('dialog')
  const accept = question.getByRole('button', { name: /^Delete/ })
  await expect(accept).toBeDisabled()
  await page.clock.runFor(1_000)
  await expect(accept).toBeEnabled()

  const { x, y } = await question.getByRole('button', { name: 'Cancel' }).boundingBox()
  await page.mouse.click(x + 10, y + 10)
  await expect(question).toBeHidden()
  const under = () =>
    page.evaluate(([x, y]) => document.elementFromPoint(x, y).dataset.testid, [x + 10, y + 10])
  expect(await under()).toBe('second-tap-cover')
  await page.clock.runFor(1_000)
  await expect.poll(under).not.toBe('second-tap-cover')
})

test('a double tap on Mark finished leaves the mark, and the place in the credits', async ({
  app,
  page,
  server,
}) => {
  server.control.addBook({ id: 'weir', title: 'Weir', durationSec: 3000 })
  server.control.setProgress('weir', { currentTime: 2960, duration: 3000 })
  await app.signIn()
  await app.open('/item/weir')
  await page.clock.install()
  await expect(page.getByRole('button', { name: 'Mark unfinished' })).toBeVisible()
  await page.clock.pauseAt(Date.now() + 10_000)
  await page.getByRole('button', { name: 'Mark finished' }).dblclick({ delay: 50 })
  await page.clock.resume()
  await expect
    .poll(() => server.control.progress('weir'))
    .toMatchObject({ isFinished: true, currentTime: 2960 })
})
