export default {
  needsAnswer: 'Antwort nötig',
  more: 'und {{count}} weitere',
  lost: {
    title: 'Wiederherstellen, was dem Server fehlt?',
    message: 'Vielleicht wurde dort eine Sicherung eingespielt. Dieses Gerät hat noch:',
    places_one: 'Deine Stelle in {{count}} Titel',
    places_other: 'Deine Stelle in {{count}} Titeln',
    bookmarks_one: '{{count}} Lesezeichen',
    bookmarks_other: '{{count}} Lesezeichen',
    playlists_one: '{{count}} Playlist, wie sie war',
    playlists_other: '{{count}} Playlists, wie sie waren',
    yes: 'Wiederherstellen',
    no: 'Ich habe das entfernt',
    confirmTitle: 'Auch von diesem Gerät entfernen?',
    confirmMessage:
      'Die Stellen bleiben im Verlauf des jeweiligen Titels. Lesezeichen und Playlists lassen sich nicht zurückholen.',
    confirm: 'Entfernen',
  },
  moved: {
    title_one: 'Ist das derselbe Titel?',
    title_other: 'Sind das dieselben Titel?',
    message_one:
      'Ein Titel ist nicht mehr in der Bibliothek, dafür ein ähnlicher. Stelle, Lesezeichen und Download können dorthin umziehen.',
    message_other:
      'Einige Titel sind nicht mehr in der Bibliothek, dafür ähnliche. Stellen, Lesezeichen und Downloads können dorthin umziehen.',
    was: 'Vorher: {{title}}',
    yes: 'Übernehmen',
    no: 'Nicht dasselbe',
  },
  replaced: {
    title: 'Deinen Hörstand übernehmen?',
    message:
      'Der Server kennt deine frühere Anmeldung als {{username}} nicht mehr, etwa nach einer Neuinstallation. Ihre Stellen, Lesezeichen, Playlists und Downloads können zu den passenden Titeln hier umziehen. Die frühere Anmeldung wird erst entfernt, wenn sie nichts mehr enthält.',
    yes: 'Übernehmen',
    no: 'Getrennt lassen',
  },
  unmatched: {
    title_one: 'Für {{count}} Titel gibt es noch kein Gegenstück',
    title_other: 'Für {{count}} Titel gibt es noch kein Gegenstück',
    message:
      'Was sich nicht übernehmen ließ, bleibt bei deiner früheren Anmeldung an {{server}}, unter „Server“. Es zieht von selbst um, sobald ein passender Titel in der Bibliothek erscheint.',
    yes: 'OK',
  },
}
