export type MediaFailures = ReturnType<typeof createMediaFailures>

const MAX_FAILURES = 16

/** An audio element reports a refused request as an unsupported format, so the window asks here which it was. */
export function createMediaFailures() {
  const latest = new Map<string, string>()
  return {
    note(url: string, detail: string) {
      latest.set(url, detail)
      for (const oldest of latest.keys()) if (latest.size > MAX_FAILURES) latest.delete(oldest)
    },
    take(uri: string): string | null {
      const { pathname, search } = new URL(uri)
      const detail = latest.get(pathname + search) ?? null
      latest.delete(pathname + search)
      return detail
    },
  }
}
