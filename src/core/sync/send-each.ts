import { failureOf, hasStatus } from '../api/errors'

/**
 * Sends records one by one, so that one which the server will not take never blocks the rest.
 * A lost connection stops the run at once; a server error is thrown after the others have had their turn.
 */
export async function sendEach<Entry>(
  records: Iterable<Entry>,
  send: (record: Entry) => Promise<void>,
  onRefused: (record: Entry) => void,
) {
  let serverError: unknown
  for (const record of records) {
    try {
      await send(record)
    } catch (error) {
      if (hasStatus(error, 400, 403, 404, 413, 422)) onRefused(record)
      else if (failureOf(error)?.kind === 'status' && !hasStatus(error, 429)) serverError = error
      else throw error
    }
  }
  if (serverError) throw serverError
}
