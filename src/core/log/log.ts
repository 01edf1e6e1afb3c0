import type { Clock } from '../ports'

export interface Log {
  /** Never pass a secret, a header or a reply's body. */
  note(area: string, message: string, error?: unknown): void
  text(): string
}

const MAX_LINES = 500

export function createLog(clock: Clock): Log {
  const lines: string[] = []
  return {
    note(area, message, error) {
      const cause = error === undefined ? '' : `: ${String(error)}`
      lines.push(`${new Date(clock.nowMs()).toISOString()} ${area} ${message}${cause}`)
      if (lines.length > MAX_LINES) lines.shift()
    },
    text: () => lines.join('\n'),
  }
}
