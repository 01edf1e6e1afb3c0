export const TABS = [
  { name: 'home', href: '/(tabs)/(home)', type: 'internal' },
  { name: 'browse', href: '/(tabs)/(browse)/browse', type: 'internal' },
  { name: 'downloads', href: '/(tabs)/(downloads)/downloads', type: 'internal' },
  { name: 'stats', href: '/(tabs)/(stats)/statistics', type: 'internal' },
  { name: 'settings', href: '/(tabs)/(settings)/settings', type: 'internal' },
] as const

export type TabName = (typeof TABS)[number]['name']
