import type { Page } from '@playwright/test'
import { expect, test } from './support'
import { expectAccessible } from './support/access'
import { button, openTab, tab } from './support/controls'

test.use({ serverOptions: { library: 'demo', ignorePrefixes: true }, viewport: { width: 390, height: 844 } })

const cover = (page: Page, title: string) =>
  page.getByRole('main').getByRole('button', { name: new RegExp(`^${title},`) })
const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true })
const shelfNames = (page: Page) => page.getByRole('main').getByRole('heading', { level: 2 })

async function expectAbove(page: Page, first: string, second: string) {
  const top = async (title: string) => (await cover(page, title).boundingBox())?.y ?? NaN
  await expect.poll(async () => (await top(first)) < (await top(second))).toBe(true)
}

test('Browse sorts, filters with a count and remembers, and See all ignores what it remembers', async ({
  app,
  page,
}) => {
  await app.signIn()
  await openTab(page, 'Browse')
  await button(page, 'Show list').click()
  await expectAbove(page, 'Bitter Oranges', 'A Key for Every Door')

  await button(page, 'Tag').click()
  await page.getByRole('radio', { name: /^Bedtime ?3 titles/ }).click()
  await button(page, /^Sort by/).click()
  await page.getByRole('radio', { name: 'Length' }).click()
  await expectAbove(page, 'The Fox Who Kept Winter', 'Contour Lines')
  await button(page, /^Sort by/).click()
  await tab(page, 'Longest first').click()
  await expectAbove(page, 'Contour Lines', 'The Fox Who Kept Winter')
  await expectAccessible(page, 'Titles as a filtered list')

  await app.open('/')
  await button(page, 'See all: Recently added').click()
  await expect(page.getByText('14 titles · Date added, Newest first')).toBeVisible()
  await openTab(page, 'Browse')
  await expect(page.getByText('3 titles · Bedtime · Length, Longest first')).toBeVisible()
  await expect(button(page, 'Show covers')).toBeVisible()
})

test('a cover’s menu fills Want to listen, shelves can be hidden, and offline what can play comes first', async ({
  app,
  page,
  server,
}) => {
  const wanted = () => server.control.playlists().find(({ name }) => name === 'Want to listen')?.items ?? []
  await app.signIn()
  await expect(shelfNames(page)).toContainText([
    'Want to listen',
    'More from your authors',
    'More from your narrators',
    'Short listens',
    'Discover',
    'Listen again',
  ])
  await cover(page, 'The Fox Who Kept Winter').last().click({ button: 'right' })
  await button(page, 'Want to listen').click()
  await expect.poll(() => wanted()[0]?.libraryItemId).toBe(server.control.itemId('The Fox Who Kept Winter'))
  await cover(page, 'The Fox Who Kept Winter').last().click({ delay: 700 })
  await expect(button(page, 'Remove from Want to listen')).toBeVisible()
  await button(page, 'Download').click()
  await expect(heading(page, 'Downloaded')).toBeVisible()

  await button(page, 'Choose shelves').click()
  await page.getByRole('switch', { name: 'Discover' }).click()
  await button(page, 'Close').click()
  await expect(heading(page, 'Discover')).toBeHidden()

  await app.goOffline()
  await expect(shelfNames(page).first()).toHaveText('Downloaded')
  await expect(cover(page, 'A Key for Every Door').first()).toHaveAccessibleName(/Not downloaded/)
})

test('Search leads to an author, a series and its next book, and to tags and episodes', async ({
  app,
  page,
}) => {
  await app.signIn()
  await button(page, 'Podcasts, Podcast library').click()
  await expect(page.getByText('Last Bus, First Bus').first()).toBeVisible()
  await button(page, 'Search').click()
  const field = page.getByRole('textbox', { name: 'Search' })
  await field.fill('root and branch')
  await expect(cover(page, 'Root & Branch')).toBeVisible()
  await field.fill('lastbus')
  await expect(cover(page, 'Last Bus, First Bus')).toBeVisible()
  await field.fill('bookclub')
  await button(page, 'Book club, 2 titles').click()
  await expect(cover(page, 'Bitter Oranges')).toBeVisible()
  await button(page, 'Back').click()

  await field.fill('achterby')
  await button(page, 'Desmond Achterby, 2 books').click()
  await expect(page.getByText(/lost property office/)).toBeVisible()
  await expect(page.locator('img[src*="/api/authors/"]')).toHaveJSProperty('naturalWidth', 800)
  await button(page, 'Inspector Quill, 1 of 2 finished').click()
  await expect(page.getByText(/^Quiet crimes/)).toBeVisible()
  await expectAccessible(page, 'Series')
  await button(page, 'Continue with book 2').click()
  await expect(cover(page, 'A Key for Every Door')).toHaveAccessibleName(/heard/)

  await cover(page, 'The Midnight Timetable').click()
  await button(page, 'Want to listen').click()
  await expect(button(page, 'On your list')).toBeVisible()
  await expect(shelfNames(page)).toContainText(['More in Inspector Quill', 'More read by Benedict Vane'])
  await cover(page, 'Rooms Facing West').click()
  await expect(heading(page, 'More by Samir Delacourt')).toBeAttached()
})

test('a show and a row of Up Next have the menu, and related books come before a long chapter list ends', async ({
  app,
  page,
}) => {
  await app.signIn()
  await cover(page, 'A Tide for the Taking').first().click()
  await expect(button(page, /^An Honest Man/)).toBeAttached()
  await expect(button(page, /^Finders/)).toHaveCount(0)
  await button(page, 'Show all 9').click()
  await heading(page, 'More in The Saltmarsh Lights').scrollIntoViewIfNeeded()
  await expect(button(page, /^Finders/)).toBeVisible()

  await page.setViewportSize({ width: 1280, height: 800 })
  await button(page, /^Podcasts/).click()
  await openTab(page, 'Browse')
  const show = await cover(page, 'Small Hours').boundingBox()
  await cover(page, 'Small Hours').click({ button: 'right', position: { x: 10, y: 10 } })
  const title = heading(page, 'Small Hours · Last Bus, First Bus')
  expect((await title.boundingBox()).x - show.x).toBeLessThan(60)
  await button(page, 'Add to Up Next').click()

  await app.open('/up-next')
  await button(page, /^Play.*Last Bus/).click({ button: 'right' })
  await button(page, 'Remove from Up Next').click()
  await expect(button(page, /^Play.*Last Bus/)).toHaveCount(0)
})
