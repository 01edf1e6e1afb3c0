import type { Foundation } from '../foundation'
import { resumePositionSec } from '../model/progress'
import { keyOf, type PlayableRef } from '../model/refs'
import { placeAt } from '../model/timeline'
import { findPlayable } from './find-playable'
import type { PlaybackServices } from './services'
import { createSupply } from './supply'

/** Opens the file that Play would start with. Not on cellular, and never a transcode, which costs the server. */
export async function prepare(base: Foundation, services: PlaybackServices, ref: PlayableRef): Promise<void> {
  const { audio, device } = base.ports
  const connection = services.accounts.connection(ref.accountId)
  if (services.downloads.local(ref) || connection.status.get() !== 'online') return
  await connection.ready()
  if (!audio.prepare || device.connection.get() !== 'unmetered') return

  const playable = await findPlayable(services, ref)
  const supply = createSupply(base, services, () => playable)
  const sources = (supply.delivery() === 'direct' && supply.sources()) || []
  const { index, offsetSec } = placeAt(sources, resumePositionSec(services.progress.rows.get(keyOf(ref))))
  if (sources[index]) audio.prepare(sources[index], offsetSec)
}
