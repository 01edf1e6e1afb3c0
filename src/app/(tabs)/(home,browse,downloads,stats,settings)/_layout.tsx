export { TabStack as default } from '@/features/shell/stacks'

export const unstable_settings = {
  home: { anchor: 'index' },
  browse: { anchor: 'browse' },
  downloads: { anchor: 'downloads' },
  stats: { anchor: 'statistics' },
  settings: { anchor: 'settings' },
}
