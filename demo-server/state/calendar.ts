const WEEKDAYS = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday']

export function dayAt(atMs: number, timeZone: string): { date: string; dayOfWeek: string | null } {
  const moment = new Date(atMs)
  // Swedish dates are written as YYYY-MM-DD. Intl is slow, so UTC goes round it.
  const date =
    timeZone === 'UTC' ? moment.toISOString().slice(0, 10) : moment.toLocaleDateString('sv-SE', { timeZone })
  return { date, dayOfWeek: WEEKDAYS[new Date(date).getUTCDay()] ?? null }
}
