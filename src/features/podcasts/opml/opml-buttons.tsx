import { router } from 'expo-router'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useCore } from '@/hooks/core-context'
import { useActiveAccount } from '@/hooks/use-account'
import { useTranslation } from '@/i18n'
import { Button, saveTextFile, space, useToast } from '@/ui'
import { useEpisodeWords } from '../use-episode-words'

export function OpmlButtons() {
  const { podcasts } = useCore()
  const { t } = useTranslation('podcasts')
  const toast = useToast()
  const { counted } = useEpisodeWords()
  const canAdd = useActiveAccount()?.canAddPodcasts
  const [isExporting, setExporting] = useState(false)

  async function save() {
    const exported = await podcasts.exportShows()
    if (!exported) return t('export.incomplete')
    const { text, count, withoutFeedCount } = exported
    if (count === 0) return t('export.none')
    await saveTextFile('podcasts.opml', 'text/xml', text)
    const leftOut = withoutFeedCount > 0 ? ` ${t('export.withoutFeed', counted(withoutFeedCount))}` : ''
    return t('export.done', counted(count)) + leftOut
  }

  async function exportShows() {
    setExporting(true)
    toast({ message: await save().catch(() => t('export.failed')) })
    setExporting(false)
  }

  return (
    <View style={styles.buttons}>
      {canAdd && (
        <Button
          variant="secondary"
          title={t('import.title')}
          onPress={() => router.push('/podcast-import')}
        />
      )}
      <Button
        variant="secondary"
        title={t('export.title')}
        busy={isExporting}
        onPress={() => void exportShows()}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: space.md,
    marginTop: space.lg,
  },
})
