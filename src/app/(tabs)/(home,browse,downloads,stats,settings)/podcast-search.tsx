export { PodcastSearchScreen as default } from '@/features/podcasts/adding/podcast-search-screen'
