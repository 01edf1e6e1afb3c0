export { AutomaticDownloadSettings as default } from '@/features/settings/automatic-download-settings'
