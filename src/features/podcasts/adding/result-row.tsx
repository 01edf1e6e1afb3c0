import { router } from 'expo-router'
import { useCore } from '@/hooks/core-context'
import { useActiveAccount } from '@/hooks/use-account'
import { useSelected } from '@/hooks/use-value'
import type { DirectoryResult } from '@/core/model/podcast'
import { useTranslation } from '@/i18n'
import { Button, Cover, Row, space, Text } from '@/ui'
import { showHref } from '../links'

const COVER_SIZE = 64

export function ResultRow({
  result,
  onAdd,
}: {
  result: DirectoryResult
  onAdd: (result: DirectoryResult) => void
}) {
  const { libraries, podcasts } = useCore()
  const { t } = useTranslation('podcasts')
  const presentId = useSelected(libraries.catalogues, () => podcasts.inLibrary(result)?.id)
  const canAdd = useActiveAccount()?.canAddPodcasts
  const { title, author, genres, artworkUrl, feedUrl } = result
  const button = (action: string, variant: 'secondary' | 'quiet', onPress: () => void) => (
    <Button
      variant={variant}
      title={action}
      shortIcon={presentId ? 'forward' : 'add'}
      label={t('named', { action, title })}
      style={{ marginRight: space.md }}
      onPress={onPress}
    />
  )
  return (
    <Row
      serif
      divider
      lines={2}
      title={title}
      subtitle={author}
      leading={
        <Cover
          source={artworkUrl ? { uri: artworkUrl } : null}
          title={title}
          size={COVER_SIZE}
          kind="podcast"
        />
      }
      trailing={
        presentId
          ? button(t('search.open'), 'quiet', () => router.push(showHref(presentId)))
          : feedUrl && canAdd && button(t('add', { ns: 'common' }), 'secondary', () => onAdd(result))
      }
    >
      {presentId ? (
        <Text variant="small" tone="accent" strong>
          {t('problem.already-in-library.title')}
        </Text>
      ) : (
        <Text variant="caption" tone="soft">
          {feedUrl ? genres.join(', ') : `${t('problem.no-feed.title')}. ${t('problem.no-feed.detail')}`}
        </Text>
      )}
    </Row>
  )
}
