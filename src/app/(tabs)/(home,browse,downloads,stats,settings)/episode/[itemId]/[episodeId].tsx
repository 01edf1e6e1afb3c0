export { EpisodeScreen as default } from '@/features/podcasts/episodes/episode-screen'
