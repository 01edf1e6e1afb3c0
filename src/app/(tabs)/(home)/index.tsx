import { HomeScreen } from '@/features/home/home-screen'
import { EpisodeShelves } from '@/features/podcasts/episodes/library-episodes'

export default function Home() {
  return <HomeScreen episodeShelves={(libraryId) => <EpisodeShelves libraryId={libraryId} />} />
}
