import { keyOf } from '@/core/model/refs'
import { spotsAt } from '../books'
import { play } from './play'

export function agreeToRestore(run, device) {
  const question = device.core.restore.question.get()
  if (!question) return
  run.note(() => `${device.name} says yes to "${question.kind}"`)
  device.core.restore.answer(question, true)
}

export async function answerQuestions(run, device) {
  const { player, progress } = device.core
  agreeToRestore(run, device)
  const ref = player.question.get()?.ref
  const conflict = ref && progress.rows.get(keyOf(ref))?.conflict
  if (!conflict) return
  const side = run.dice.pick(conflict.here ? ['here', 'there'] : ['there'])
  const book = run.books.find(({ ids }) => ids.includes(ref.itemId))
  run.note(() => `${device.name} chooses ${side}`)
  device.watch.sound.ask(book, spotsAt(book, conflict[side].positionSec))
  progress.choose(ref, side)
  await play(run, device, () => player.play(ref))
}
