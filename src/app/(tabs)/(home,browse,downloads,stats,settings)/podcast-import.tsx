export { ImportScreen as default } from '@/features/podcasts/opml/import-screen'
