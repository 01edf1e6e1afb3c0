import { fireEvent, screen } from '@testing-library/react-native'
import { File } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'
import { launchPhone } from './support/phone'

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }))

const library = {
  books: [{ id: 'tide', title: 'Tide', documents: [{ name: 'Text.epub' }, { name: 'Charts.pdf' }] }],
}

test('a PDF is previewed, and an EPUB that nothing previews goes to the share sheet', async () => {
  const preview = jest.spyOn(File.prototype, 'preview')
  const phone = await launchPhone({ library, url: '/item/tide' })
  await phone.wait(1)
  for (const name of [/^Charts/, /^Text/]) {
    await fireEvent.press(screen.getByRole('button', { name }))
    await phone.wait(3)
  }

  expect(preview.mock.calls).toEqual([[{ title: 'Charts', mimeType: 'application/pdf' }]])
  expect(jest.mocked(shareAsync).mock.calls).toEqual([
    [
      expect.stringMatching(/^file:.*\/text\.epub$/),
      { dialogTitle: 'Text', mimeType: 'application/epub+zip' },
    ],
  ])
})
