export { ListeningSettings as default } from '@/features/settings/listening-settings'
