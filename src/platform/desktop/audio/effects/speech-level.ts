import { dbOfPower, powerOf } from './decibels'

/** Long enough to leave the stress of a sentence alone, and short enough to follow a change of speaker. */
const REMEMBERED_SEC = 2
const SPEECH = { fromDb: -55, belowLevelDb: 25 }
/** The weakest consonants lie about 25 dB under the level of the speech around them. */
const SILENCE = { upToDb: -48, belowLevelDb: 28 }

/** Follows how loud the voice is, leaving out its pauses. Power is the mean square of the samples. */
export class SpeechLevel {
  private power = 0
  private weightSec = 0

  /** Null until there has been speech. */
  db(): number | null {
    return this.weightSec === 0 ? null : dbOfPower(this.power)
  }

  add(power: number, lengthSec: number): void {
    const isSpeech = power > Math.max(powerOf(SPEECH.fromDb), this.power * powerOf(-SPEECH.belowLevelDb))
    if (!isSpeech) return
    this.weightSec = Math.min(this.weightSec + lengthSec, REMEMBERED_SEC)
    this.power += (power - this.power) * (lengthSec / this.weightSec)
  }

  /** Another voice may follow, so the next words outweigh what came before. */
  expectChange(): void {
    this.weightSec = Math.min(this.weightSec, Number.EPSILON)
  }

  /** Nothing is, until there has been speech to compare it with. */
  isSilence(power: number): boolean {
    return power < Math.min(powerOf(SILENCE.upToDb), this.power * powerOf(-SILENCE.belowLevelDb))
  }
}
