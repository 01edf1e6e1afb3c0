import type { Accounts } from '../accounts/contract'
import type { Foundation } from '../foundation'
import type { Playlists } from '../playlists/contract'
import { createGroupProfiles } from './group-profiles'
import { createHome, type HomeServices } from './home/create-home'
import { createLibraryViews } from './library-views'
import { createSearch, type SearchServices } from './search/create-search'
import { createTitles } from './titles/create-titles'
import { createWantToListen } from './want-to-listen'

type Services = Omit<HomeServices, 'wantToListen' | 'libraryViews'> &
  SearchServices & { accounts: Accounts; playlists: Playlists }

export function createBrowsing(base: Foundation, services: Services) {
  const own = {
    wantToListen: createWantToListen(services.playlists),
    libraryViews: createLibraryViews(base.store),
  }
  return {
    ...own,
    home: createHome(base, { ...services, ...own }),
    titles: createTitles(base, services),
    profiles: createGroupProfiles(base, services.accounts),
    search: createSearch(base, services),
  }
}
