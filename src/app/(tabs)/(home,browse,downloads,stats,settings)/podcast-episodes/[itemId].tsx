export { FetchScreen as default } from '@/features/podcasts/adding/fetch-screen'
