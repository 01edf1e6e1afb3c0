export default {
  minutes: {
    label: 'Andere Minutenzahl',
    start: 'Starten',
    refused: 'Gib eine Zahl von 1 bis {{most}} ein.',
  },
  again: {
    byShake:
      'Beim Ausblenden noch wach? Schüttle das Handy oder drücke die Taste am Headset, und der Timer läuft von vorn.',
    byKey:
      'Beim Ausblenden noch wach? Drücke die Taste am Headset oder eine Medientaste, und der Timer läuft von vorn.',
  },
  ranOut: 'Die Wiedergabe war vor dem Schlaftimer zu Ende. Gestellt hast du ihn in „{{title}}“.',
  drift: {
    title: 'Wo bin ich eingeschlafen?',
    question: 'Kennst du das noch?',
    count: 'Hörprobe {{number}} von {{total}}',
    waiting: 'Lädt',
    playing: 'Läuft',
    yes: 'Ja',
    no: 'Nein',
    back: 'Zurück',
    replay: 'Noch einmal',
    leftOut: '„{{title}}“ hat auf dem Server keinen Ton mehr und wird ausgelassen.',
    found: 'Gefunden',
    foundHint: 'In der Minute danach bist du eingeschlafen.',
    play: 'Ab {{time}} abspielen',
  },
}
