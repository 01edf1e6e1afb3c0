/** Gives the date, as YYYY-MM-DD, in the server's zone; in the device's when the server names none. */
export function createDayReader(timeZone: string | null): (atMs: number) => string {
  const format = dateFormatIn(timeZone)
  return (atMs) => {
    const [month, day, year] = format.format(atMs).split('/')
    return `${year}-${month}-${day}`
  }
}

function dateFormatIn(timeZone: string | null): Intl.DateTimeFormat {
  const fields = { year: 'numeric', month: '2-digit', day: '2-digit' } as const
  try {
    return new Intl.DateTimeFormat('en-US', { ...fields, timeZone: timeZone ?? undefined })
  } catch {
    // A zone that this device has never heard of.
    return new Intl.DateTimeFormat('en-US', fields)
  }
}
