/** Something that the host will not do. Its message is fit to show. */
export class ExplainedError extends Error {}

export function codeOf(error: unknown): string | null {
  return error instanceof Error && 'code' in error && typeof error.code === 'string' ? error.code : null
}

/** The system's code and words for a failure. */
export function describeError(error: unknown): string {
  const message = error instanceof Error ? error.message : String(error)
  const code = codeOf(error)
  return code === null || message.includes(code) ? message : `${code} ${message}`.trim()
}

/** For `catch`: a missing file gives null, and any other failure stands. */
export function nullIfMissing(error: unknown): null {
  if (codeOf(error) === 'ENOENT' || codeOf(error) === 'ENOTDIR') return null
  throw error
}
