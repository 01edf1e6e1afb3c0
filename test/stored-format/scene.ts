const episode = (id: string, day: number) => ({
  id,
  title: id,
  durationSec: 30,
  publishedAtMs: Date.UTC(2026, 0, day),
})
const chapters = [0, 90, 200].map((startSec, index) => ({ title: `Chapter ${index + 1}`, startSec }))

/** The server that the saved stores were made against. Add to it, but change nothing. */
export const SERVER = {
  timeZone: 'Europe/Berlin',
  library: {
    books: [
      { id: 'weir', title: 'Über das „Wehr“ 雪', files: [120, 120, 120], chapters },
      { id: 'bells', title: 'Bells', files: [30, 30] },
      { id: 'orchard', title: 'Orchard', durationSec: 3600 },
      { id: 'harbor', title: 'Harbor', durationSec: 600, documents: [{ name: 'Charts.pdf' }] },
      { id: 'lamp', title: 'Lamp', durationSec: 600 },
    ],
    shows: [{ id: 'notes', title: 'Notes', episodes: [episode('e1', 1), episode('e2', 2)] }],
  },
}

/** What other devices had told that server. */
export function addOtherListening(control) {
  control.setProgress('harbor', { currentTime: 100 })
  control.listen('orchard', { toSec: 900, listenedSec: 900 })
}
