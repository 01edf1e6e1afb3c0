import * as v from 'valibot'
import type { PlayableRef } from '../model/refs'
import type { Connection } from './connection'
import { failureOf, isOutage } from './errors'
import { amount, listOf, readAs, text } from './fields'
import { pathUnder } from './paths'

/** One run of listening to an item, on any of the account's devices. */
export interface ItemSession {
  id: string
  deviceId: string
  /** Undefined when its client tells the server nothing to go by. */
  deviceName: string | undefined
  clientName: string
  positionSec: number
  listenedSec: number
  startedAtMs: number
  updatedAtMs: number
}

export const WEB_CLIENT_NAME = 'Abs Web'

const NEWEST_COUNT = 5

const deviceSchema = v.object({
  deviceId: text,
  clientName: text,
  model: text,
  browserName: text,
  osName: text,
})

const sessionSchema = v.pipe(
  v.object({
    id: v.string(),
    deviceInfo: deviceSchema,
    currentTime: amount,
    timeListening: amount,
    startedAt: v.number(),
    updatedAt: v.number(),
  }),
  v.transform(({ id, deviceInfo: device, ...session }): ItemSession => {
    const browser = device.browserName && device.osName && `${device.browserName} (${device.osName})`
    return {
      id,
      deviceId: device.deviceId,
      deviceName: device.model || browser || device.browserName || undefined,
      clientName: device.clientName,
      positionSec: session.currentTime,
      listenedSec: session.timeListening,
      startedAtMs: session.startedAt,
      updatedAtMs: session.updatedAt,
    }
  }),
)

/** Empty when the server will not list them. */
export function fetchNewestSessions(
  connection: Connection,
  { itemId, episodeId }: Omit<PlayableRef, 'accountId'>,
): Promise<ItemSession[]> {
  return connection
    .request({
      path: pathUnder('/api/me/item/listening-sessions', itemId, episodeId),
      query: { itemsPerPage: NEWEST_COUNT },
      schema: v.object({ sessions: listOf(sessionSchema) }),
    })
    .then(
      ({ sessions }) => sessions,
      (error: unknown) => (failureOf(error) && !isOutage(error) ? [] : Promise.reject(error)),
    )
}

export const isAtPlaceOf = (session: ItemSession, { positionSec }: { positionSec: number }) =>
  Math.abs(session.positionSec - positionSec) < 0.01

export const sessionIdInEvent = (payload: unknown) =>
  readAs(v.object({ sessionId: v.string() }), payload)?.sessionId
