import { useEffect } from 'react'
import { useCore } from '@/hooks/core-context'
import { useConnectionStatus } from '@/hooks/use-account'
import { useSelected } from '@/hooks/use-value'
import type { Group } from '@/core/catalogue/listing/groups'

/** The saved description and photo at once, then the server's. */
export function useProfile(accountId: string, group: Group) {
  const { libraries, profiles } = useCore()
  const isOnline = useConnectionStatus(accountId) === 'online'
  useEffect(() => {
    if (isOnline) void profiles.refresh(accountId, group)
  }, [profiles, accountId, group, isOnline])
  const profile = useSelected(profiles.changes, () => profiles.known(accountId, group))
  return {
    description: profile?.description.trim() ?? '',
    photo: profile?.photoVersion ? libraries.authorPhoto(accountId, profile.id, profile.photoVersion) : null,
  }
}
