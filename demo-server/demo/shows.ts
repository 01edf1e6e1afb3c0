import type { Voice } from './books'

export interface DemoShow {
  slug: string
  title: string
  author: string
  description: string
  genres: string[]
  voice: Voice
  /** Newest first. `about` is both read out and shown. */
  episodes: { title: string; about: string; parts: string[] }[]
}

export const SHOWS: DemoShow[] = [
  {
    slug: 'small-hours',
    title: 'Small Hours',
    author: 'Night Shift Radio',
    description: '<p>Conversations with people who are <b>awake while you are not</b>. New every week.</p>',
    genres: ['Society & Culture'],
    voice: 'low',
    episodes: [
      {
        title: 'The Baker’s Alarm Clock',
        about:
          'At ten past three the ovens are already hot. A baker explains why dough can tell the weather.',
        parts: ['Welcome', 'Lighting the ovens', 'Dough and weather', 'The first customer'],
      },
      {
        title: 'Last Bus, First Bus',
        about:
          'For eleven minutes each night, the city has no buses at all. We ride on both sides of the gap.',
        parts: ['Welcome', 'The last bus', 'Eleven minutes', 'The first bus', 'Your letters'],
      },
      {
        title: 'Who Waters the Airport?',
        about: 'Four thousand plants live in the departure hall, and one woman knows them all.',
        parts: ['Welcome', 'The rounds', 'A fig with jet lag'],
      },
      {
        title: 'The Quietest Ward',
        about:
          'A night nurse on soft shoes, warm toast, and the questions people ask only at four in the morning.',
        parts: ['Welcome', 'Handover', 'Toast', 'Sunrise'],
      },
      {
        title: 'Painting the Lines',
        about:
          'Road markings appear overnight. We meet the crew, and learn how to spell in letters three metres tall.',
        parts: ['Welcome', 'Cones out', 'Long letters'],
      },
    ],
  },
  {
    slug: 'root-and-branch',
    title: 'Root & Branch',
    author: 'Hedgerow Sound',
    description:
      '<p>One tree in each episode: how it lives, who lives on it and <i>what it has seen</i>.</p>',
    genres: ['Nature', 'Science'],
    voice: 'high',
    episodes: [
      {
        title: 'Yew: In No Hurry',
        about:
          'The yew goes hollow, and so loses its own birth certificate. How do you date a tree with no rings?',
        parts: ['Welcome', 'The churchyard', 'Counting without rings', 'Questions'],
      },
      {
        title: 'Birch: First to Arrive',
        about:
          'Leave any ground alone and a birch will turn up. This is the story of a pioneer that makes way for others.',
        parts: ['Welcome', 'A million seeds', 'Bark', 'Moving on'],
      },
      {
        title: 'Plane: The City Tree',
        about: 'It sheds its bark, shrugs off smoke and puts up with pavements. Does it mind?',
        parts: ['Welcome', 'An accidental hybrid', 'Life under the street'],
      },
      {
        title: 'Apple: Never the Same Twice',
        about: 'Every pip grows into a stranger. We go looking for wild apples along a railway line.',
        parts: ['Welcome', 'Thrown from a train', 'Grafting', 'The tasting'],
      },
    ],
  },
]
