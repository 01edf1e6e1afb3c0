export const LONGEST_SLEEP_MIN = 24 * 60

/** A length as people type it: "25", " 7,5 " or "40 min". Null for anything else, and outside 1 minute to a day. */
export function parseMinutes(typed: string): number | null {
  const [, number] = /^(\d+(?:[.,]\d{1,2})?)\s*(?:m|min\p{L}*)?\.?$/iu.exec(typed.trim()) ?? []
  const minutes = Number(number?.replace(',', '.'))
  return minutes >= 1 && minutes <= LONGEST_SLEEP_MIN ? minutes : null
}
