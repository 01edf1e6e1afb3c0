import { chapterSpanAt, type Span } from '../model/chapters'
import type { SettingValues } from '../settings/settings'
import type { LoadedItem } from './state'

/** What the lock screen's scrubber spans. It follows the setting of the player's own. */
export function scrubberSpanOf({ real, positionSec }: LoadedItem, { scrubberSpan }: SettingValues): Span {
  return chapterSpanAt(scrubberSpan === 'chapter' ? real.chapters : [], positionSec, real.durationSec)
}
