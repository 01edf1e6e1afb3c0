import { MiniPlayer } from '@/features/player/mini-player'
import { Shell } from '@/features/shell/shell'

export default function TabsLayout() {
  return <Shell miniPlayer={<MiniPlayer />} />
}
