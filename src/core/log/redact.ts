const HIDDEN = '[hidden]'
// Hiding a value as short as "1" would shred the log and protect nothing.
const MIN_SECRET_LENGTH = 4

const PATTERNS: [RegExp, string][] = [
  [/eyJ[\w-]+\.[\w-]+\.[\w-]*/g, HIDDEN],
  [/\b(Bearer|Basic) [\w.~+/=-]+/gi, `$1 ${HIDDEN}`],
  [/([?&][\w-]*(?:token|code|verifier|state|secret|key)=)[^&\s"']+/gi, `$1${HIDDEN}`],
  [/("[\w-]*(?:token|password|secret|key)"\s*:\s*)"(?:[^"\\]|\\.)*"/gi, `$1"${HIDDEN}"`],
  [/(:\/\/)[^/\s@]+@/g, `$1${HIDDEN}@`],
  // A playback session's id opens its audio without a token.
  [/(\/(?:session|hls)\/)(?!local\b)[\w-]+/g, `$1${HIDDEN}`],
]

/** Removes the known secrets, and whatever has the form of one. */
export function redact(text: string, secrets: Iterable<string>): string {
  let clean = text
  for (const secret of secrets) {
    if (secret.length >= MIN_SECRET_LENGTH) clean = clean.split(secret).join(HIDDEN)
  }
  return PATTERNS.reduce((rest, [pattern, replacement]) => rest.replace(pattern, replacement), clean)
}
