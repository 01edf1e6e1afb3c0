import type { Page } from '@playwright/test'
import { expect, test } from './support'
import { openTab } from './support/controls'

const ink = (sequence: string) => [{ name: 'Ink, Salt & Iron', sequence }]
const books = [
  {
    id: 'ten',
    title: 'A Tenth Winter',
    series: ink('10'),
    authors: ['Zed Vance'],
    narrators: ['Ruth Calloway, PhD'],
    genres: ['Sea'],
  },
  {
    id: 'one',
    title: 'First Light',
    series: ink('1'),
    authors: ['Ida Moss'],
    narrators: ['Ruth Calloway'],
    genres: ['Crime'],
  },
  {
    id: 'two',
    title: 'Échos du Nord',
    series: ink('2'),
    authors: ['Ida Moss'],
    narrators: ['A/B + 50%?', 'Ruth Calloway, PhD'],
    genres: ['Sea'],
  },
  { id: 'snow', title: '雪の図書館', series: [], authors: ['Bo Lind'], narrators: [], genres: [] },
].map((book) => ({ ...book, durationSec: 600 }))

test.use({ serverOptions: { library: { books, shows: [{ title: 'Winter Radio', episodes: 1 }] } } })

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name })
const tab = (page: Page, name: string) => page.getByRole('tab', { name })

/** In the order in which they are drawn, which a recycling list does not keep in the document. */
async function expectBooks(page: Page, ids: string[]) {
  async function shown() {
    const places = []
    for (const { id, title } of books) {
      for (const found of await button(page, new RegExp(`^${title},`)).all()) {
        const box = await found.boundingBox({ timeout: 500 }).catch(() => null)
        if (box && box.y >= 0) places.push({ id, ...box })
      }
    }
    return places.sort((a, b) => a.y - b.y || a.x - b.x).map(({ id }) => id)
  }
  await expect.poll(shown).toEqual(ids)
}

test('Acceptance 3, Browse by narrator: only items naming that narrator appear, and a book links to its groups', async ({
  app,
  page,
}) => {
  await app.signIn()
  await openTab(page, 'Browse')
  await tab(page, 'Collections').click()
  await expect(page.getByText('No collections in this library')).toBeVisible()
  await tab(page, 'Narrators').click()
  await button(page, 'Ruth Calloway, PhD, 2 books').click()
  await expectBooks(page, ['ten', 'two'])

  await button(page, /^Échos/).click()
  await page.getByRole('link', { name: 'A/B + 50%?' }).click()
  await expect(page.getByRole('heading', { name: 'A/B + 50%?' })).toBeVisible()
  await expectBooks(page, ['two'])

  await button(page, 'Back').click()
  await page.getByRole('link', { name: 'Ink, Salt & Iron' }).click()
  await expectBooks(page, ['one', 'two', 'ten'])
})

test('Titles sort and filter, and Home continues a series and hides a book', async ({
  app,
  page,
  server,
}) => {
  server.control.setProgress('one', { currentTime: 600, isFinished: true })
  server.control.setProgress('snow', { currentTime: 60 })
  await app.signIn()
  await expect(page.getByRole('heading', { name: 'Continue series' })).toBeVisible()
  await button(page, 'More for 雪の図書館').click()
  await button(page, 'Hide from Continue listening').click()
  await expect(page.getByRole('heading', { name: 'Continue listening' })).toBeHidden()

  await openTab(page, 'Browse')
  await expectBooks(page, ['ten', 'two', 'one', 'snow'])
  await button(page, 'Sort by: Title').click()
  await page.getByRole('radio', { name: 'Author' }).click()
  await expectBooks(page, ['snow', 'two', 'one', 'ten'])

  await button(page, /^Not started/).click()
  await expectBooks(page, ['two', 'ten'])
  await page.getByRole('textbox', { name: 'Filter' }).fill('ECHOS')
  await expectBooks(page, ['two'])
  await button(page, /^Genre/).click()
  await expect(page.getByRole('radio')).toHaveText(['All genres', 'Sea1 title'])
  await page.getByRole('radio', { name: 'Sea' }).click()
  await page.getByRole('textbox', { name: 'Filter' }).fill('light')
  await button(page, 'Show all').click()
  await expectBooks(page, ['snow', 'two', 'one', 'ten'])
})

test('a series downloads in one action, and search finds books and shows offline', async ({ app, page }) => {
  await app.signIn()
  await openTab(page, 'Browse')
  await tab(page, 'Series').click()
  await button(page, /^Ink, Salt & Iron/).click()
  await button(page, 'Download all').click()
  await expect(button(page, /, Downloaded$/)).toHaveCount(3)

  await app.goOffline()
  await app.open('/')
  await expect(page.getByRole('heading', { name: 'Downloaded' })).toBeVisible()
  await button(page, 'Search').click()
  const field = page.getByRole('textbox', { name: 'Search' })
  await field.pressSequentially('wintre')
  await expectBooks(page, ['ten'])
  await expect(button(page, /^Winter Radio/)).toBeVisible()
  await field.fill('図書')
  await expectBooks(page, ['snow'])
  await field.fill('moss ida')
  await button(page, 'Ida Moss, 2 books').click()
  await expectBooks(page, ['one', 'two'])
})

test.describe('a long list', () => {
  const many = Array.from({ length: 600 }, (_, index) => ({
    title: `${'AMZ'[index % 3]} Volume ${index}`,
    authors: [`${'AMZ'[index % 3]} Writer ${index}`],
    durationSec: 60,
  }))
  test.use({ serverOptions: { library: { books: many } }, viewport: { width: 360, height: 740 } })

  test('Jump to reaches the end of Titles, an initial, and the start again', async ({ app, page }) => {
    async function jumpTo(place: string) {
      await button(page, 'Jump to').click()
      await page.getByRole('dialog').getByRole('button', { name: place, exact: true }).click()
    }
    await app.signIn()
    await openTab(page, 'Browse')
    await expect(button(page, /^A Volume 0,/)).toBeVisible()
    await expect(page.getByText(/^Getting your library/)).toBeHidden()
    await jumpTo('End')
    await expect(button(page, /^Z Volume 599,/)).toBeInViewport()
    await jumpTo('M')
    await expect(button(page, /^M Volume 1,/)).toBeInViewport()
    await jumpTo('Start')
    await expect(button(page, /^A Volume 0,/)).toBeInViewport()

    await tab(page, 'Authors').click()
    await jumpTo('Z')
    await expect(button(page, /^Z Writer 2,/)).toBeInViewport()
  })
})
