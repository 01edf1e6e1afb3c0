import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useCore } from '@/hooks/core-context'
import { DownloadControl } from '@/components/download-control'
import { ItemCover } from '@/components/item-cover'
import { playableHref } from '@/hooks/links'
import { PlayControl } from '@/components/play-control'
import { useIsFinished, useIsLoaded } from '@/hooks/use-item-status'
import { useRowPart, useSelected } from '@/hooks/use-value'
import { keyOf } from '@/core/model/refs'
import type { ShowEpisode } from '@/core/model/playable'
import { useFormat, useTranslation } from '@/i18n'
import {
  dotted,
  Icon,
  IconButton,
  Row,
  rowHeight,
  space,
  SwipeableRow,
  Text,
  useLayout,
  type Swipes,
} from '@/ui'
import { useEpisodeWords } from '../use-episode-words'
import { useMarkActions } from './use-mark-actions'

const COVER_SIZE = 56

/** A show's own list shares a tablet's width with its cover, so it needs more room for all four buttons. */
export function useEpisodeRowShape(withShow: boolean) {
  const { contentWidth, fontScale } = useLayout()
  const roomy = contentWidth >= (withShow ? 700 : 1000)
  return { roomy, height: rowHeight(fontScale, { lines: (roomy ? 2.5 : 3) + (withShow ? 0.7 : 0) }) }
}

interface Props {
  entry: ShowEpisode
  /** For a list of several shows' episodes. */
  withShow?: boolean
  onMore: (entry: ShowEpisode) => void
  swipes?: Swipes
  /** Stand before Play, in place of the usual ones. */
  buttons?: ReactNode
}

export function EpisodeRow({ entry, withShow = false, onMore, swipes, buttons }: Props) {
  const { progress, player } = useCore()
  const { t } = useTranslation('podcasts')
  const format = useFormat()
  const words = useEpisodeWords()
  const { roomy, height } = useEpisodeRowShape(withShow)
  const { ref, show, episode } = entry
  const key = keyOf(ref)
  const title = words.title(episode)
  const mark = useMarkActions(entry).toggle
  const played = useIsFinished(ref)
  const isLoaded = useIsLoaded(ref)
  const speed = useSelected(player.speed, () => player.speedOf(ref))
  const standing = useRowPart(progress.rows, key, (row) => {
    if (!row || row.positionSec === 0 || episode.durationSec === 0) return words.length(episode)
    return t('left', { ns: 'player', time: format.duration((episode.durationSec - row.positionSec) / speed) })
  })
  const facts = dotted(words.date(episode), played ? t('played') : standing)

  const more = (
    <IconButton
      icon="more"
      tone="soft"
      label={t('moreFor', { ns: 'library', title })}
      onPress={() => onMore(entry)}
    />
  )
  const usualButtons = (
    <>
      {roomy && (
        <IconButton
          icon={mark.icon}
          tone="soft"
          label={t('named', { action: mark.title, title })}
          onPress={mark.onPress}
        />
      )}
      {(roomy || !withShow) && <DownloadControl compact playableRef={ref} title={title} />}
    </>
  )
  const row = {
    serif: true,
    divider: true,
    lines: roomy ? 1 : 2,
    current: isLoaded,
    title,
    label: [title, withShow && show.title, facts].filter(Boolean).join(', '),
    style: { height },
    leading: withShow && (
      <ItemCover
        itemRef={ref}
        coverVersion={show.coverVersion}
        title={show.title}
        mediaType="podcast"
        size={COVER_SIZE}
      />
    ),
    trailing: (
      <>
        {(roomy || !buttons) && more}
        {buttons ?? usualButtons}
        <PlayControl compact playableRef={ref} durationSec={episode.durationSec} title={title} />
      </>
    ),
    onPress: () => router.push(playableHref(ref)),
    onLongPress: () => onMore(entry),
    children: (
      <>
        {withShow && (
          <Text variant="caption" numberOfLines={1}>
            {show.title}
          </Text>
        )}
        <View style={styles.facts}>
          {played && <Icon name="finished" size={14} tone="accent" />}
          <Text
            variant={roomy ? 'small' : 'caption'}
            tone="soft"
            tabular
            numberOfLines={1}
            style={styles.words}
          >
            {facts}
          </Text>
        </View>
      </>
    ),
  }
  return swipes ? <SwipeableRow {...row} swipes={swipes} /> : <Row {...row} />
}

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  words: { flexShrink: 1 },
})
