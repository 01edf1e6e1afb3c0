import { execFileSync } from 'node:child_process'
import { join } from 'node:path'
import { BOOKS, type Voice } from '../books'
import { CLIP_KBPS, clipName } from '../clips'
import { SHOWS } from '../shows'
import { PASSAGES } from './passages'

const VOICES: Record<Voice, string> = { high: 'en-gb-x-rp+f3', low: 'en-gb-x-rp+m3' }

export function recordClips(assetsDir: string): void {
  function say(name: string, voice: Voice, words: string): void {
    const speech = execFileSync('espeak-ng', ['-v', VOICES[voice], '-s', '152', '--stdout', words], {
      maxBuffer: 2 ** 26,
    })
    // No tags, header frame or bit reservoir: each would break a file that is joined from clips.
    const joinable = '-reservoir 0 -write_xing 0 -id3v2_version 0'
    const options = `-v error -y -i - -af lowpass=6000,volume=0.8,apad=pad_dur=0.9 -ar 24000 -b:a ${CLIP_KBPS}k ${joinable}`
    execFileSync('ffmpeg', [...options.split(' '), join(assetsDir, name)], { input: speech })
  }

  const mostChapters = Math.max(...BOOKS.map(({ chapters }) => chapters.length))
  for (const voice of ['high', 'low'] as const) {
    for (const [slug, words] of Object.entries(PASSAGES)) say(clipName.passage(voice, slug), voice, words)
    for (let number = 1; number <= mostChapters; number++)
      say(clipName.chapter(voice, number), voice, `Chapter ${number}.`)
  }
  for (const { slug, voice, title, authors } of BOOKS)
    say(clipName.title(slug), voice, `${title}. By ${authors?.[0]}.`)
  for (const { slug, voice, title, episodes } of SHOWS) {
    episodes.forEach(({ about }, index) =>
      say(clipName.episode(slug, index), voice, `This is ${title}. ${about}`),
    )
  }
}
