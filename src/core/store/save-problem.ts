/** Why a save failed, from the system's own words: Node's codes on desktop, and SQLite's messages on phones. */
export function saveProblemOf(cause: string): 'full' | 'readOnly' | 'other' {
  if (/ENOSPC|EDQUOT|disk is full|no space/i.test(cause)) return 'full'
  return /EROFS|EACCES|EPERM|read-?only/i.test(cause) ? 'readOnly' : 'other'
}
