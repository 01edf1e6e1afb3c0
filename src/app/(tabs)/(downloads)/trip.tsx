export { TripScreen as default } from '@/features/downloads/trip/trip-screen'
