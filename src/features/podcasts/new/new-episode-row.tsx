import { View } from 'react-native'
import { useIsDownloaded } from '@/hooks/use-item-status'
import type { ShowEpisode } from '@/core/model/playable'
import type { Clearing } from '@/core/new-episodes/create-new-episodes'
import { useTranslation } from '@/i18n'
import { IconButton, useTheme } from '@/ui'
import { EpisodeRow, useEpisodeRowShape } from '../episodes/episode-row'
import { useEpisodeWords } from '../use-episode-words'

const ICONS = { queue: 'playLast', download: 'download', played: 'check' } as const

interface Props {
  entry: ShowEpisode
  /** The keys act on it. */
  isChosen: boolean
  onClear: (entry: ShowEpisode, how: Clearing) => void
  onMore: (entry: ShowEpisode) => void
}

export function NewEpisodeRow({ entry, isChosen, onClear, onMore }: Props) {
  const { t } = useTranslation('podcasts')
  const { colors } = useTheme()
  const { roomy } = useEpisodeRowShape(true)
  const isDownloaded = useIsDownloaded(entry.ref)
  const title = useEpisodeWords().title(entry.episode)
  const action = (how: Clearing) => ({
    icon: ICONS[how],
    label: t('named', { action: t(`new.action.${how}`), title }),
    onPress: () => onClear(entry, how),
  })
  const swipe = (how: Clearing) => ({ ...action(how), caption: t(`new.action.${how}`) })
  return (
    <View style={isChosen && { backgroundColor: colors.sunken }}>
      <EpisodeRow
        withShow
        entry={entry}
        onMore={onMore}
        swipes={{ left: swipe('played'), right: swipe('queue') }}
        buttons={
          <>
            {roomy && <IconButton tone="soft" {...action('played')} />}
            {roomy && <IconButton tone="soft" {...action('queue')} />}
            <IconButton
              tone="soft"
              {...action('download')}
              {...(isDownloaded && { icon: 'downloaded', disabled: true })}
            />
          </>
        }
      />
    </View>
  )
}
