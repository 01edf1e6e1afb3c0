import { BrowseScreen } from '@/features/browse/browse-screen'
import { LibraryEpisodes } from '@/features/podcasts/episodes/library-episodes'

export default function Browse() {
  return (
    <BrowseScreen episodeList={(libraryId, list) => <LibraryEpisodes libraryId={libraryId} list={list} />} />
  )
}
