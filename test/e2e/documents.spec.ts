import { readdir, readFile } from 'node:fs/promises'
import { basename } from 'node:path'
import { expect, test } from './support'
import { expectAccessible } from './support/access'
import { button } from './support/controls'

const books = [
  { id: 'tide', title: 'Tide', documents: [{ name: 'Charts.pdf' }, { name: 'Trap.pdf', content: '<html>' }] },
  { id: 'verse', title: 'Verse', ebookOnly: true },
]
test.use({ serverOptions: { library: { books } } })

test("an ebook, and a download's PDF offline, open in the system's viewer", async ({ app, page }) => {
  await app.signIn()
  await app.open('/item/verse')
  await button(page, 'Read').click()
  await expect.poll(() => app.openedDocuments).toEqual([expect.stringMatching(/verse\.epub$/)])

  await app.open('/item/tide')
  await button(page, /^Trap/).click()
  await expect(page.getByText('This file was not opened, because it is not a real PDF file.')).toBeVisible()
  await expectAccessible(page, 'Book with documents')
  await button(page, /^Download/).click()
  await expect
    .poll(async () => (await readdir(app.dataDir, { recursive: true })).map((path) => basename(path)))
    .toContain('charts.pdf')
  await app.goOffline()
  await button(page, /^Charts/).dblclick({ delay: 100 })
  await expect.poll(() => app.openedDocuments.length).toBe(2)
  expect(await readFile(app.openedDocuments[1], 'latin1')).toMatch(/^%PDF/)
})
