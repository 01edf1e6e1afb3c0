/** XML has no way to write these. */
const UNWRITABLE = /[\p{Cc}\p{Cs}\ufffe\uffff]/gu
const ENTITIES: Partial<Record<string, string>> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' }

const quoted = (text: string) =>
  `"${text.replace(UNWRITABLE, ' ').replace(/[&<>"]/g, (character) => ENTITIES[character] ?? character)}"`

export function writeOpml(shows: readonly { title: string; feedUrl: string }[]): string {
  const outlines = shows.map(
    ({ title, feedUrl }) =>
      `    <outline type="rss" text=${quoted(title)} title=${quoted(title)} xmlUrl=${quoted(feedUrl)} />`,
  )
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<opml version="2.0">',
    '  <head><title>Podcasts</title></head>',
    '  <body>',
    ...outlines,
    '  </body>',
    '</opml>',
    '',
  ].join('\n')
}
