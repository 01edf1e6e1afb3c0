import type { Clock } from '../ports'
import { redact } from './redact'

export interface Log {
  /** Never pass a secret, a header or a reply's body. Redaction is only the second line of defence. */
  note(area: string, message: string, error?: unknown): void
  /** Names secrets that have no telling form, in case an error quotes one. */
  hide(secrets: string[]): void
  text(): string
}

export const MAX_LINES = 500
const MAX_LINE_LENGTH = 400
/** An error may quote a server at any length, and redaction is not linear. */
const MAX_CAUSE_LENGTH = 4_000

export function createLog(clock: Clock): Log {
  const lines: { at: string; text: string; times: number }[] = []
  const secrets = new Set<string>()
  return {
    note(area, message, error) {
      const cause = error === undefined ? '' : `: ${String(error).slice(0, MAX_CAUSE_LENGTH)}`
      const clean = redact(`${area} ${message}${cause}`, secrets)
      const text = clean.replace(/\s+/g, ' ').slice(0, MAX_LINE_LENGTH)
      // An outage repeats a few lines for hours, which must not push out what led to it.
      const repeated = lines.slice(-4).find((line) => line.text === text)
      if (repeated) repeated.times += 1
      else lines.push({ at: new Date(clock.nowMs()).toISOString(), text, times: 1 })
      if (lines.length > MAX_LINES) lines.shift()
    },
    hide: (more) => more.forEach((secret) => secrets.add(secret)),
    text: () =>
      lines.map(({ at, text, times }) => `${at} ${text}${times > 1 ? ` (${times}x)` : ''}`).join('\n'),
  }
}
