import type { BookDetails } from '../library/specs'

export type Voice = 'high' | 'low'

export interface DemoBook extends BookDetails {
  slug: string
  voice: Voice
  chapters: string[]
  chapterMinutes: number
  /** One file for each chapter, rather than one for the book. */
  inParts?: boolean
}

const READERS = {
  maud: { narrators: ['Maud Ellery'], voice: 'high' },
  zoe: { narrators: ['Zoé Lindqvist'], voice: 'high' },
  tom: { narrators: ['Tomas Okoro'], voice: 'low' },
  ben: { narrators: ['Benedict Vane'], voice: 'low' },
  pair: { narrators: ['Zoé Lindqvist', 'Tomas Okoro'], voice: 'high' },
} satisfies Record<string, Pick<DemoBook, 'narrators' | 'voice'>>

const saltmarsh = (sequence: string) => ({
  ...READERS.maud,
  authors: ['Ines Marrowby'],
  series: [{ name: 'The Saltmarsh Lights', sequence }],
  genres: ['Fiction'],
  tags: ['By the sea', 'Cosy'],
  publisher: 'Samphire Audio',
  documents: [{ name: 'A map of the marsh.pdf' }],
})
const quill = (sequence: string) => ({
  ...READERS.ben,
  authors: ['Desmond Achterby'],
  series: [{ name: 'Inspector Quill', sequence }],
  genres: ['Mystery'],
  tags: ['Cosy'],
  publisher: 'Black Lamp',
  inParts: true,
})
const meridian = (sequence: string) => ({
  ...READERS.pair,
  authors: ['Kei Oyelaran'],
  series: [{ name: 'Far Meridian', sequence }],
  genres: ['Science Fiction'],
  tags: ['Full cast'],
  publisher: 'Parallax House',
})

