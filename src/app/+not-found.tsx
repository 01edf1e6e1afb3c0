export { NotFoundScreen as default } from '@/features/shell/failure-screens'
