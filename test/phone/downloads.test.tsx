import { fireEvent, screen } from '@testing-library/react-native'
import { Alert } from 'react-native'
import { keyOf } from '@/core/model/refs'
import { launchPhone } from './support/phone'

const library = { books: [{ id: 'tide', title: 'Tide', files: [60, 60, 60], chapters: 3 }] }

const press = (name: string | RegExp) => fireEvent.press(screen.getByRole('button', { name }))

async function startDownload(secondsPerFile = 1) {
  const phone = await launchPhone({ library, url: '/item/tide' })
  phone.handset.transferBytesPerSec = phone.server.control.fileBytes('tide').length / secondsPerFile
  await phone.wait(1)
  await press('Download')
  const isComplete = () => phone.core.downloads.local(phone.ref('tide')) !== null
  return { phone, isComplete }
}

test('Acceptance 4, Offline playback, and Acceptance 5, Offline sync', async () => {
  const { phone, isComplete } = await startDownload()
  await phone.until(isComplete)
  expect(screen.getByRole('button', { name: 'Remove download' })).toBeTruthy()
  const saved = () => phone.core.progress.rows.get(keyOf(phone.ref('tide')))

  await phone.goOffline()
  await press('Play')
  await phone.wait(10)
  expect(phone.sound()).toMatchObject({ playing: true })
  expect(saved().positionSec).toBeGreaterThan(8)
  expect(saved().dirty).toBe(true)
  await phone.run((core) => core.player.pause())

  await phone.goOnline()
  await phone.until(() => !saved().dirty, 30)
  expect(phone.server.control.progress('tide').currentTime).toBe(saved().positionSec)
})

test('a download waits for Wi-Fi, pauses, and completes across a kill', async () => {
  const { phone, isComplete } = await startDownload(4)
  await phone.open('/downloads')
  await phone.wait(2)
  await phone.setLink('cellular')
  await phone.wait(1)
  expect(screen.getByText('Waiting for Wi-Fi')).toBeTruthy()
  await phone.goOnline()
  await press('Pause download of Tide')
  await phone.wait(20)
  expect(screen.getByText('Paused')).toBeTruthy()

  await press('Resume download of Tide')
  await phone.wait(1)
  await phone.restart('/downloads')
  await phone.until(isComplete)
  expect(screen.getByText(/^Complete · /)).toBeTruthy()
  const stored = [...phone.handset.files].filter(([path]) => path.endsWith('.mp3'))
  const originals = [0, 1, 2].map((index) => phone.server.control.fileBytes('tide', index))
  expect(originals.map((bytes) => stored.some(([, found]) => bytes.equals(found)))).toEqual([
    true,
    true,
    true,
  ])
})

test('deleting a download while offline asks first', async () => {
  const { phone, isComplete } = await startDownload()
  await phone.until(isComplete)
  await phone.goOffline()
  await phone.open('/downloads')
  const alert = jest.spyOn(Alert, 'alert')
  await press('Delete download of Tide')
  expect(isComplete()).toBe(true)
  await phone.run(() => alert.mock.calls[0][2][1].onPress())
  await phone.wait(1)
  expect(screen.getByText('No downloads yet')).toBeTruthy()
  expect([...phone.handset.files.keys()].filter((path) => path.includes('/downloads/'))).toEqual([])
})

test('deleting offers Undo while the server has the audio, and asks once it has another recording', async () => {
  const { phone, isComplete } = await startDownload()
  await phone.until(isComplete)
  const alert = jest.spyOn(Alert, 'alert').mockClear()
  await press('Remove download')
  await phone.wait(1)
  expect([isComplete(), alert.mock.calls]).toEqual([false, []])
  await press('Undo')
  await phone.until(isComplete)

  phone.server.control.replaceFile('tide', 1)
  await press('Remove download')
  await phone.wait(1)
  expect([isComplete(), alert.mock.calls[0][1]]).toEqual([true, expect.stringContaining('only copy')])
})
