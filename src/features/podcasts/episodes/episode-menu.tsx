import { router } from 'expo-router'
import { useCallback, useState } from 'react'
import { useCore } from '@/hooks/core-context'
import { PlayableMenu, type MenuPart } from '@/components/playable-menu'
import { useDownloadMenuAction } from '@/hooks/use-download-menu-action'
import type { ShowEpisode } from '@/core/model/playable'
import { useTranslation } from '@/i18n'
import type { MenuAction } from '@/ui'
import { showHref } from '../links'
import { useEpisodeWords } from '../use-episode-words'
import { useMarkActions } from './use-mark-actions'
import { useMarkOlderAction } from './use-mark-older'

/** One menu for a whole screen, since the rows of a list are reused. */
export function useEpisodeMenu({ linksToShow }: { linksToShow: boolean }) {
  const { episodes } = useCore()
  const [entry, setEntry] = useState<ShowEpisode | null>(null)
  const [part, setPart] = useState<MenuPart>(null)
  const open = useCallback(
    (chosen: ShowEpisode) => {
      setEntry(chosen)
      setPart('menu')
      // Up Next can then name it offline.
      void episodes.remember(chosen.ref.accountId, [chosen])
    },
    [episodes],
  )
  const menu = entry && <EpisodeMenu entry={entry} part={part} onPart={setPart} linksToShow={linksToShow} />
  return { open, menu }
}

interface Props {
  entry: ShowEpisode
  part: MenuPart
  onPart: (part: MenuPart) => void
  linksToShow: boolean
}

function EpisodeMenu({ entry, part, onPart, linksToShow }: Props) {
  const { t } = useTranslation('podcasts')
  const { ref, show, episode } = entry
  const openShow: MenuAction = {
    title: t('openShow'),
    icon: 'podcast',
    onPress: () => router.push(showHref(ref.itemId)),
  }
  return (
    <PlayableMenu
      playableRef={ref}
      libraryId={show.libraryId}
      title={useEpisodeWords().title(episode)}
      chapters={episode.chapters}
      shown={part}
      onShow={onPart}
      first={[...useMarkActions(entry).all, useMarkOlderAction(ref), useDownloadMenuAction(ref)]}
      last={linksToShow ? [openShow] : []}
    />
  )
}
