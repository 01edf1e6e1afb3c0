export { ShelfScreen as default } from '@/features/browse/shelf-screen'
