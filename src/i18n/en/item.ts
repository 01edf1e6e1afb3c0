export default {
  book: 'Book',
  credit: { author: 'By', narrator: 'Read by' },
  sequence: '#{{sequence}}',
  description: 'Description',
  chapters: 'Chapters',
  chapterNumber: 'Chapter {{number}}',
  markFinished: 'Mark finished',
  markUnfinished: 'Mark unfinished',
  bookmarks: 'Bookmarks',
  history: 'History',
  notLoaded: 'This book could not be loaded',
  unplayable: {
    'ebook-only': 'This item has no audio, so it cannot play. It may be an ebook.',
    missing: 'The files of this book are missing on the server, so it cannot play.',
  },
  refusal: { gone: 'This book is no longer on the server', forbidden: 'Your account may not open this book' },
}
