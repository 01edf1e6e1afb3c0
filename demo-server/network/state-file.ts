import { mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs'
import { dirname } from 'node:path'
import type { State } from '../state/state'

const FORMAT = 1

type Saved = { format: number } & Pick<State, 'serial' | 'users'>

function read(path: string): Saved | undefined {
  try {
    return JSON.parse(readFileSync(path, 'utf8'))
  } catch {
    // Without a readable file the demo starts afresh.
    return undefined
  }
}

/** Restores the accounts from a file, and gives the function that saves them when they have changed. */
export function keepAccounts(state: State, path: string): () => void {
  const saved = read(path)
  if (saved?.format === FORMAT) {
    Object.assign(state, {
      serial: Math.max(state.serial, saved.serial),
      users: saved.users,
    })
    // Shows added in an earlier run are not kept.
    const exists = ({ libraryItemId }: { libraryItemId: string }) => state.items.has(libraryItemId)
    for (const user of state.users) {
      user.progress = user.progress.filter(exists)
      for (const playlist of user.playlists) playlist.items = playlist.items.filter(exists)
    }
  }
  let written = ''
  return () => {
    // No token reaches the file, so clients sign in again after each start.
    const users = state.users.map((user) => ({ ...user, signIns: [] }))
    const text = JSON.stringify({ format: FORMAT, serial: state.serial, users } satisfies Saved)
    if (text === written) return
    try {
      mkdirSync(dirname(path), { recursive: true })
      writeFileSync(`${path}.new`, text, { mode: 0o600 })
      renameSync(`${path}.new`, path)
      written = text
    } catch {
      // On a full or read-only disk the demo goes on from memory, and the next request tries again.
    }
  }
}
