import { expect, expectSound, signInThrough, soundOf, test } from './support'
import { expectAccessible } from './support/access'
import { button, openPlayer, openTab, pressPlay, tab } from './support/controls'
import { createPresets } from './support/presets'

const series = (sequence) => [{ name: 'Lamps', sequence }]
const books = [
  {
    id: 'tide',
    title: 'Tide',
    authors: ['Ann Reed'],
    description: 'A boat drifts in.',
    files: [100, 100, 100],
    chapters: 3,
    series: series('1'),
  },
  { id: 'ebb', title: 'Ebb', durationSec: 60, series: series('2') },
]
test.use({ serverOptions: { library: { books } }, contextOptions: { reducedMotion: 'reduce' } })

const scrubber = (page) => page.getByRole('slider', { name: 'Position' })
const bar = (page) => page.getByRole('region', { name: 'Player' })
const controlsIn = (area) => area.getByRole('button').or(area.getByRole('slider'))

async function drag(page, from, { x = 0, y = 0 }) {
  await from.hover()
  const box = await from.boundingBox()
  await page.mouse.down()
  await page.mouse.move(box.x + box.width / 2 + x, box.y + box.height / 2 + y, { steps: 4 })
  await page.mouse.up()
}

test('a phone keeps clear of its notch, home bar and keyboard, upright and on its side', async ({
  app,
  page,
  login,
}) => {
  const { show, expectClear } = await createPresets(page)
  await show('phone')
  await app.open()
  await page.getByLabel('Password', { exact: true }).focus()
  await show('phoneWithKeyboard')
  await page.keyboard.type('x')
  await expectClear(page.locator('input:focus'))
  await signInThrough(page, login)

  await show('phone')
  await button(page, /^Tide/).first().click()
  await expectClear(page.getByText('A boat drifts in.'))
  await pressPlay(page)
  await button(page, 'More').click()
  await button(page, 'Add to playlist').click()
  await show('phoneWithKeyboard')
  await expectClear(page.getByRole('textbox', { name: 'Name' }).or(button(page, 'Create playlist')))
  await show('phone')
  await drag(page, page.getByRole('heading', { name: 'Add to playlist' }), { y: 120 })
  await expect(page.getByRole('dialog')).toBeHidden()

  for (const preset of ['phoneOnItsSide', 'tablet', 'phone'] as const) {
    await show(preset)
    await expectClear(
      page
        .getByRole('navigation')
        .getByRole('tab')
        .or(controlsIn(bar(page)))
        .or(button(page, /^(Back|More)$/)),
    )
    await openPlayer(page)
    await expect(button(page, 'Chapters')).toBeVisible()
    await expectClear(controlsIn(page.getByRole('main')))
    await drag(page, page.getByRole('main').locator('img').last(), { y: 110 })
    await expect(bar(page)).toBeVisible()
  }

  await app.goOffline()
  await expect(page.getByText('Offline', { exact: true })).toHaveCount(1)
  await openTab(page, 'Downloads')
  await button(page, /^Offline/).click()
  await expect(page.getByText('This device has no network connection.')).toBeVisible()
  await app.goOnline()
  await expect(page.getByText('Offline', { exact: true })).toHaveCount(0)

  await app.open('/servers')
  await drag(page, button(page, /^Edit/), { x: -200 })
  await expect(page.getByRole('dialog', { name: /^Delete/ })).toBeVisible()
})

