export default {
  book: 'Buch',
  credit: { author: 'Von', narrator: 'Gelesen von' },
  sequence: 'Band {{sequence}}',
  description: 'Beschreibung',
  chapters: 'Kapitel',
  chapterNumber: 'Kapitel {{number}}',
  chapterHeard: '{{title}}, gehört',
  began: 'Begonnen am {{date}}',
  ended: 'Beendet am {{date}}',
  next: {
    book: 'Als Nächstes in der Reihe',
    episode: 'Nächste Folge',
    queued: 'Als Nächstes in der Warteschlange',
  },
  markFinished: 'Als beendet markieren',
  markUnfinished: 'Als nicht beendet markieren',
  bookmarks: 'Lesezeichen',
  history: 'Verlauf',
  documents: {
    title: 'Zum Lesen',
    read: 'Lesen',
    opening: 'Wird geöffnet …',
    problem: {
      offline: 'Diese Datei ist noch nicht auf dem Gerät. Verbinde dich mit deinem Server, um sie zu öffnen.',
      'no-space': 'Für diese Datei reicht der Speicherplatz nicht.',
      'not-allowed': 'Dein Konto darf keine Dateien herunterladen.',
      gone: 'Diese Datei ist nicht mehr auf dem Server.',
      'not-fetched': 'Die Datei ist nicht angekommen. Versuche es noch einmal.',
      'not-a-document': 'Die Datei wurde nicht geöffnet, weil sie nicht wirklich {{format}} ist.',
      'no-viewer': 'Keine App auf diesem Gerät öffnet {{format}}-Dateien.',
    },
  },
  notLoaded: 'Dieses Buch ließ sich nicht laden',
  unplayable: {
    'ebook-only':
      'Dieser Eintrag hat kein Audio und lässt sich nicht abspielen. Vielleicht ist er ein E-Book.',
    missing: 'Die Dateien dieses Buchs fehlen auf dem Server, daher lässt es sich nicht abspielen.',
  },
  refusal: {
    gone: 'Dieses Buch ist nicht mehr auf dem Server',
    forbidden: 'Dein Konto darf dieses Buch nicht öffnen',
  },
}
