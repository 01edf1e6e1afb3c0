import { fireEvent, screen } from '@testing-library/react-native'
import { Platform } from 'react-native'
import { timeSavedId } from '@/core/playback/sound/create-sound'
import { launchPhone } from './support/phone'
import { playlist } from './support/system'

const library = { books: [{ id: 'tide', title: 'Tide', files: [40, 40] }] }

test('Android boosts the voice and skips silences, up to a file’s end, and iOS offers neither', async () => {
  const phone = await launchPhone({ library, url: '/player' })
  playlist().engine.silences = [
    [5, 13],
    [34, 40],
  ]
  await phone.run((core) => core.player.play(phone.ref('tide')))
  await fireEvent.press(screen.getByRole('button', { name: /^Speed/ }))
  await phone.wait(0.5)
  const switches = screen.queryAllByRole('switch')
  expect(switches).toHaveLength(Platform.OS === 'ios' ? 0 : 2)
  if (Platform.OS === 'ios') return

  for (const each of switches) await fireEvent.press(each)
  await phone.lock()
  await phone.until(() => phone.server.control.progress('tide')?.isFinished)
  const { soundedSec, gainMillibels } = phone.sound()
  const saved = phone.core.sound.timeSaved.get(timeSavedId(phone.ref('tide').accountId))
  expect([soundedSec, gainMillibels]).toEqual([expect.closeTo(52, -0.5), 1200])
  expect(phone.server.control.stats().totalTime).toBeCloseTo(soundedSec, -0.5)
  expect(saved.sec).toBeCloseTo(28, -0.6)
})
