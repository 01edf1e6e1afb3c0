import { readFile, rm, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { setTimeout as sleep } from 'node:timers/promises'
import * as v from 'valibot'
import { codeOf, ExplainedError } from '../errors'

const noteSchema = v.object({ pid: v.number(), port: v.number(), token: v.string() })
const addressesSchema = v.object({ url: v.string(), windowUrl: v.string() })
const ANSWER_MS = 10_000
const NOTE_WRITE_MS = 100

/** `url` lasts. `windowUrl` works once, so it is safe on a command line that other users can list. */
export type Addresses = v.InferOutput<typeof addressesSchema>

export class AlreadyRunning extends ExplainedError {}

const noteFile = (dataDir: string) => join(dataDir, 'running.json')

function isAlive(pid: number): boolean {
  try {
    return process.kill(pid, 0)
  } catch {
    return false
  }
}

/** Asks the host that uses a data folder for its addresses, passing on a sign-in. Null when none runs. */
export async function callRunningHost(dataDir: string, signInReply = ''): Promise<Addresses | null> {
  const text = await readFile(noteFile(dataDir), 'utf8').catch(() => '')
  const note = v.safeParse(v.pipe(v.string(), v.parseJson(), noteSchema), text)
  if (!note.success || !isAlive(note.output.pid)) return null
  const { pid, port, token } = note.output
  const signal = AbortSignal.timeout(ANSWER_MS)
  try {
    const reply = await fetch(`http://127.0.0.1:${port}/launch/${token}`, {
      method: 'POST',
      body: signInReply,
      signal,
    })
    return v.parse(addressesSchema, await reply.json())
  } catch {
    if (signal.aborted)
      throw new ExplainedError(`Process ${pid} is using ${dataDir} but does not answer. End it first.`)
    return null
  }
}

/** Makes this process the only one that uses a data folder. It must be listening on `port` already. */
export async function claimDataDir(dataDir: string, port: number, token: string) {
  const file = noteFile(dataDir)
  const readNote = () => readFile(file, 'utf8').catch(() => null)
  for (;;) {
    try {
      await writeFile(file, JSON.stringify({ pid: process.pid, port, token }), { flag: 'wx', mode: 0o600 })
      return { release: () => rm(file, { force: true }) }
    } catch (error) {
      if (codeOf(error) !== 'EEXIST') {
        // A full disk leaves an empty file.
        if ((await readNote()) === '') await rm(file, { force: true })
        throw error
      }
    }
    const seen = await readNote()
    if (seen === '') await sleep(NOTE_WRITE_MS)
    if (await callRunningHost(dataDir)) throw new AlreadyRunning(`The app is already running on ${dataDir}.`)
    if ((await readNote()) === seen) await rm(file, { force: true })
  }
}
