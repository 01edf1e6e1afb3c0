export { EditServerScreen as default } from '@/features/servers/edit-server-screen'
