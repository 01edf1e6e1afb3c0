import type { TFunction } from 'i18next'

const BYTE_UNITS = ['B', 'kB', 'MB', 'GB', 'TB']
const DAYS_TOLD_AS_AGO = 30

const whole = (value: number) => (Number.isFinite(value) && value > 0 ? Math.floor(value) : 0)
const twoDigits = (value: number) => String(value).padStart(2, '0')

function split(totalSec: number) {
  const sec = whole(totalSec)
  return { hours: Math.floor(sec / 3600), minutes: Math.floor(sec / 60) % 60, seconds: sec % 60 }
}

/** Intl formatters are slow to build, so each waits for its first use. */
function once<T>(build: () => T) {
  let built: T | undefined
  return () => (built ??= build())
}

export function createFormat(t: TFunction, locale: string) {
  const numbers = (options: Intl.NumberFormatOptions) => {
    const formatter = once(() => new Intl.NumberFormat(locale, options))
    return (value: number) => formatter().format(value)
  }
  const dates = (options: Intl.DateTimeFormatOptions) => {
    const formatter = once(() => new Intl.DateTimeFormat(locale, options))
    return (atMs: number) => (Number.isNaN(new Date(atMs).getTime()) ? '' : formatter().format(atMs))
  }
  /** A calendar day such as 2025-03-31 is the same day in every time zone. */
  const days = (options: Intl.DateTimeFormatOptions) => {
    const format = dates({ ...options, timeZone: 'UTC' })
    return (day: string) => format(Date.parse(`${day}T00:00:00Z`))
  }
  const number = numbers({ maximumFractionDigits: 0 })
  const decimal = numbers({ maximumFractionDigits: 1 })
  const rate = numbers({ minimumFractionDigits: 1, maximumFractionDigits: 2 })
  const percent = numbers({ style: 'percent' })
  const timeInUtc = dates({ hour: 'numeric', minute: '2-digit', timeZone: 'UTC' })
  const date = dates({ year: 'numeric', month: 'short', day: 'numeric' })

  function words(style: 'short' | 'spoken', parts: ReturnType<typeof split>) {
    const said = (['hours', 'minutes', 'seconds'] as const)
      .filter((unit) => parts[unit] > 0)
      .map((unit) => t(`${style}.${unit}`, { count: parts[unit] }))
    return said.join(' ') || t(style === 'short' ? 'short.minutes' : 'spoken.seconds', { count: 0 })
  }

  function bytes(count: number) {
    let value = whole(count)
    let unit = 0
    for (; value >= 999.5 && unit < BYTE_UNITS.length - 1; unit++) value /= 1000
    return `${value < 100 ? decimal(value) : number(value)} ${BYTE_UNITS[unit]}`
  }

  return {
    number,
    bytes,
    date,
    dateTime: dates({ year: 'numeric', month: 'short', day: 'numeric', hour: 'numeric', minute: '2-digit' }),
    dayAndTime: dates({ month: 'short', day: 'numeric', hour: 'numeric', minute: '2-digit' }),
    timeOfDay: (minuteOfDay: number) => timeInUtc(minuteOfDay * 60_000),
    day: days({ month: 'short', day: 'numeric' }),
    weekday: days({ weekday: 'short' }),
    month: days({ month: 'short' }),
    bytesPerSec: (count: number) => `${bytes(count)}/s`,
    speed: (speed: number) => `${rate(speed)}×`,
    /** Rounds down, so that 100% is only said of what is complete. */
    percent: (fraction: number) => percent(Math.min(100, whole(fraction * 100 + 1e-9)) / 100),
    clock(totalSec: number, { withHours = false } = {}) {
      const { hours, minutes, seconds } = split(totalSec)
      const lead = hours > 0 || withHours ? `${hours}:${twoDigits(minutes)}` : minutes
      return `${lead}:${twoDigits(seconds)}`
    },
    duration: (totalSec: number) =>
      words('short', split(totalSec < 60 ? totalSec : Math.round(totalSec / 60) * 60)),
    spoken: (totalSec: number) => words('spoken', split(totalSec)),
    ago(atMs: number, nowMs = Date.now()) {
      const { hours, minutes } = split((nowMs - atMs) / 1000)
      if (hours >= DAYS_TOLD_AS_AGO * 24) return date(atMs)
      if (hours >= 24) return t('ago.days', { count: Math.floor(hours / 24) })
      if (hours > 0) return t('ago.hours', { count: hours })
      return minutes > 0 ? t('ago.minutes', { count: minutes }) : t('ago.now')
    },
  }
}
