/** How the element being heard sounds. It carries over from one file to the next. */
export function createOutput(heardElement: () => HTMLAudioElement | undefined) {
  const settings = { defaultPlaybackRate: 1, playbackRate: 1, volume: 1 }

  function apply() {
    const element = heardElement()
    if (element) Object.assign(element, settings)
  }

  function adjust(changes: Partial<typeof settings>) {
    Object.assign(settings, changes)
    apply()
  }

  return {
    /** Call before an element is told to play. */
    apply,
    setRate: (rate: number) => adjust({ defaultPlaybackRate: rate, playbackRate: rate }),
    setVolume: (volume: number) => adjust({ volume }),
  }
}
