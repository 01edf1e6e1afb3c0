import type { Locator, Page } from '@playwright/test'
import { ACCOUNTS } from '../../demo-server'
import { expect, expectSound, signInThrough, soundOf, test } from './support'
import { expectAccessible } from './support/access'
import { openPlayer, openTab, tab } from './support/controls'

const series = (sequence: string) => [{ name: 'Coast', sequence }]
const library = {
  books: [
    {
      id: 'tide',
      title: 'Tide',
      authors: ['Ann Reed'],
      files: [100, 100, 100],
      chapters: 3,
      series: series('1'),
    },
    { id: 'ebb', title: 'Ebb', durationSec: 4000, cover: false, series: series('2') },
  ],
  shows: [{ id: 'roads', title: 'Roads', episodes: [{ title: 'The Ford', description: '<p>At 0:30.</p>' }] }],
}
test.use({ serverOptions: { library }, contextOptions: { reducedMotion: 'reduce' } })

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true }).first()
const heading = (page: Page, name: string | RegExp) =>
  page.getByRole('heading', { name, exact: true }).first()

/** Presses Tab until `target` has the focus. Every stop on the way has a name and a ring, in reading order. */
async function tabTo(page: Page, target: Locator) {
  await expect(target).toBeVisible()
  const focused = page.locator(':focus')
  let before = null
  for (let stops = 0; stops < 40; stops++) {
    if (await target.evaluate((element) => element === document.activeElement)) return
    await page.keyboard.press('Tab')
    await expect(focused).toHaveAccessibleName(/\S/)
    await expect(focused).toHaveCSS('outline-style', 'solid')
    const box = await focused.boundingBox()
    if (before) expect(box.y + box.height > before.y || box.x >= before.x + before.width).toBe(true)
    before = box
  }
  throw new Error(`Tab never reached ${target}`)
}

test('by keyboard alone, named controls open, download, play and seek a book and pick a chapter', async ({
  app,
  page,
}) => {
  async function choose(target: Locator) {
    await tabTo(page, target)
    await page.keyboard.press('Enter')
  }
  await app.signIn()
  await expect(tab(page, 'Home')).toHaveAttribute('aria-selected', 'true')
  await choose(button(page, 'Tide, Ann Reed'))
  await expect(page.locator(':focus')).toHaveAccessibleName(/^Tide –/)

  await choose(button(page, 'Download'))
  await expect(button(page, 'Remove download')).toBeFocused()
  await page.keyboard.press('Shift+Tab')
  await expect(button(page, 'Play')).toBeFocused()
  await page.keyboard.press('Enter')
  await expectSound(page)
  await page.keyboard.press('Space')
  await expect(button(page, 'Resume')).toBeFocused()

  await choose(button(page, 'Open player, Tide'))
  await expect(page.locator(':focus')).toHaveAccessibleName(/^Tide –/)
  const position = page.getByRole('slider', { name: 'Position' })
  await tabTo(page, position)
  await page.keyboard.press('Home')
  await page.keyboard.press('ArrowRight')
  await expect(position).toHaveAttribute('aria-valuetext', '10 seconds of 1 minute 40 seconds')

  await choose(button(page, 'Sleep timer'))
  await expect(page.getByRole('dialog', { name: 'Sleep timer' }).locator(':focus')).toBeVisible()
  await page.keyboard.press('Escape')
  await expect(button(page, 'Sleep timer')).toBeFocused()

  await choose(button(page, /^Chapter 3/))
  await expect(page.locator('[aria-current]').filter({ visible: true })).toHaveText([/^Chapter 3/])
  await expect(button(page, 'Next chapter')).toBeDisabled()
  await expect.poll(async () => (await soundOf(page)).playing).toBe(true)

  await page.keyboard.press('Escape')
  await expect(button(page, 'Open player, Tide')).toBeFocused()
})

test.describe('on a small phone with text at twice the size', () => {
  test.use({ viewport: { width: 360, height: 740 } })

  test('a form scrolls to its answer, and nothing is pushed off the side', async ({
    app,
    page,
    login,
    server,
  }) => {
    server.control.editBook('tide', { title: 'The Donaudampfschifffahrtskapitän and the Tide' })
    const devtools = await page.context().newCDPSession(page)
    await devtools.send('Page.enable')
    await devtools.send('Page.setFontSizes', { fontSizes: { standard: 32 } })
    await app.open()
    await page.getByRole('textbox', { name: 'Server address' }).fill(login.address)
    await page.getByRole('textbox', { name: 'Username' }).fill(login.username)
    await page.getByLabel('Password', { exact: true }).fill(login.password)
    await page.keyboard.press('Enter')
    await expect(page.getByText('This connection is not encrypted')).toBeInViewport()
    await button(page, 'Connect anyway').click()

    await expect(button(page, 'See all: Recently added')).toBeInViewport({ ratio: 1 })
    await button(page, /^The Donau/).click()
    await button(page, 'More').click()
    await expect(button(page, 'Close')).toBeInViewport({ ratio: 1 })
  })
})

