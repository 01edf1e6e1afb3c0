export { PodcastSearchScreen as default } from '@/features/podcasts/curate/podcast-search-screen'
