import type { Voice } from './books'

/** Constant, so that a clip's size gives its duration and clips can be joined end to end. */
export const CLIP_KBPS = 24

/** File names under the assets folder. */
export const clipName = {
  title: (slug: string) => `audio/title-${slug}.mp3`,
  chapter: (voice: Voice, number: number) => `audio/chapter-${voice}-${number}.mp3`,
  passage: (voice: Voice, slug: string) => `audio/passage-${voice}-${slug}.mp3`,
  episode: (slug: string, index: number) => `audio/episode-${slug}-${index + 1}.mp3`,
}

export const coverName = (slug: string) => `covers/${slug}.webp`
