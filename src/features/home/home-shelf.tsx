import { router } from 'expo-router'
import { View } from 'react-native'
import { useCore } from '@/hooks/core-context'
import { PlayableTile } from '@/components/item-tile'
import { playableHref, playlistHref } from '@/hooks/links'
import { WHOLE_SHELF, type ShownShelf } from '@/core/browse/home/arrange-shelves'
import { MAX_SUGGESTED } from '@/core/browse/home/suggestions'
import type { Download } from '@/core/downloads/contract'
import { keyOf } from '@/core/model/refs'
import { useTranslation } from '@/i18n'
import { Section, Shelf, useLayout } from '@/ui'
import { HomeTile } from './home-tile'

interface Props {
  accountId: string
  shelf: ShownShelf
  /** For a shelf that has another to its left. */
  width?: number
}

function useShelfAction(accountId: string, { name, items }: ShownShelf) {
  const { home, libraries, wantToListen } = useCore()
  const { t } = useTranslation('library')
  const action = (title: string, onPress: () => void) => ({
    title,
    label: `${title}: ${t(`shelf.${name}`)}`,
    onPress,
  })
  const seeAll = t('seeAll', { ns: 'common' })

  function openWantList() {
    const id = wantToListen.playlistId({ accountId, libraryId: libraries.selected.get()?.id ?? '' })
    if (id) router.push(playlistHref({ id, accountId }))
  }

  // A shelf that is not full already holds every book that it could.
  if (name === 'discover' && items.length >= MAX_SUGGESTED) return action(t('shuffle'), home.shuffle)
  if (name === 'wantToListen') return action(seeAll, openWantList)
  return WHOLE_SHELF[name] && action(seeAll, () => router.push({ pathname: '/shelf', params: { name } }))
}

function downloadTile({ ref, title, byline, coverVersion }: Download, size: number) {
  return (
    <PlayableTile
      playableRef={ref}
      mediaType={ref.episodeId === null ? 'book' : 'podcast'}
      title={title}
      byline={byline}
      coverVersion={coverVersion}
      href={playableHref(ref)}
      size={size}
    />
  )
}

export function HomeShelf({ accountId, shelf, width }: Props) {
  const { t } = useTranslation('library')
  const { gutter } = useLayout()
  const room = width && width - gutter
  return (
    <Section title={t(`shelf.${shelf.name}`)} action={useShelfAction(accountId, shelf)}>
      <View style={{ paddingLeft: width ? gutter : 0 }}>
        {shelf.name === 'downloaded' ? (
          <Shelf width={room} data={shelf.items} keyOf={({ ref }) => keyOf(ref)} renderItem={downloadTile} />
        ) : (
          <Shelf
            width={room}
            data={shelf.items}
            keyOf={({ id }) => id}
            renderItem={(item, size) => <HomeTile accountId={accountId} item={item} size={size} />}
          />
        )}
      </View>
    </Section>
  )
}
