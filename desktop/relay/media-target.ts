import type { HostContext } from '../http/context'

interface MediaTarget {
  routeId: string
  path: string
}

/** Reads `/host/:key/:kind/:routeId/...`, leaving the server's path and query as the window wrote them. */
export function targetOf(url: string | undefined): MediaTarget {
  const [, routeId = '', path = ''] = /^\/host\/[^/]+\/[^/]+\/([^/]+)(.*)$/.exec(url ?? '') ?? []
  return { routeId: decodeURIComponent(routeId), path }
}

export const mediaTargetOf = (c: HostContext) => targetOf(c.env.incoming.url)

/** It starts with the account, like the app's own cache keys, so that deleting the account clears it. */
export const cacheKeyOf = ({ routeId, path }: MediaTarget) => routeId + path
