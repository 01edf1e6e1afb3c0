import type { Files } from '@/core/ports'
import type { HostLink } from './host-link'

export function createFiles(link: HostLink): Files {
  return {
    // The host runs two at a time, and goes on with the rest when the window has closed.
    transferLimit: 2_000,
    start: ({ path, routeId, sourcePath }) => link.call('startTransfer', { path, routeId, sourcePath }),
    pause: (path) => link.call('pauseTransfer', { path }),
    reattach: () => link.call('listTransfers', null),
    async inspect(path) {
      const found = await link.call('inspectFile', { path })
      return found && { sizeBytes: found.sizeBytes, head: Uint8Array.from(found.head) }
    },
    remove: (path) => link.call('removeFiles', { path }),
    folders: () => link.call('listFolders', null),
    freeBytes: () => link.call('freeBytes', null),
    source: (path) => ({
      uri: `${location.origin}${link.root}/file/downloads/${path.split('/').map(encodeURIComponent).join('/')}`,
    }),
    listen: (listener) => link.listen((message) => message.type === 'transfer' && listener(message.event)),
  }
}
