import type { GenericSchema } from 'valibot'
import type { Unsubscribe } from '../../async/emitter'

/** One sort of thing that is shared, as values by id. Its own table stays where the app reads it. */
export interface Kind<Value = unknown> {
  name: string
  schema: GenericSchema<unknown, Value>
  /** What a device had before it began to share gives way to what the others have chosen. */
  joinsAsOldest: boolean
  watch(listener: () => void): Unsubscribe
  /** `shared` is what was last read or written. */
  read(accountId: string, shared: ReadonlyMap<string, Value>, nowMs: number): Map<string, Value>
  write(accountId: string, values: ReadonlyMap<string, Value>): void
}
