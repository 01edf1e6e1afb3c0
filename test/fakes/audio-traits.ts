import type { AudioSource } from '../../src/core/ports'

/** How the fake engine behaves. A test changes these at any time. */
export const defaultTraits = () => ({
  statusIntervalMs: 500,
  bufferSec: 20,
  undecodable: ['alac', 'wmav2'],
  /** Claims to decode everything, and fails on loading what this names. */
  failsToDecode: (_source: AudioSource) => false,
  /**
   * `refused` fails with `seek`, as the port asks. The other two break that promise without a word: `ignored`
   * plays on from where it was (from zero after a load), and `restarts` plays from zero.
   */
  seekOutcome: (_source: AudioSource): 'lands' | 'refused' | 'ignored' | 'restarts' => 'lands',
  /** Takes this place for the source's end, as a player does whose connection was closed cleanly. */
  endsEarlyAtSec: (_source: AudioSource, _offsetSec: number) => Infinity,
  /** The pauses in a source, each from and to a second, which the engine leaps over when asked to. */
  silences: (_source: AudioSource): [number, number][] => [],
  /** iOS only falls silent. */
  reportsErrors: true,
})
