/** Removes matching characters from the end. A pattern such as `/[ .]+$/` takes quadratic time on a long run inside. */
export function trimEnd(text: string, character: RegExp): string {
  let end = text.length
  while (end > 0 && character.test(text.charAt(end - 1))) end--
  return text.slice(0, end)
}
