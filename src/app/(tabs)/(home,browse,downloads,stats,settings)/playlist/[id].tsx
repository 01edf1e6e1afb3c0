export { PlaylistScreen as default } from '@/features/playlists/playlist-screen'
