import { matcherFor } from '../model/text'

/** The entries whose name holds every word of `text`. */
export function filterByName<Entry extends { foldedName: string }>(
  entries: readonly Entry[],
  text: string,
): readonly Entry[] {
  if (text.trim() === '') return entries
  const matches = matcherFor(text)
  return entries.filter(({ foldedName }) => matches(foldedName))
}
