import type { Foundation } from '../../foundation'
import { resumePositionSec } from '../../model/progress'
import { keyOf, type PlayableRef } from '../../model/refs'
import { positionOfPlace, timelinesOf } from '../timelines'
import { placeFor, type FileMemory } from '../file-memory'
import type { PlaybackServices } from '../services'
import { fileSources, serverFilesOf } from './audio-sources'
import { plansFor, toEnginePlace } from './choose-source'
import { findPlayable } from './find-playable'

/** Opens the file that Play would start with. Not on cellular, and never a transcode, which costs the server. */
export async function prepare(
  base: Foundation,
  services: PlaybackServices,
  ref: PlayableRef,
  memory: FileMemory,
) {
  const { audio, device } = base.ports
  const connection = services.accounts.connection(ref.accountId)
  if (services.downloads.local(ref) || connection.status.get() !== 'online') return
  await connection.ready()
  if (!audio.prepare || device.connection.get() !== 'unmetered') return

  const item = timelinesOf(await findPlayable(services, ref), memory.lengths)
  const savedSec = resumePositionSec(services.progress.rows.get(keyOf(ref)))
  const positionSec = positionOfPlace(item, placeFor(memory, savedSec))
  const abilities = { canDecode: audio.canDecode, platform: device.platform, hasNetwork: true }
  const [plan] = plansFor({ ...item, positionSec }, false, abilities)
  if (plan?.delivery !== 'direct') return
  const { index, offsetSec } = toEnginePlace(item, plan, positionSec)
  const source = fileSources(item.real, serverFilesOf(connection, item.stated), plan)[index]
  if (source) audio.prepare(source, offsetSec)
}
