export default {
  playingOn: 'Playing on {{name}}',
  playingElsewhere: 'Playing on another device',
  continueHere: 'Continue here',
  continueNamed: 'Continue here, {{title}}',
  title: 'Your devices',
  name: {
    title: 'Device name',
    hint: 'Your other devices and your server show it. Leave it empty for “{{model}}”.',
  },
  share: {
    title: 'Share between devices',
    detail:
      'Up Next, speeds, podcast choices and episode bookmarks, in a private playlist named “{{playlist}}”',
    needsUpdate: 'Paused: another device has a newer version of the app. Update this one.',
    question: 'Take Up Next and your speeds from device to device?',
    explanation:
      'Podcast choices and episode bookmarks follow too. They are kept on your server in a private playlist, “{{playlist}}”, which your other Audiobookshelf apps will list. You can change this in Settings.',
    yes: 'Share between devices',
    no: 'No, thanks',
  },
  people: {
    listeningAs: 'Listening as {{name}}',
    title: 'Who is listening?',
    add: 'Add another person',
    lead: 'Sign in to {{server}} with another account. Each person has their own places, downloads and lists.',
  },
}
