export const AUTHORS = [
  {
    slug: 'marrowby',
    name: 'Ines Marrowby',
    description:
      'Ines Marrowby kept the tide tables for a harbour authority for eleven years, and wrote her first novel on the backs of them.\n\nShe lives at the end of a causeway, and is late for most things twice a day.',
  },
  {
    slug: 'achterby',
    name: 'Desmond Achterby',
    description:
      'Desmond Achterby ran a railway’s lost property office until he retired. Every one of Inspector Quill’s cases begins with something that was really handed in.',
  },
  {
    slug: 'oyelaran',
    name: 'Kei Oyelaran',
    description:
      'Kei Oyelaran worked nights at a radio telescope, waiting for signals, and writes about people who are a long way from a reply.',
  },
  {
    slug: 'delacourt',
    name: 'Samir Delacourt',
    description:
      'Samir Delacourt has been a night porter, a translator of weather reports and the tenant of nineteen rented rooms. Most of them are in his stories.',
  },
  {
    slug: 'thornquist',
    name: 'Priya Thornquist',
    description: 'Priya Thornquist counts moths for a living, and has not seen a whole morning since 2014.',
  },
]

export const SERIES = {
  'The Saltmarsh Lights': {
    description:
      'Wren Tolliver inherits nine lamps, a marsh and a village that never forgets. Three winters at Orrow, best heard in order.',
  },
  'Inspector Quill': {
    description:
      'Quiet crimes, solved by the one detective who reads the small print. Each case stands alone.',
  },
  'Far Meridian': {
    description: 'A survey ship, a crew of six, and letters from home that take longer to arrive each year.',
  },
}
