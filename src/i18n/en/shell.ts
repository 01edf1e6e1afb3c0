export default {
  saveFailed: {
    title: 'Changes could not be saved on this device',
    full: 'The disk is full. Free some space before closing the app.',
    readOnly:
      'The data folder is read-only. Downloads still play, and your changes are saved once it can be written to, if the app is still open. ({{cause}})',
    other: 'They are kept while the app stays open. Check that there is free space. ({{cause}})',
    freeSpace: 'Free up space',
  },
  damaged: {
    title: 'Some stored data was damaged',
    repaired: 'Everything was restored from a second copy.',
    'partly-lost':
      'What could be read was kept, and so were downloaded files. Progress that had synced comes back from the server.',
    setAside: 'The damaged data was set aside as {{place}}.',
  },
  tooNew: {
    title: 'Your data is from a newer version',
    detail: 'Update the app to open it. Nothing has been changed.',
  },
  unopened: {
    title: 'Your data could not be opened',
    detail: 'Nothing has been changed. Check that there is free space, then close the app and open it again.',
  },
  crash: { title: 'This screen could not be shown', detail: 'Your place is saved, and playback carries on.' },
  notFound: { title: 'There is no such page', home: 'Go to Home' },
  libraries: 'Libraries',
  outage: { hint: 'Downloads still play' },
  demo: {
    title: 'This is a demo',
    hint: 'Leave it, or add your server',
    detail:
      'These made-up books and podcasts come with the app. Your own are on your Audiobookshelf server. Leaving takes the demo off your list of servers, with its downloads.',
    leave: 'Leave the demo',
    addServer: 'Add your server',
  },
  keys: { space: 'Space', shift: 'Shift' },
  shortcuts: {
    title: 'Keyboard shortcuts',
    toggle: 'Play or pause',
    skipBack: 'Skip back',
    skipForward: 'Skip forward',
    previousChapter: 'Previous chapter',
    nextChapter: 'Next chapter',
    louder: 'Volume up',
    quieter: 'Volume down',
    faster: 'Faster',
    slower: 'Slower',
    bookmark: 'Add bookmark',
    search: 'Search',
    player: 'Open or hide the player',
    closePlayer: 'Hide player',
    list: 'Show this list',
  },
}
