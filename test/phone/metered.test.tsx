import { onlyOn, start, startServer } from './support/adapters'
import { handset } from './support/handset'
import { launchPhone } from './support/phone'
import { setLink } from './support/system'

const library = { books: [{ id: 'tide', title: 'Tide', files: [60] }] }

test.each([
  ['hotspot', false],
  ['cellular', true],
])('a download waits for Wi-Fi on %s (VPN: %s), and then completes', async (link, hasVpn) => {
  handset.hasVpn = hasVpn
  const phone = await launchPhone({ library, url: null })
  await phone.setLink(link)
  await phone.run((core) => core.downloads.add([phone.ref('tide')]))
  await phone.wait(30)
  expect(phone.server.control.requests.filter(({ path }) => path.endsWith('/download'))).toEqual([])
  expect([...handset.transfers.values()].filter(({ options }) => options.url.endsWith('/download'))).toEqual(
    [],
  )
  await phone.setLink('wifi')
  await phone.until(() => phone.core.downloads.local(phone.ref('tide')), 10)
})

test('a VPN costs what the link under it costs', async () => {
  startServer()
  handset.hasVpn = true
  const { device } = await start()
  expect(device.connection.get()).toBe('unmetered')
  setLink('cellular')
  expect(device.connection.get()).toBe('cellular')
})

onlyOn('ios')('free space includes what iOS would clear out', async () => {
  startServer()
  Object.assign(handset, { freeBytes: 1e9, purgeableBytes: 20e9 })
  expect(await (await start()).files.freeBytes()).toBe(21e9)
})
