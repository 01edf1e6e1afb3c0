export { FetchScreen as default } from '@/features/podcasts/curate/fetch-screen'
