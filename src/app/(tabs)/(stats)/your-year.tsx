export { YearScreen as default } from '@/features/stats/year/year-screen'
