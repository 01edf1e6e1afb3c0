import type { Files } from '@/core/ports'
import type { HostLink } from './host-link'

export function createFiles(link: HostLink): Files {
  return {
    // A download is handed over whole, so that it is finished even when the window has closed.
    transferLimit: 2_000,
    hasSystemQueue: false,
    canAvoidCellular: false,
    start: ({ path, routeId, sourcePath }) => link.call('startTransfer', { path, routeId, sourcePath }),
    pause: (path) => link.call('pauseTransfer', { path }),
    reattach: () => link.call('listTransfers', null),
    async inspect(path) {
      const found = await link.call('inspectFile', { path })
      return found && { sizeBytes: found.sizeBytes, head: Uint8Array.from(found.head) }
    },
    readBytes: async (path, startByte, lengthBytes) =>
      Uint8Array.from(await link.call('readFile', { path, startByte, lengthBytes })),
    readText: (path) => link.call('readText', { path }),
    writeText: (path, text) => link.call('writeText', { path, text }),
    list: (path) => link.call('listFiles', { path }),
    remove: (path) => link.call('removeFiles', { path }),
    folders: () => link.call('listFolders', null),
    freeBytes: () => link.call('freeBytes', null),
    source: (path) => ({
      uri: `${location.origin}${link.root}/file/downloads/${path.split('/').map(encodeURIComponent).join('/')}`,
    }),
    view: (path) => link.call('viewDocument', { path }),
    listen: (listener) => link.listen((message) => message.type === 'transfer' && listener(message.event)),
  }
}
