export default {
  tabs: { continue: 'Weiterhören', upNext: 'Warteschlange', downloads: 'Downloads', new: 'Neu' },
  books: 'Bücher',
  episodes: 'Folgen',
  left: 'noch {{time}}',
  empty: {
    continue: 'Nichts angefangen',
    upNext: 'Nichts in der Warteschlange',
    downloads: 'Nichts heruntergeladen',
    new: 'Nichts Neues',
    offline: 'Ohne deinen Server laufen nur Downloads',
  },
  problem: {
    'signed-out': 'Melde dich am Handy an, wenn du geparkt hast',
    'not-found': 'Das ist nicht in deiner Bibliothek',
    'nothing-to-play': 'Es gibt nichts zum Abspielen',
    'not-downloaded': 'Das ist nicht heruntergeladen',
    unreachable: 'Dein Server antwortet nicht',
    unplayable: 'Das ließ sich nicht abspielen',
  },
  dismiss: 'OK',
  skipBack: 'Zurückspringen',
  skipForward: 'Vorspringen',
}
