import { router } from 'expo-router'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import type { Playable } from '@/core/model/item'
import { useCore } from '@/hooks/core-context'
import { useItemLabel } from '@/hooks/use-item-label'
import { useNextAfter, type Next } from '@/hooks/use-next-after'
import { useTranslation } from '@/i18n'
import { Button, IconButton, space, useLayout } from '@/ui'
import { PlayerSheets, type PlayerSheet } from './player-sheets'
import { Scrubber } from './scrubber'
import { Tools } from './tools'
import { PlayPause, Skip, Transport } from './transport'
import { Volume } from './volume'

/** The mini-player's controls: the wider the window, the more of the player's. */
export function BarControls({ playable }: { playable: Playable }) {
  const { t } = useTranslation('player')
  const { mode, short } = useLayout()
  const [sheet, setSheet] = useState<PlayerSheet | null>(null)
  if (mode === 'phone') {
    return (
      <>
        <Skip direction="skipBack" size={28} />
        <PlayPause playable={playable} size={44} />
      </>
    )
  }
  return (
    <>
      <View style={styles.transport}>
        <Transport playable={playable} size="small" />
      </View>
      {mode === 'sidebar' && (
        <View style={styles.scrubber}>
          <Scrubber playable={playable} inline />
        </View>
      )}
      {!short && (
        <View style={styles.tools}>
          <Tools playable={playable} look="bare" onShowBookmarks={() => setSheet('bookmarks')} />
        </View>
      )}
      <IconButton icon="queue" label={t('queue.title')} onPress={() => router.navigate('/up-next')} />
      {mode === 'sidebar' && <Volume />}
      {sheet && <PlayerSheets playable={playable} shown={sheet} onShow={setSheet} />}
    </>
  )
}

export function BarEnding({ playable }: { playable: Playable }) {
  const { player } = useCore()
  const { t } = useTranslation('player')
  const next = useNextAfter(playable.ref)
  return (
    <>
      {next && <PlayNext next={next} />}
      <IconButton icon="close" tone="soft" label={t('stop')} onPress={player.close} />
    </>
  )
}

function PlayNext({ next: { ref } }: { next: Next }) {
  const { player } = useCore()
  const { t } = useTranslation('player')
  const { wide } = useLayout()
  const title = useItemLabel(ref)?.title
  if (title === undefined) return null
  const action = t('ending.next')
  return (
    <Button
      variant="quiet"
      icon="play"
      shortIcon="next"
      title={action}
      detail={wide ? title : undefined}
      label={t('named', { action, title })}
      style={styles.next}
      onPress={() => void player.play(ref)}
    />
  )
}

const styles = StyleSheet.create({
  transport: { width: 244 },
  scrubber: { flex: 2, paddingHorizontal: space.sm },
  tools: { width: 156, marginLeft: space.sm },
  next: { maxWidth: '55%' },
})
