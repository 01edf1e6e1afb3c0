import { router } from 'expo-router'
import { useMemo } from 'react'
import { StyleSheet, View } from 'react-native'
import { DownloadAllButton } from '@/components/download-control'
import { hasOrder } from '@/components/group-row'
import { ItemCover } from '@/components/item-cover'
import { groupHref } from '@/hooks/links'
import { useGroupSummary } from '@/hooks/use-group-summary'
import type { Group } from '@/core/catalogue/listing/groups'
import { useFormat, useTranslation } from '@/i18n'
import { Cover, dotted, Inset, ProgressBar, RichText, space, Tap, TARGET, Text, useLayout } from '@/ui'
import { ContinueButton } from './continue-button'
import { useProfile } from './use-profile'

interface Props {
  accountId: string
  group: Group
}

/** The picture and facts, with the actions and description under them on a phone and beside them elsewhere. */
export function GroupHeader({ accountId, group }: Props) {
  const { t } = useTranslation('library')
  const format = useFormat()
  const { wide, short, cramped } = useLayout()
  const { description, photo } = useProfile(accountId, group)
  const { next, face, authors, tally, finishedShare } = useGroupSummary(accountId, group)
  const { libraryId, kind, name, items } = group
  const isOrdered = hasOrder(kind)
  const size = wide && !short ? 200 : cramped ? 72 : 112
  const totalSec = items.reduce((sum, item) => sum + item.durationSec, 0)
  const refs = useMemo(
    () =>
      items.flatMap(({ id, unplayable }) => (unplayable ? [] : { accountId, itemId: id, episodeId: null })),
    [accountId, items],
  )

  const picture = isOrdered
    ? face && (
        <ItemCover
          itemRef={{ accountId, itemId: face.id }}
          coverVersion={face.coverVersion}
          mediaType="book"
          title={name}
          size={size}
        />
      )
    : photo && <Cover source={photo} kind="podcast" title={name} size={size} />
  const facts = (
    <View style={styles.facts}>
      <Text variant="small" tone="soft">
        {dotted(
          t(`kind.${kind}`),
          t('bookCount', { count: items.length }),
          totalSec > 0 && format.duration(totalSec),
        )}
      </Text>
      {isOrdered &&
        authors.map((author) => (
          <Tap
            key={author}
            role="link"
            feedback="dim"
            style={styles.author}
            onPress={() => router.push(groupHref({ libraryId, kind: 'author', name: author, id: null }))}
          >
            <Text variant="book" tone="accent" numberOfLines={1}>
              {author}
            </Text>
          </Tap>
        ))}
      {finishedShare > 0 && (
        <View style={styles.progress}>
          <ProgressBar value={finishedShare} />
          <Text variant="small" tabular>
            {tally}
          </Text>
        </View>
      )}
    </View>
  )
  const rest = (
    <>
      {isOrdered && refs.length > 0 && (
        <View style={[styles.actions, wide && styles.inLine]}>
          {next && (
            <ContinueButton accountId={accountId} group={group} book={next} anyFinished={finishedShare > 0} />
          )}
          <DownloadAllButton refs={refs} />
        </View>
      )}
      {description !== '' && <RichText html={description} collapsible />}
    </>
  )

  return (
    <Inset style={styles.header}>
      <View style={[styles.top, wide && styles.wideTop]}>
        {picture}
        <View style={styles.words}>
          {facts}
          {wide && rest}
        </View>
      </View>
      {!wide && rest}
    </Inset>
  )
}

const styles = StyleSheet.create({
  header: { paddingTop: space.xs, paddingBottom: space.md },
  top: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  wideTop: { alignItems: 'flex-start', gap: space.xxl },
  words: { flex: 1, gap: space.lg },
  facts: { gap: space.xs, maxWidth: 400 },
  author: { minHeight: TARGET, marginVertical: -space.sm, justifyContent: 'center', alignSelf: 'flex-start' },
  progress: { gap: space.xs, marginTop: space.xs },
  actions: { gap: space.sm },
  inLine: { flexDirection: 'row', flexWrap: 'wrap' },
})