export const BOOKS: DemoBook[] = [
  {
    slug: 'keeper',
    title: 'The Keeper of Small Lights',
    ...saltmarsh('1'),
    publishedYear: '2019',
    chapterMinutes: 24,
    chapters: [
      'The Causeway',
      'Oil and Wick',
      'A Visitor at Low Water',
      'The Ledger',
      'Fog',
      'What Agnes Saw',
      'Spring Tide',
      'The Ninth Lamp',
    ],
    description:
      '<p>Nine lamps mark the safe way across Orrow marsh, and <b>Wren Tolliver</b> has inherited all of them.</p><p>She means to stay one winter and sell. Then she finds her aunt’s ledger, in which every crossing for forty years is written down, and one traveller who set out <i>never arrived</i>.</p>',
  },
  {
    slug: 'tide',
    title: 'A Tide for the Taking',
    ...saltmarsh('2'),
    publishedYear: '2021',
    chapterMinutes: 27,
    chapters: [
      'Red Sails',
      'The Salvage Law',
      'Forty Crates of Lemons',
      'An Honest Man',
      'The Bar',
      'Night Work',
      'Slack Water',
      'The Owner Calls',
      'Finders',
    ],
    description:
      '<p>A boat with red sails drifts into Orrow with its table laid and nobody aboard. By the old law it belongs to whoever keeps it afloat for <b>a year and a day</b>.</p><p>Wren has a bucket, a borrowed pump and the whole village’s advice. She also has a growing suspicion that the owner is among those giving it.</p>',
  },
  {
    slug: 'ferry',
    title: 'The Last Ferry to Orrow',
    ...saltmarsh('3'),
    publishedYear: '2024',
    chapterMinutes: 26,
    chapters: [
      'Notice of Closure',
      'The Bridge Men',
      'Regulars',
      'A Petition',
      'Ice',
      'The Long Way Round',
      'All Aboard',
      'Lamps Out',
    ],
    description:
      '<p>The bridge opens in May, and after that nobody will need the ferry or the lamps.</p><p>For one last season Wren keeps the lights and writes down the passengers, until a name from the <i>very first page</i> of the ledger asks for a single ticket.</p>',
  },
  {
    slug: 'train',
    title: 'The Midnight Timetable',
    ...quill('1'),
    publishedYear: '2018',
    chapterMinutes: 19,
    chapters: [
      'Platform Four',
      'The Dining Car',
      'Six Tickets',
      'An Unscheduled Stop',
      'The Guard’s Watch',
      'Connections',
      'Terminus',
    ],
    description:
      '<p>Six passengers board the sleeper to Carrow. <b>Seven get off.</b></p><p>Inspector Quill, who was hoping for a quiet night and a boiled egg, has until the return train to learn where the seventh came from.</p>',
  },
  {
    slug: 'key',
    title: 'A Key for Every Door',
    ...quill('2'),
    publishedYear: '2020',
    chapterMinutes: 21,
    chapters: [
      'The Locksmith’s Will',
      'Number Twelve',
      'Wax',
      'The Lodger',
      'Left on the Latch',
      'The Spare',
    ],
    description:
      '<p>A locksmith dies and leaves a key to everyone in his street. Each key opens <i>somebody else’s</i> house.</p><p>Nothing is stolen. But by Friday, Quill notices, nobody is speaking.</p>',
  },
  {
    slug: 'orbit',
    title: 'The Slow Orbit',
    ...meridian('1'),
    publishedYear: '2022',
    chapterMinutes: 31,
    chapters: [
      'Aphelion',
      'The Seed Room',
      'Year Ninety',
      'Drift',
      'A Vote',
      'The Long Burn',
      'Thaw',
      'Ring Shadow',
      'First Morning',
      'Perihelion',
    ],
    description:
      '<p>On Halden Station a year lasts three lifetimes, and nobody living has seen the summer.</p><p><b>Teo Marsh</b> tends the seeds that were put away for it. When the ice on the windows starts to run eleven years early, he is the only one who does not celebrate.</p>',
  },
  {
    slug: 'signal',
    title: 'Signal from Ardent',
    ...meridian('2'),
    publishedYear: '2025',
    chapterMinutes: 29,
    chapters: [
      'Carrier Wave',
      'Noise',
      'The Listening Shift',
      'Eighty Pulses',
      'Delay',
      'A Reply',
      'Silence',
      'Ardent',
    ],
    description:
      '<p>The colony at Ardent fell silent two centuries ago. Now it is sending the <b>weather forecast</b>.</p><p>The forecast is for Halden Station, and so far it has not been wrong.</p>',
  },
  {
    slug: 'moths',
    title: 'What the Moths Know',
    subtitle: 'A Year of Nights in One Garden',
    ...READERS.zoe,
    authors: ['Priya Thornquist'],
    genres: ['Nature', 'Science'],
    tags: ['Bedtime'],
    publishedYear: '2023',
    chapterMinutes: 22,
    chapters: [
      'A Sheet and a Lamp',
      'Winter Fliers',
      'Scent',
      'The Bat Problem',
      'Migrants',
      'Ivy',
      'Dark Enough',
    ],
    description:
      '<p>One white sheet, one lamp and <b>three hundred and twelve</b> kinds of moth, all in a garden the size of a bus.</p><p>Along the way:</p><ul><li>how to smell a mate from a mile off</li><li>why fur is good against bats</li><li>what a street lamp costs the night</li></ul>',
  },
  {
    slug: 'oranges',
    title: 'Bitter Oranges',
    ...READERS.zoe,
    authors: ['Lucía Ferrándiz'],
    genres: ['Fiction', 'Romance'],
    tags: ['Book club'],
    publishedYear: '2022',
    chapterMinutes: 25,
    chapters: [
      'January',
      'The Courtyard',
      'Peel',
      'My Sister’s Share',
      'Sugar',
      'A Rolling Boil',
      'Setting Point',
      'Blossom',
    ],
    description:
      '<p>Three sisters inherit one tree, and cannot agree on how to divide it.</p><p>A comedy of wills, jam and <i>very long memories</i>, told over a single harvest.</p>',
  },
  {
    slug: 'fox',
    title: 'The Fox Who Kept Winter',
    ...READERS.maud,
    authors: ['Åsa Brenholt'],
    genres: ['Fantasy', 'Children'],
    tags: ['Bedtime', 'Family'],
    publishedYear: '2017',
    chapterMinutes: 9,
    inParts: true,
    chapters: [
      'The Last Snowflake',
      'Under the Birches',
      'Hare Complains',
      'A Very Long March',
      'Letting Go',
    ],
    description:
      '<p>Fox loves winter so much that she hides the last snowflake under her tail. As long as it does not melt, spring cannot come.</p><p>A bedtime story in <b>five short chapters</b>.</p>',
  },
  {
    slug: 'stairs',
    title: 'A Short History of Stairs',
    ...READERS.tom,
    authors: ['Walter Imrie-Nash'],
    genres: ['History'],
    tags: ['Book club'],
    publishedYear: '2020',
    chapterMinutes: 20,
    chapters: [
      'The Notched Log',
      'Up to the Gods',
      'Spirals',
      'Making an Entrance',
      'The Back Stairs',
      'Fire Escapes',
      'Standing Still',
    ],
    description:
      '<p>We trust them with our necks every day and never look down.</p><p>From the notched log to the escalator, this is the story of <i>getting slightly higher</i>, and of who was allowed to use the front way.</p>',
  },
  {
    slug: 'contour',
    title: 'Contour Lines',
    subtitle: 'A Walk at One Height',
    ...READERS.tom,
    authors: ['Morag Ishikane'],
    genres: ['Travel', 'Nature'],
    tags: ['Bedtime'],
    publishedYear: '2024',
    chapterMinutes: 28,
    chapters: [
      'Four Hundred Metres',
      'Sheep Country',
      'The Long Gully',
      'Trespass',
      'Cloud Base',
      'The Far Side',
      'Closing the Loop',
    ],
    description:
      '<p>Everyone else climbs the mountain. A retired surveyor decides to walk <b>around</b> it, following a single line on the map and never gaining a metre.</p><p>It takes nineteen days.</p>',
  },
  {
    slug: 'rooms',
    title: 'Rooms Facing West',
    subtitle: 'Stories',
    ...READERS.ben,
    authors: ['Samir Delacourt'],
    genres: ['Fiction'],
    publishedYear: '2021',
    chapterMinutes: 17,
    chapters: [
      'Ground Floor',
      'The Piano in 2B',
      'A Cat Between Owners',
      'Sublet',
      'The Lift Is Out',
      'Roof',
    ],
    description:
      '<p>Six flats, one evening, and the <b>twenty minutes</b> in which the sun comes down the street and into every one of them.</p>',
  },
  {
    slug: 'rain',
    title: 'The Weight of Rain',
    ...READERS.tom,
    authors: ['Samir Delacourt', 'Ines Marrowby'],
    genres: ['Fiction'],
    publishedYear: '2025',
    chapterMinutes: 23,
    chapters: [
      'The Gauge',
      'Nine O’Clock',
      'A Dry Spell',
      'The Yellow Umbrella',
      'Trace',
      'Flood',
      'Annual Total',
    ],
    description:
      '<p>Every morning for fifty years, Mr Adeyo has measured the rain and posted the figure to an office in the capital.</p><p>One day he learns that the office closed long ago, and sets out to find <i>who has been writing back</i>.</p>',
  },
]

export const COLLECTIONS = [
  {
    name: 'For a Rainy Sunday',
    description: 'Slow, warm and best with tea.',
    books: ['The Weight of Rain', 'Bitter Oranges', 'The Keeper of Small Lights', 'Rooms Facing West'],
  },
  {
    name: 'Look Closer',
    description: 'Ordinary things, examined.',
    books: ['What the Moths Know', 'A Short History of Stairs', 'Contour Lines'],
  },
  {
    name: 'After Dark',
    description: 'For the last hour of the day.',
    books: ['The Midnight Timetable', 'The Fox Who Kept Winter', 'The Slow Orbit', 'What the Moths Know'],
  },
]
