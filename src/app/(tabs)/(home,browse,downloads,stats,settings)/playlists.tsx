export { PlaylistsScreen as default } from '@/features/playlists/playlists-screen'
