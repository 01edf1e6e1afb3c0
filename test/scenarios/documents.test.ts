import { expect, test } from 'vitest'
import { ACCOUNTS } from '../../demo-server/options'
import { createWorld } from '../fakes/world'

const books = [
  { id: 'tide', title: 'Tide', documents: [{ name: 'Tide.epub' }, { name: 'Mäps & ../Charts.PDF' }] },
  { id: 'verse', title: 'Verse', ebookOnly: true },
  { id: 'trap', title: 'Trap', documents: [{ name: 'Notes.pdf', content: '<html><script>' }] },
  { id: 'other', title: 'Other', documents: [{ name: 'Start.exe' }, { name: 'Page.html' }] },
]

async function setUp(account = ACCOUNTS.listener) {
  const world = createWorld({ library: { books } })
  const device = await world.freshDevice()
  await world.signIn(device, account)
  const documentsOf = async (id) =>
    (await world.until(device.core.libraries.details.refresh(device.ref(id)))).documents
  const open = (id, document) => world.until(device.core.downloads.openDocument(device.ref(id), document))
  const onDisk = () =>
    [...device.files.volume.finished.keys()]
      .map((path) => path.split('/')[1])
      .filter((name) => /\.(pdf|epub)$/.test(name))
  return { world, device, documentsOf, open, onDisk }
}

test('a download brings its documents, which open offline after a restart and leave with it', async () => {
  const { world, device, open, onDisk } = await setUp()
  device.core.downloads.add([device.ref('tide')])
  await world.wait(5)
  device.setConnection('none')
  await device.restart()
  await world.wait(5)
  const [, charts] = device.core.items.page(device.ref('tide')).item.documents

  expect(await open('tide', charts)).toBeNull()
  expect(device.files.viewed).toMatchObject([
    { mimeType: 'application/pdf', path: expect.stringMatching(/\/maps-charts\.pdf$/) },
  ])
  expect(device.core.downloads.found.get()).toEqual([])

  await world.until(device.core.downloads.remove(device.ref('tide')))
  await world.wait(1)
  expect(onDisk()).toEqual(['maps-charts.pdf'])
  await world.until(device.core.downloads.removeAll())
  expect(onDisk()).toEqual([])
})

test('an ebook without audio is fetched once, also for two taps, and then opens offline', async () => {
  const { world, device, documentsOf, open } = await setUp()
  const [ebook] = await documentsOf('verse')
  device.setConnection('none')
  await world.wait(20)
  expect(await open('verse', ebook)).not.toBeNull()

  device.setConnection('unmetered')
  await world.wait(10)
  expect(await Promise.all([open('verse', ebook), open('verse', ebook)])).toEqual([null, null])
  device.setConnection('none')
  await device.restart()
  await world.wait(5)
  expect(await open('verse', ebook)).toBeNull()
  expect(world.control.requests.filter(({ path }) => path.endsWith('/download'))).toHaveLength(1)
})

test('only documents are listed, and only what is one is opened', async () => {
  const { device, documentsOf, open, onDisk } = await setUp()
  expect(await documentsOf('other')).toBeUndefined()
  expect(await open('trap', (await documentsOf('trap'))[0])).toBe('not-a-document')
  expect([device.files.viewed, onDisk()]).toEqual([[], []])
})

test("a download's documents follow the server", async () => {
  const { world, device, documentsOf, onDisk } = await setUp()
  device.core.downloads.add([device.ref('tide')])
  await world.wait(5)
  world.control.editBook('tide', { documents: [{ name: 'Second edition.epub' }] })
  await documentsOf('tide')
  await world.wait(5)
  expect(onDisk()).toEqual(['second-edition.epub'])
})

test('a file that was rewritten to the same size is fetched again', async () => {
  const { world, device, documentsOf, open } = await setUp()
  for (const modifiedAtMs of [1000, 2000, 2000]) {
    world.control.editBook('tide', { documents: [{ name: 'Charts.pdf', modifiedAtMs }] })
    expect(await open('tide', (await documentsOf('tide'))[0])).toBeNull()
  }
  const [old, rewritten, again] = device.files.viewed.map(({ path }) => path)
  expect([old === rewritten, rewritten === again]).toEqual([false, true])
})

test('each file is listed once, with its folder, and none is named as a Windows device is', async () => {
  const { world, documentsOf, open, onDisk } = await setUp()
  const names = ['CD 1/Notes.pdf', 'CD 2/Notes.pdf', 'CON.pdf', 'CON.pdf']
  world.control.editBook('tide', { documents: names.map((name) => ({ name })) })
  const documents = await documentsOf('tide')
  expect(documents.map(({ title }) => title)).toEqual(['CD 1/Notes', 'CD 2/Notes', 'CON'])
  await open('tide', documents[2])
  expect(onDisk()).toEqual(['con_.pdf'])
})

test('a refusal, a deleted file and a full disk are each named', async () => {
  const refused = await setUp(ACCOUNTS.noDownload)
  expect(await refused.open('verse', (await refused.documentsOf('verse'))[0])).toBe('not-allowed')

  const { world, device, documentsOf, open } = await setUp()
  const [ebook, charts] = await documentsOf('tide')
  world.control.editBook('tide', { documents: [{ name: 'Tide.epub' }] })
  expect(await open('tide', charts)).toBe('gone')
  device.files.volume.capacityBytes = 1e6
  expect(await open('tide', ebook)).toBe('no-space')
})
