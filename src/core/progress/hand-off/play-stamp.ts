// The server tells other devices a place and its time, but not whether the sound goes on.
// So the time says it: an even millisecond means that it does, and an odd one that it has stopped.

export const saysPlaying = (atMs: number) => atMs % 2 === 0

/** The first stamp from `atMs` on that says so. */
export const stampFrom = (atMs: number, isPlaying: boolean) =>
  saysPlaying(atMs) === isPlaying ? atMs : atMs + 1
