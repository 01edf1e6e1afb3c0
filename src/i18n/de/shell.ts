export default {
  saveFailed: {
    title: 'Änderungen ließen sich auf diesem Gerät nicht speichern',
    detail: 'Sie bleiben erhalten, solange die App offen ist. Prüfe den freien Speicherplatz. ({{cause}})',
  },
  setAside: {
    title: 'Gespeicherte Daten waren beschädigt',
    detail: 'Sie wurden als {{place}} beiseitegelegt. Synchronisierter Fortschritt kommt vom Server zurück.',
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
    search: 'Suchen',
    closePlayer: 'Player ausblenden',
    list: 'Diese Liste anzeigen',
  },
}