test('the desktop’s bar, keys and compact player lead to a book’s end, and on to the next', async ({
  app,
  page,
  server,
}) => {
  const { show, expectClear } = await createPresets(page)
  await app.signIn()
  await app.open('/item/tide')
  await pressPlay(page)
  await expectSound(page)
  for (const key of ['Space', '+', '+', '-', 'b']) await page.keyboard.press(key)
  await expect.poll(() => server.control.bookmarks()).toMatchObject([{ title: 'Chapter 1' }])

  const speed = bar(page).getByRole('button', { name: 'Speed 1.1×' })
  const buttonBox = await speed.boundingBox()
  await speed.click()
  const lastRow = await page.getByRole('switch', { name: /^Shorter silences/ }).boundingBox()
  expect(lastRow.x + lastRow.width).toBeGreaterThan(buttonBox.x)
  expect(buttonBox.y - lastRow.y).toBeLessThan(200)
  await page.keyboard.press('Escape')
  await drag(page, scrubber(page), { x: (await scrubber(page).boundingBox()).width / 4 })
  await expect(scrubber(page)).toHaveAttribute('aria-valuenow', /^7[45]$/)

  await show('tinyWindow')
  await expect(page).toHaveURL(/\/player/)
  await expectClear(controlsIn(page.getByRole('main')))
  await expectAccessible(page, 'Compact player')
  await show('desktop')
  await expect(page).toHaveURL(/\/item\/tide/)

  await page.keyboard.press('p')
  await expect(button(page, 'Hide player')).toBeVisible()
  await button(page, /^Chapter 3/).click()
  await expect(button(page, /^Chapter \d, heard/)).toHaveCount(2)
  await expectSound(page)
  await scrubber(page).press('End')
  await expect(
    page
      .getByRole('main')
      .getByText(/^Began .+ · Ended .+/)
      .filter({ visible: true }),
  ).toBeVisible()
  await expectAccessible(page, 'The end of a book')
  await page.keyboard.press('p')
  await expect(button(page, 'Next, Ebb')).toBeVisible()
  await expect(button(page, 'Play, Ebb')).toBeVisible()
  await page.keyboard.press('p')
  await page
    .getByRole('group', { name: 'Next in the series' })
    .getByRole('button', { name: 'Play', exact: true })
    .click()
  await expect(page.getByRole('heading', { name: 'Ebb' })).toBeVisible()
  await expect.poll(async () => (await soundOf(page)).playing).toBe(true)
})

test('the demo says how to leave it, the sidebar leads on, and true black is there before the app is', async ({
  app,
  page,
}) => {
  const { show } = await createPresets(page)
  const edgeOf = async (text) => (await text.boundingBox()).x
  await show('phone')
  await app.open()
  await button(page, 'Try the demo').click()
  await openTab(page, 'Browse')
  await tab(page, 'Authors').click()
  const author = page.getByText('Desmond Achterby', { exact: true }).filter({ visible: true })
  await expect(author).toBeVisible()
  await openTab(page, 'Settings')
  await button(page, /^Theme/).click()
  await page.getByRole('radio', { name: 'True black' }).click()

  await show('desktop')
  await expect(page.getByRole('group', { name: 'Libraries' })).toBeVisible()

  // Browse was hidden while the theme and the window changed.
  await openTab(page, 'Browse')
  await expect(author).toHaveCSS('color', 'rgb(236, 237, 239)')
  const title = page.getByRole('heading', { name: 'Browse' })
  await expect
    .poll(() =>
      edgeOf(
        button(page, /^Desmond/)
          .locator('> *')
          .first(),
      ),
    )
    .toBe(await edgeOf(title))

  const sidebar = page.getByRole('navigation')
  await sidebar.getByRole('button', { name: /^Podcasts/ }).click()
  await expect(tab(page, 'Latest')).toBeVisible()
  await sidebar.getByRole('button', { name: 'Playlists' }).click()
  await expect(page.getByRole('heading', { name: 'Playlists' })).toBeVisible()
  await sidebar.getByRole('button', { name: 'Search' }).click()
  await expect(page.getByRole('textbox', { name: 'Search' })).toBeFocused()

  await page.route('**/_expo/**', (route) => route.abort())
  await app.restart()
  await expect(page.locator('html')).toHaveCSS('background-color', 'rgb(0, 0, 0)')
  await page.unrouteAll()
  await app.open()
  await expect(page.getByRole('main')).toHaveCSS('background-color', 'rgb(0, 0, 0)')
  await button(page, /^This is a demo/).click()
  await button(page, 'Leave the demo').click()
  await expect(page.getByRole('heading', { name: 'Welcome' })).toBeVisible()
})
