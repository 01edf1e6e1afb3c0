export { UpNextScreen as default } from '@/features/player/up-next-screen'
