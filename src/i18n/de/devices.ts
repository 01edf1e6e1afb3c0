export default {
  playingOn: 'Läuft auf {{name}}',
  playingElsewhere: 'Läuft auf einem anderen Gerät',
  continueHere: 'Hier weiterhören',
  continueNamed: 'Hier weiterhören, {{title}}',
  title: 'Deine Geräte',
  name: {
    title: 'Gerätename',
    hint: 'Deine anderen Geräte und dein Server zeigen ihn an. Ohne Eingabe gilt „{{model}}“.',
  },
  share: {
    title: 'Zwischen Geräten teilen',
    detail:
      'Warteschlange, Tempo, Podcast-Einstellungen und Lesezeichen in Folgen, in einer privaten Playlist namens „{{playlist}}“',
    needsUpdate: 'Angehalten: Ein anderes Gerät hat eine neuere Version der App. Aktualisiere diese hier.',
    question: 'Warteschlange und Tempo von Gerät zu Gerät mitnehmen?',
    explanation:
      'Podcast-Einstellungen und Lesezeichen in Folgen kommen auch mit. Sie liegen auf deinem Server in der privaten Playlist „{{playlist}}“, die deine anderen Audiobookshelf-Apps anzeigen. Du kannst das in den Einstellungen ändern.',
    yes: 'Zwischen Geräten teilen',
    no: 'Nein, danke',
  },
  people: {
    listeningAs: 'Es hört {{name}}',
    title: 'Wer hört?',
    add: 'Weitere Person hinzufügen',
    lead: 'Melde dich mit einem anderen Konto bei {{server}} an. Jede Person hat eigene Stellen, Downloads und Listen.',
  },
}
