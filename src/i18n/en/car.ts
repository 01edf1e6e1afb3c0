export default {
  tabs: { continue: 'Continue', upNext: 'Up Next', downloads: 'Downloads', new: 'New' },
  books: 'Books',
  episodes: 'Episodes',
  left: '{{time}} left',
  empty: {
    continue: 'Nothing is in progress',
    upNext: 'Nothing is queued',
    downloads: 'Nothing is downloaded',
    new: 'Nothing new',
    offline: 'Only downloads play without your server',
  },
  problem: {
    'signed-out': 'Sign in on your phone when you have parked',
    'not-found': 'That is not in your library',
    'nothing-to-play': 'There is nothing to play',
    'not-downloaded': 'That is not downloaded',
    unreachable: 'Your server is not answering',
    unplayable: 'That could not be played',
  },
  dismiss: 'OK',
  skipBack: 'Skip back',
  skipForward: 'Skip forward',
}
