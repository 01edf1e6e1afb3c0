export { BookScreen as default } from '@/features/item/book-screen'
