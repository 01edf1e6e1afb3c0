import { fireEvent, screen } from '@testing-library/react-native'
import { Platform } from 'react-native'
import { launchPhone } from './support/phone'

test('the controls that move the book are felt, once each, and the others are not', async () => {
  const library = { books: [{ id: 'tide', title: 'Tide', files: [600], chapters: 3 }] }
  const phone = await launchPhone({ library, url: '/player' })
  await phone.run((core) => core.player.play(phone.ref('tide')))
  for (const name of [
    'Pause',
    /^Skip forward/,
    /^Skip back/,
    'Next chapter',
    'Previous chapter',
    'Hide player',
  ]) {
    await fireEvent.press(screen.getByRole('button', { name }))
    await phone.wait(0)
  }
  expect(phone.handset.haptics).toEqual(Array(5).fill(Platform.OS === 'ios' ? 'light' : 'virtual-key'))
})
