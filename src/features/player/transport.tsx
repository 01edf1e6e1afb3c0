import { StyleSheet, View } from 'react-native'
import { useCore } from '@/hooks/core-context'
import { useSelected, useValue } from '@/hooks/use-value'
import type { Playable } from '@/core/model/item'
import { keyOf } from '@/core/model/refs'
import { wantsSound } from '@/core/playback/contract'
import { useTranslation } from '@/i18n'
import { blockSecondTap, IconButton, PlayButton } from '@/ui'
import { useChapterIndex, useIsStranded } from './use-playback'

export function PlayPause({ playable, size }: { playable: Playable; size: number }) {
  const { player } = useCore()
  const { t } = useTranslation()
  const state = useValue(player.state)
  const playing = wantsSound(state)
  const isOpening = useSelected(player.opening, (ref) => ref !== null && keyOf(ref) === keyOf(playable.ref))
  const stranded = useIsStranded(playable)

  function toggle() {
    player.toggle()
    // Play is taking over from another device, and a second tap would leave both silent.
    if (player.opening.get()) blockSecondTap()
  }

  return (
    <PlayButton
      size={size}
      playing={playing}
      busy={isOpening || state.phase === 'waiting'}
      label={t(playing ? 'pause' : 'play')}
      disabled={stranded}
      onPress={toggle}
    />
  )
}

export function Skip({ direction, size }: { direction: 'skipBack' | 'skipForward'; size: number }) {
  const { player, settings } = useCore()
  const { t } = useTranslation('player')
  const seconds = useSelected(settings.values, (values) => values[`${direction}Sec`])
  return (
    <IconButton
      icon={direction}
      haptic
      size={size}
      seconds={seconds}
      label={t(direction, { seconds })}
      onPress={player[direction]}
    />
  )
}

const SIZES = {
  large: { chapter: 22, skip: 36, play: 80 },
  medium: { chapter: 20, skip: 32, play: 64 },
  small: { chapter: 18, skip: 28, play: 44 },
}

export function Transport({ playable, size }: { playable: Playable; size: keyof typeof SIZES }) {
  const { player } = useCore()
  const { t } = useTranslation('player')
  const { chapter, skip, play } = SIZES[size]
  const isLastChapter = useChapterIndex(playable) === playable.chapters.length - 1
  const hasChapters = playable.chapters.length > 0
  return (
    <View style={[styles.row, !hasChapters && styles.short]}>
      {hasChapters && (
        <IconButton
          icon="previous"
          haptic
          size={chapter}
          label={t('previousChapter')}
          onPress={player.previousChapter}
        />
      )}
      <Skip direction="skipBack" size={skip} />
      <PlayPause playable={playable} size={play} />
      <Skip direction="skipForward" size={skip} />
      {hasChapters && (
        <IconButton
          icon="next"
          haptic
          size={chapter}
          label={t('nextChapter')}
          disabled={isLastChapter}
          onPress={player.nextChapter}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  short: { justifyContent: 'space-evenly' },
})
