import { expect, expectSound, test } from './support'

const books = ['Tide', 'Weir'].map((title) => ({ id: title.toLowerCase(), title, files: [60] }))

test.use({ serverOptions: { library: { books } } })

test('a playlist is made, edited offline, downloaded, played and deleted', async ({ app, page, server }) => {
  const press = (name: string | RegExp) => page.getByRole('button', { name, exact: true }).click()
  const onServer = () =>
    server.control.playlists().map(({ name, items }) => [name, ...items.map((item) => item.libraryItemId)])
  async function openSheet(itemId: string) {
    await app.open(`/item/${itemId}`)
    await press('More')
    await press('Add to playlist')
  }

  await app.signIn()
  await openSheet('tide')
  await press('Create playlist')
  await expect(page.getByText('Enter a name.')).toBeVisible()
  await page.getByRole('textbox', { name: 'Name' }).fill('Road')
  await press('Create playlist')
  await expect.poll(onServer).toEqual([['Road', 'tide']])
  await openSheet('weir')
  await page.getByRole('checkbox', { name: /Road/ }).click()
  await expect.poll(onServer).toEqual([['Road', 'tide', 'weir']])

  await app.open('/playlists')
  await press(/^Road, 2 items/)
  await press('Download all')
  await expect(page.getByRole('button', { name: /All downloaded/i })).toBeVisible()
  await app.goOffline()
  await press('Reorder')
  await press('Move up Weir')
  await press('Done')
  await press('More')
  await press('Rename playlist')
  await page.getByRole('textbox', { name: 'Name' }).fill('Rail')
  await press('Save')
  await press('Play playlist')
  await expectSound(page)
  await expect(page.getByRole('button', { name: /^Play Weir/ })).toHaveAttribute('aria-current', 'true')
  await app.goOnline()
  await expect.poll(onServer).toEqual([['Rail', 'weir', 'tide']])

  await press('More for Tide')
  await press('Remove from playlist')
  await expect.poll(onServer).toEqual([['Rail', 'weir']])
  await press('More for Weir')
  await press('Remove from playlist')
  await press('Delete')
  await expect(page.getByText('No playlists in this library')).toBeVisible()
  await expect.poll(onServer).toEqual([])
})
