import type { Page } from '@playwright/test'
import { expect, expectSound, soundOf, test } from './support'
import { expectAccessible } from './support/access'
import { openPlayer, openTab, tab } from './support/controls'

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name })
const heading = (page: Page) => page.getByRole('heading', { level: 1 })
const covers = (page: Page) =>
  page
    .getByRole('main')
    .getByRole('button')
    .filter({ has: page.locator('img') })

test('each tab keeps its own place, and back, forward and reload retrace the way', async ({ app, page }) => {
  await app.signIn()
  await openTab(page, 'Browse')
  await expect(heading(page)).toHaveText(['Browse'])
  const cover = covers(page).first()
  const name = await cover.getAttribute('aria-label')
  await cover.press('Enter')
  await expect(page).toHaveURL(/\/item\//)
  const book = page.url()

  await openTab(page, 'Settings')
  await button(page, /^Listening/).click()
  await expect(page).toHaveTitle('Listening – Audiobook Client')
  await expect(heading(page)).toHaveText(['Listening'])

  await page.goBack()
  await expect(heading(page)).toHaveText(['Settings'])
  await page.goForward()
  await expect(heading(page)).toHaveText(['Listening'])

  await openTab(page, 'Browse')
  await expect(page).toHaveURL(book)
  await button(page, /^Back$/).press('Enter')
  await expect(page.locator(':focus')).toHaveAccessibleName(name)

  await openTab(page, 'Settings')
  await expect(heading(page)).toHaveText(['Listening'])
  await page.reload()
  await expect(heading(page)).toHaveText(['Listening'])
  await openTab(page, 'Settings')
  await expect(heading(page)).toHaveText(['Settings'])
})

test('the focus stays with a book that moves in its list', async ({ app, page, server }) => {
  await app.signIn()
  await openTab(page, 'Browse')
  await expect(heading(page)).toHaveText(['Browse'])
  await button(page, /^Low Water/).press('Enter')
  await expect(heading(page)).toHaveText(['Low Water'])

  server.control.addBook({ title: 'Aardvarks' })
  await button(page, /^Back$/).press('Enter')
  await expect(button(page, /^Aardvarks/)).toBeVisible()
  await expect(page.locator(':focus')).toHaveAccessibleName(/^Low Water/)

  server.control.addBook({ title: 'Abacus' })
  await expect(button(page, /^Abacus/)).toBeVisible()
  await expect(page.locator(':focus')).toHaveAccessibleName(/^Low Water/)
})

test('a book that is reloaded stays in the tab where it was opened', async ({ app, page }) => {
  await app.signIn()
  await covers(page).first().click()
  await expect(page).toHaveURL(/\/item\//)
  const book = page.url()
  await page.reload()
  await expect(tab(page, 'Home')).toHaveAttribute('aria-selected', 'true')
  await expect(page).toHaveURL(book)
  await button(page, /^Back$/).click()
  await expect(heading(page)).toHaveText(['Home'])
})

test('settings can be changed by keyboard on a small screen, and survive a restart', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 720 })
  await app.signIn()
  await tab(page, 'Settings').press('Space')
  await button(page, /^Skip back/).press('Enter')
  await expect(
    page.getByRole('dialog', { name: 'Skip back' }).getByRole('radio', { checked: true }),
  ).toHaveText('15 s')
  await page.getByRole('radio', { name: '45 s' }).press('Space')
  await expect(button(page, 'Skip back 45 s')).toBeFocused()

  await expect(page.getByRole('switch', { name: 'Download on Wi-Fi only' })).toBeHidden()
  await expectAccessible(page, 'Settings')
  await button(page, /^Automatic downloads/).click()
  const cleanUp = page.getByRole('switch', { name: /^Remove finished downloads/ })
  await cleanUp.press('Space')
  await expect(cleanUp).toBeChecked()

  await app.restart('/settings')
  await expect(button(page, 'Skip back 45 s')).toBeVisible()
  await button(page, /^Automatic downloads/).click()
  await expect(cleanUp).toBeChecked()
})

test('shortcuts steer the player, and leave typing alone', async ({ app, page }) => {
  await app.signIn()
  await openTab(page, 'Browse')
  await covers(page).first().click()
  await page
    .getByRole('main')
    .getByRole('button', { name: /^(Play|Resume)\b/ })
    .first()
    .click()
  await expectSound(page)
  const playing = async () => (await soundOf(page))?.playing

  await openTab(page, 'Home')
  await page.keyboard.press('Space')
  await expect.poll(playing).toBe(false)

  await page.keyboard.press('/')
  const search = page.getByRole('textbox', { name: 'Search' })
  await expect(search).toBeFocused()
  await page.keyboard.type('a /?')
  await expect(search).toHaveValue('a /?')
  expect(await playing()).toBe(false)

  await openPlayer(page)
  const position = page.getByRole('slider', { name: /^(?!Volume)/ })
  const before = await position.getAttribute('aria-valuetext')
  await page.keyboard.press('ArrowRight')
  await expect(position).not.toHaveAttribute('aria-valuetext', before)

  await page.keyboard.press('?')
  await expect(page.getByRole('dialog', { name: 'Keyboard shortcuts' }).locator(':focus')).toBeVisible()
  await page.keyboard.press('Escape')
  await expect(page.getByRole('dialog')).toBeHidden()
  await expect(page).toHaveURL(/\/player/)
  await page.keyboard.press('Escape')
  await expect(search).toHaveValue('a /?')
})

test.describe('on a German device in the dark', () => {
  test.use({ locale: 'de-DE', colorScheme: 'dark' })

  test('the app speaks German, and an unknown address leads to the start', async ({ app, page }) => {
    await app.open('/nirgendwo')
    await expect(page.locator('html')).toHaveAttribute('lang', 'de')
    await expectAccessible(page, 'No such page')
    await button(page, 'Zum Start').click()
    await expect(page).toHaveURL(/\/add-server/)
  })
})
