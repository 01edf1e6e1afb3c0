export { ShowScreen as default } from '@/features/podcasts/show/show-screen'
