import { router } from 'expo-router'
import { StyleSheet, View } from 'react-native'
import { ListeningDates } from '@/components/listening-dates'
import { NextOffer } from '@/components/next-offer'
import type { Playable } from '@/core/model/item'
import { useCore } from '@/hooks/core-context'
import { useNextAfter } from '@/hooks/use-next-after'
import { useTranslation } from '@/i18n'
import { Button, space, useLayout } from '@/ui'

interface Props {
  playable: Playable
  onOpenChapters?: () => void
}

/** Takes the place of the controls once an item is finished. */
export function Ending({ playable: { ref }, onOpenChapters }: Props) {
  const { player } = useCore()
  const { t } = useTranslation('player')
  const { short } = useLayout()
  const next = useNextAfter(ref)
  return (
    <View style={{ gap: short ? space.sm : space.lg, paddingTop: space.xs }}>
      <ListeningDates playableRef={ref} center />
      {next && <NextOffer next={next} />}
      {next === null && <Button title={t('ending.findNext')} onPress={() => router.dismissTo('/')} />}
      <View style={styles.others}>
        <Button
          variant="quiet"
          icon="skipBack"
          title={t('ending.again')}
          onPress={() => void player.play(ref)}
        />
        {onOpenChapters && (
          <Button variant="quiet" icon="chapters" title={t('chapters')} onPress={onOpenChapters} />
        )}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  others: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
})
