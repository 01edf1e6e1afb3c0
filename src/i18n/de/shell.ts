export default {
  saveFailed: {
    title: 'Änderungen konnten auf diesem Gerät nicht gespeichert werden',
    full: 'Der Speicher ist voll. Schaffe Platz, bevor du die App schließt.',
    readOnly:
      'Der Datenordner ist schreibgeschützt. Downloads lassen sich weiter abspielen, und deine Änderungen werden gespeichert, sobald er beschreibbar ist und die App noch läuft. ({{cause}})',
    other: 'Sie bleiben erhalten, solange die App geöffnet ist. Prüfe, ob Speicher frei ist. ({{cause}})',
    freeSpace: 'Platz schaffen',
  },
  damaged: {
    title: 'Gespeicherte Daten waren beschädigt',
    repaired: 'Alles wurde aus einer zweiten Kopie wiederhergestellt.',
    'partly-lost':
      'Was lesbar war, blieb erhalten, ebenso heruntergeladene Dateien. Synchronisierter Fortschritt kommt vom Server zurück.',
    setAside: 'Die beschädigten Daten liegen unter {{place}}.',
  },
  tooNew: {
    title: 'Deine Daten stammen aus einer neueren Version',
    detail: 'Aktualisiere die App, um sie zu öffnen. Es wurde nichts verändert.',
  },
  unopened: {
    title: 'Deine Daten ließen sich nicht öffnen',
    detail: 'Es wurde nichts verändert. Prüfe den freien Speicherplatz und starte die App dann neu.',
  },
  crash: {
    title: 'Diese Seite ließ sich nicht anzeigen',
    detail: 'Deine Stelle ist gespeichert, und die Wiedergabe läuft weiter.',
  },
  notFound: { title: 'Diese Seite gibt es nicht', home: 'Zum Start' },
  libraries: 'Bibliotheken',
  outage: { hint: 'Downloads laufen weiter' },
  demo: {
    title: 'Das ist eine Demo',
    hint: 'Verlassen oder Server hinzufügen',
    detail:
      'Diese erfundenen Bücher und Podcasts gehören zur App. Deine eigenen liegen auf deinem Audiobookshelf-Server. Beim Verlassen verschwindet die Demo samt ihren Downloads aus deiner Serverliste.',
    leave: 'Demo verlassen',
    addServer: 'Server hinzufügen',
  },
  keys: { space: 'Leertaste', shift: 'Umschalt' },
  shortcuts: {
    title: 'Tastenkürzel',
    toggle: 'Abspielen oder pausieren',
    skipBack: 'Zurückspringen',
    skipForward: 'Vorspringen',
    previousChapter: 'Vorheriges Kapitel',
    nextChapter: 'Nächstes Kapitel',
    louder: 'Lauter',
    quieter: 'Leiser',
    faster: 'Schneller',
    slower: 'Langsamer',
    bookmark: 'Lesezeichen setzen',
    search: 'Suchen',
    player: 'Player öffnen oder ausblenden',
    closePlayer: 'Player ausblenden',
    list: 'Diese Liste anzeigen',
  },
}
