import { View } from 'react-native'
import { ConfirmButton, makeStyles, radius, READING_WIDTH, space, Text, useGutter } from '@/ui'

export interface Line {
  text: string
  detail?: string
}

interface Choice {
  title: string
  onPress: () => void
}

interface Props {
  title: string
  message: string
  lines?: Line[]
  yes: Choice
  no?: Choice
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    maxWidth: READING_WIDTH,
    gap: space.md,
    marginVertical: space.sm,
    padding: space.lg,
    borderRadius: radius.md,
    backgroundColor: colors.sunken,
  },
  words: { gap: space.xs },
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
}))

export function QuestionCard({ title, message, lines = [], yes, no }: Props) {
  const styles = useStyles()
  return (
    <View role="region" aria-label={title} style={[styles.card, { marginHorizontal: useGutter() }]}>
      <View style={styles.words} aria-live="polite">
        <Text strong>{title}</Text>
        <Text variant="small" tone="soft">
          {message}
        </Text>
      </View>
      {lines.map(({ text, detail }, index) => (
        <View key={index}>
          <Text variant="small" strong numberOfLines={3}>
            {text}
          </Text>
          {detail ? (
            <Text variant="small" tone="soft" numberOfLines={3}>
              {detail}
            </Text>
          ) : null}
        </View>
      ))}
      {/* Mounted anew for each question, so that a double tap cannot answer the next. */}
      <View key={title} style={styles.choices}>
        <ConfirmButton variant={no ? 'primary' : 'secondary'} {...yes} />
        {no && <ConfirmButton variant="quiet" {...no} />}
      </View>
    </View>
  )
}
