export { ChangesScreen as default } from '@/features/changes/changes-screen'
