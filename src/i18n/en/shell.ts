export default {
  saveFailed: {
    title: 'Changes could not be saved on this device',
    detail: 'They are kept while the app stays open. Check that there is free space. ({{cause}})',
  },
  setAside: {
    title: 'Some stored data was damaged',
    detail: 'It was set aside as {{place}}. Progress that had synced comes back from the server.',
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
    search: 'Search',
    closePlayer: 'Hide player',
    list: 'Show this list',
  },
}
