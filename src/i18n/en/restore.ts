export default {
  needsAnswer: 'Needs your answer',
  more: 'and {{count}} more',
  lost: {
    title: 'Put back what the server is missing?',
    message: 'It may have been restored from a backup. This device still has:',
    places_one: 'Your place in {{count}} title',
    places_other: 'Your place in {{count}} titles',
    bookmarks_one: '{{count}} bookmark',
    bookmarks_other: '{{count}} bookmarks',
    playlists_one: '{{count}} playlist as it was',
    playlists_other: '{{count}} playlists as they were',
    yes: 'Put back',
    no: 'I removed them',
    confirmTitle: 'Remove them from this device too?',
    confirmMessage: 'Places stay in each title’s History. Bookmarks and playlists cannot be brought back.',
    confirm: 'Remove',
  },
  moved: {
    title_one: 'Is this the same title?',
    title_other: 'Are these the same titles?',
    message_one:
      'A title has left the library, and one like it is there. Your place, bookmarks and download can move to it.',
    message_other:
      'Some titles have left the library, and others like them are there. Your places, bookmarks and downloads can move to those.',
    was: 'Was: {{title}}',
    yes: 'Carry over',
    no: 'Not the same',
  },
  replaced: {
    title: 'Carry over your listening?',
    message:
      'The server no longer knows your earlier sign-in as {{username}}, as happens after a reinstall. Its places, bookmarks, playlists and downloads can move to the matching titles here. The earlier sign-in is removed only once it holds nothing.',
    yes: 'Carry over',
    no: 'Keep separate',
  },
  unmatched: {
    title_one: '{{count}} title has no match yet',
    title_other: '{{count}} titles have no match yet',
    message:
      'What could not be carried over stays with your earlier sign-in to {{server}}, under Servers. It follows by itself when a match appears in the library.',
    yes: 'OK',
  },
}
