export { GroupScreen as default } from '@/features/browse/group-screen'
