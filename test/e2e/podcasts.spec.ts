import AxeBuilder from '@axe-core/playwright'
import type { Page } from '@playwright/test'
import { ACCOUNTS } from '../../demo-server/options'
import { expect, expectSound, soundOf, test } from './support'
import { button, openTab } from './support/controls'

const DAY_MS = 86_400_000
const roads = {
  id: 'roads',
  title: 'Roads',
  episodes: [
    { id: 'ford', title: 'The Ford', durationSec: 120, publishedAtMs: DAY_MS },
    {
      id: 'toll',
      title: 'The Toll',
      durationSec: 120,
      publishedAtMs: 2 * DAY_MS,
      description: '<p>The gate at 1:30, doors at 19:30.</p>',
    },
  ],
}
test.use({ serverOptions: { library: { books: 1, shows: [roads] } } })

const shown = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true })
const violations = async (page: Page) =>
  (await new AxeBuilder({ page }).analyze()).violations.map(({ id }) => id)

test('Acceptance 9, Episode download: only that episode is complete, and its page plays offline', async ({
  app,
  page,
}) => {
  await app.signIn()
  await button(page, /^Podcasts/).click()
  await button(page, /^Roads/).click()
  await button(page, 'Download The Toll').click()
  await expect(button(page, 'Remove download of The Toll')).toBeVisible()
  await button(page, 'Mark played The Ford').click()
  await button(page, 'Unplayed').click()
  await expect(button(page, /^The Ford/)).toHaveCount(0)
  expect(await violations(page)).toEqual([])

  await openTab(page, 'Downloads')
  await expect(shown(page, /^Complete/)).toHaveCount(1)
  await expect(shown(page, 'The Ford')).toHaveCount(0)

  await app.goOffline()
  await button(page, /^The Toll/).click()
  await page.getByRole('link', { name: '19:30' }).click()
  await expect(shown(page, 'This episode is only 2:00 long.')).toBeVisible()
  await page.getByRole('link', { name: '1:30', exact: true }).click()
  await expectSound(page)
  expect((await soundOf(page)).offsetSec).toBeGreaterThanOrEqual(90)
})

test('Acceptance 10, Podcast search and add: it appears in the library, then as "Already in library"', async ({
  app,
  page,
  server,
}) => {
  server.control.fault({ kind: 'block-sockets' })
  async function search() {
    await openTab(page, 'Browse')
    await button(page, 'Add podcast').click()
    await page.getByRole('textbox', { name: 'Search' }).fill('history')
    await page.keyboard.press('Enter')
  }
  await app.signIn(ACCOUNTS.admin)
  await button(page, /^Podcasts/).click()
  await search()
  await expect(shown(page, /^No public feed/)).toBeVisible()
  await button(page, 'Add Kitchen History').click()
  await expect(page.getByRole('textbox', { name: 'Folder name' })).toHaveValue('Kitchen History')
  await button(page, 'Add').click()

  await button(page, 'Latest 3').click()
  expect(await violations(page)).toEqual([])
  await button(page, 'Fetch 3 episodes').click()
  await expect(shown(page, 'The server could not fetch 1 episode')).toBeVisible()
  await expect(shown(page, /^On the server/)).toHaveCount(2)

  await openTab(page, 'Browse')
  await expect(button(page, /^Kitchen History/)).toBeVisible()
  await search()
  await expect(shown(page, 'Already in library')).toHaveCount(1)
  await expect(button(page, 'Add Kitchen History')).toHaveCount(0)
})

test.describe('a show of 2,000 episodes on a phone', () => {
  const episodes = Array.from({ length: 2000 }, (_, index) => ({
    title: `Issue ${index + 1}`,
    durationSec: 60,
    publishedAtMs: (index + 1) * DAY_MS,
  }))
  test.use({
    serverOptions: { library: { books: 1, shows: [{ id: 'daily', title: 'Daily', episodes }] } },
    viewport: { width: 390, height: 844 },
  })

  test('taps respond, few rows are drawn, and the scroll position is kept', async ({ app, page }) => {
    await app.signIn()
    await app.open('/podcast/daily')
    await page.getByRole('textbox', { name: 'Filter' }).pressSequentially('1234')
    await expect(button(page, /^Issue \d+,/)).toHaveText([/^Issue 1234/])
    await button(page, 'Done').click()

    await button(page, /^Issue 2000,/).hover()
    const oldest = button(page, /^Issue 1,/)
    await expect(async () => {
      await page.mouse.wheel(0, 1e6)
      await expect(oldest).toBeInViewport({ ratio: 1, timeout: 1000 })
    }).toPass()
    expect(await button(page, /^Issue \d+,/).count()).toBeLessThan(40)

    await oldest.click()
    await button(page, 'Play').first().click()
    await expectSound(page)
    await button(page, 'Back').click()
    await expect(button(page, /^Issue 3,/)).toBeInViewport()
  })
})
