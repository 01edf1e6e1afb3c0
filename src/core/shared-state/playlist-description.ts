import * as v from 'valibot'
import { readAs } from '../api/fields'
import { STATE_MARK } from '../api/state-playlists'
import { entrySchema, type Entries } from './entries'

/** A new kind of entry needs no new format, since unknown kinds are passed on as they are. */
const FORMAT = 1
const EXPLANATION =
  'Audiobook Client keeps Up Next, speeds, podcast choices and episode bookmarks here, ' +
  'so that they follow you between your devices. You can switch this off in its Settings.'

export const describe = (entries: Entries) =>
  `${EXPLANATION}\n\n${STATE_MARK}${FORMAT} ${JSON.stringify(entries)}`

function parsed(json: string): unknown {
  try {
    return JSON.parse(json)
  } catch {
    return null
  }
}

function stateIn(description: string): string {
  const start = description.indexOf(STATE_MARK)
  return start === -1 ? '' : description.slice(start + STATE_MARK.length)
}

export const hasNewerFormat = (description: string) => Number.parseInt(stateIn(description), 10) > FORMAT

/** Whatever is garbled counts as absent. Null for a newer format, which must not be written over. */
export function readDescription(description: string, isValid: (key: string, value: unknown) => boolean) {
  if (hasNewerFormat(description)) return null
  const state = stateIn(description)
  const json = state.slice(state.indexOf('{'), state.lastIndexOf('}') + 1)
  const fields = readAs(v.record(v.string(), v.unknown()), parsed(json)) ?? {}
  const entries = Object.entries(fields).flatMap(([key, field]) => {
    const entry = readAs(entrySchema, field)
    const isWhole = entry && entry[1] !== undefined && (entry[1] === null || isValid(key, entry[1]))
    return isWhole && key.includes('/') ? [[key, entry] as const] : []
  })
  return Object.fromEntries(entries) satisfies Entries
}
