export { AddServerScreen as default } from '@/features/servers/add-server-screen'
