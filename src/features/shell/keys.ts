import type { KeyPress } from '@/ui'

/** The first of a shortcut's keys is the one that the list shows. */
export const SHORTCUTS = [
  { name: 'toggle', keys: [' '] },
  { name: 'skipBack', keys: ['ArrowLeft'] },
  { name: 'skipForward', keys: ['ArrowRight'] },
  { name: 'previousChapter', keys: ['ArrowLeft'], shift: true },
  { name: 'nextChapter', keys: ['ArrowRight'], shift: true },
  { name: 'louder', keys: ['ArrowUp'], shift: true },
  { name: 'quieter', keys: ['ArrowDown'], shift: true },
  { name: 'faster', keys: ['+', '='] },
  { name: 'slower', keys: ['-'] },
  { name: 'bookmark', keys: ['B', 'b'] },
  { name: 'search', keys: ['/'] },
  { name: 'player', keys: ['P', 'p'] },
  { name: 'closePlayer', keys: ['Escape'] },
  { name: 'list', keys: ['?'] },
] as const

/** Shift counts only with the arrows, since some keyboards need it to type a slash. */
export function shortcutFor({ key, shift }: KeyPress) {
  return SHORTCUTS.find(
    (shortcut) =>
      shortcut.keys.some((one) => one === key) && (!key.startsWith('Arrow') || 'shift' in shortcut === shift),
  )?.name
}
