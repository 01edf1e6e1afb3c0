import * as v from 'valibot'
import { documentFormatOf } from '../../src/core/ports/files'
import type { Demo } from '../demo'
import type { DownloadFolder } from '../downloads/folder'
import type { Transfers } from '../downloads/transfers'
import { ExplainedError } from '../errors'
import { type CallInput, type CallName, type CallResult, callSchemas } from '../protocol'
import type { MediaFailures } from '../relay/media-failures'
import type { Upstream } from '../relay/upstream'
import type { HostSecrets } from '../secrets/secrets'
import { createTurns } from '../../src/core/async/one-at-a-time'
import type { RowLog } from '../storage/row-log'
import { readNetworkId } from '../system/network-id'

export interface Services {
  rows: RowLog
  secrets: HostSecrets
  upstream: Upstream
  failures: MediaFailures
  folder: DownloadFolder
  transfers: Transfers
  demo: Demo
  openSignIn(url: string): Promise<void>
  openDocument(file: string): Promise<void>
}

type Handlers = {
  [Name in CallName]: (input: CallInput<Name>) => CallResult<Name> | Promise<CallResult<Name>>
}

const schemas: { [Name in CallName]: v.GenericSchema<unknown, CallInput<Name>> } = callSchemas
const isCallName = (name: string): name is CallName => Object.hasOwn(schemas, name)

export function createCalls(services: Services) {
  const { rows, secrets, upstream, failures, folder, transfers, demo } = services
  // A start that follows a pause or a removal must not overtake it.
  const enqueue = createTurns()

  const handlers: Handlers = {
    saveRows: ({ changes }) => rows.write(changes),
    getSecret: ({ key }) => secrets.get(key),
    setSecret: ({ key, value }) => secrets.set(key, value),
    setRoute: ({ routeId, route }) => upstream.setRoute(routeId, route),
    takeMediaFailure: ({ uri }) => failures.take(uri),
    startTransfer: (transfer) => enqueue(async () => transfers.start(transfer)),
    pauseTransfer: ({ path }) => enqueue(() => transfers.pause(path)),
    removeFiles: ({ path }) => enqueue(() => transfers.remove(path)),
    listTransfers: () => enqueue(async () => transfers.list().map(({ path }) => path)),
    inspectFile: ({ path }) => enqueue(() => folder.inspect(path)),
    readFile: ({ path, startByte, lengthBytes }) => folder.read(path, startByte, lengthBytes),
    readText: ({ path }) => enqueue(() => folder.readText(path)),
    writeText: ({ path, text }) => enqueue(() => folder.writeText(path, text)),
    listFiles: ({ path }) => enqueue(() => folder.listFiles(path)),
    listFolders: () => enqueue(folder.listFolders),
    freeBytes: () => folder.freeBytes(),
    networkId: readNetworkId,
    startDemo: () => demo.start(),
    viewDocument({ path }) {
      if (!documentFormatOf(path)) throw new ExplainedError('Only documents are opened.')
      return services.openDocument(folder.locate(path))
    },
    openSignIn({ url }) {
      // The address comes from a server, and the system would start any program that a scheme names.
      if (!/^https?:\/\//i.test(url)) throw new ExplainedError('The sign-in page is not a web address.')
      return services.openSignIn(new URL(url).href)
    },
  }

  function dispatch<Name extends CallName>(name: Name, input: unknown) {
    const parsed = v.safeParse(schemas[name], input)
    // The schema's own message would quote the input, which may be a secret.
    if (!parsed.success) throw new ExplainedError(`The host cannot read this ${name} call.`)
    return handlers[name](parsed.output)
  }

  return async (name: string, input: unknown): Promise<unknown> => {
    if (!isCallName(name)) throw new ExplainedError(`The host has no call named ${name}.`)
    return dispatch(name, input)
  }
}
