import { StyleSheet, View } from 'react-native'
import { useCore } from '@/hooks/core-context'
import { useValue } from '@/hooks/use-value'
import { SPEED } from '@/core/settings/settings'
import { useFormat, useTranslation } from '@/i18n'
import { Chip, IconButton, Inset, Sheet, Slider, Text, space } from '@/ui'
import { SoundSwitches } from './sound-switches'

const USUAL_SPEEDS = [1, 1.2, 1.5, 2, 3]

interface Props {
  open: boolean
  onClose: () => void
  isEpisode: boolean
}

export function SpeedSheet({ isEpisode, ...sheet }: Props) {
  const { player } = useCore()
  const { t } = useTranslation('player')
  const format = useFormat()
  const speed = useValue(player.speed)
  return (
    <Sheet {...sheet} title={t('speed.title')}>
      <Inset gap={space.sm}>
        <Text variant="display" center tabular>
          {format.speed(speed)}
        </Text>
        <View style={styles.stepper}>
          <IconButton
            icon="minus"
            label={t('speed.slower')}
            onPress={() => player.setSpeed(speed - SPEED.step)}
          />
          <Slider
            {...SPEED}
            snap
            label={t('speed.title')}
            value={speed}
            valueText={format.speed}
            onPreview={(value) => value !== null && player.setSpeed(value)}
            onChange={player.setSpeed}
            style={styles.slider}
          />
          <IconButton
            icon="add"
            label={t('speed.faster')}
            onPress={() => player.setSpeed(speed + SPEED.step)}
          />
        </View>
        <View style={styles.choices}>
          {USUAL_SPEEDS.map((choice) => (
            <Chip
              key={choice}
              title={format.speed(choice)}
              selected={choice === speed}
              onPress={() => player.setSpeed(choice)}
            />
          ))}
        </View>
      </Inset>
      <SoundSwitches />
      <Inset style={styles.note}>
        <Text variant="small" tone="soft" center>
          {t(isEpisode ? 'speed.keptForShow' : 'speed.keptForBook')}
        </Text>
      </Inset>
    </Sheet>
  )
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  note: { paddingTop: space.sm },
  slider: { flex: 1 },
  choices: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: space.sm },
})