/** Presses a control, waits for what it brings up, and checks that. */
const visiting = (page: Page) => async (control: Locator, sign: Locator) => {
  await control.click()
  await expect(sign).toBeVisible()
  await expectAccessible(page, String(sign))
}

test.describe('axe finds nothing serious in either theme, and targets are 48 dp', () => {
  test.use({ viewport: { width: 360, height: 740 } })
  test.slow()

  test('in signing in, the library, podcasts and settings', async ({ app, page, server }) => {
    const visit = visiting(page)
    const back = () => button(page, 'Back').click()
    server.control.listen('tide', { toSec: 120, listenedSec: 120, user: 'admin' })
    await app.open()
    await visit(button(page, 'Connect'), page.getByText('Enter your server’s address.'))
    await signInThrough(page, { address: server.url, ...ACCOUNTS.admin })
    await visit(tab(page, 'Home'), heading(page, 'Continue listening'))
    await button(page, 'Search').click()
    await page.getByRole('textbox', { name: 'Search' }).fill('tide')
    await visit(heading(page, 'Books'), button(page, /^Tide/))

    await visit(tab(page, 'Browse'), button(page, /^Ebb/))
    await visit(tab(page, 'Series'), button(page, /^Coast/))
    await visit(button(page, /^Coast/), heading(page, 'Coast'))
    await visit(tab(page, 'Statistics'), heading(page, 'Daily minutes'))

    await visit(tab(page, 'Settings'), heading(page, 'Playback'))
    await visit(button(page, /^Listening/), heading(page, 'At night'))
    await back()
    await visit(button(page, /^Automatic downloads/), heading(page, 'Clean-up'))
    await back()
    await visit(button(page, /^Servers/), button(page, /^Edit/))
    await visit(button(page, /^Edit/), heading(page, 'Edit Server'))

    await openTab(page, 'Home')
    await back()
    await visit(button(page, /^Podcasts/), button(page, /^The Ford/))
    await visit(button(page, /^Roads/), heading(page, 'Roads'))
    await visit(button(page, /^The Ford/), heading(page, 'Show notes'))
    await app.open('/podcast-search')
    await page.getByRole('textbox', { name: 'Search' }).fill('history')
    await page.keyboard.press('Enter')
    await visit(heading(page, 'Podcast Search'), button(page, 'Add Kitchen History'))
    await visit(button(page, 'Add Kitchen History'), page.getByRole('textbox', { name: 'Folder name' }))
    await visit(button(page, 'Add'), button(page, 'Latest 3'))
  })

  test('in a book, the player and its sheets, playlists and downloads', async ({ app, page, server }) => {
    const visit = visiting(page)
    const dialog = (name: string) => page.getByRole('dialog', { name })
    const close = () => page.keyboard.press('Escape')
    await app.signIn()
    await button(page, /^Tide/).click()
    await visit(button(page, 'Download'), button(page, 'Remove download'))
    await visit(button(page, 'More'), dialog('Tide'))
    await visit(button(page, 'Add to playlist'), dialog('Add to playlist'))
    await page.getByRole('textbox', { name: 'Name' }).fill('Road')
    await button(page, 'Create playlist').click()

    await button(page, 'Play').click()
    await expectSound(page)
    await button(page, 'Pause').click()
    await openPlayer(page)
    await visit(button(page, 'Add bookmark'), button(page, 'Show'))
    for (const name of ['Speed', 'Sleep timer', 'Chapters', 'Up Next']) {
      await visit(button(page, new RegExp(`^${name}`)), dialog(name))
      await close()
    }
    for (const name of ['Bookmarks', 'History']) {
      await button(page, 'More').click()
      await visit(button(page, name), dialog(name))
      await close()
    }
    await close()

    await openTab(page, 'Browse')
    await visit(button(page, 'Playlists'), button(page, /^Road,/))
    await visit(button(page, /^Road,/), button(page, 'Play playlist'))
    await visit(tab(page, 'Downloads'), button(page, /^Tide/))

    await page.setViewportSize({ width: 1440, height: 900 })
    await visit(button(page, 'Up Next'), heading(page, 'Up Next'))
    server.control.listen('tide', { toSec: 250, listenedSec: 60 })
    await visit(button(page, /^Open player/), button(page, /^Stay at/))
    await close()
    await app.goOffline()
    await openTab(page, 'Home')
    await visit(button(page, 'Back'), heading(page, 'Continue listening'))
  })
})
