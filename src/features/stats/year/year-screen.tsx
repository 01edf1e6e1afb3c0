import { useMemo, useRef, useState } from 'react'
import { View } from 'react-native'
import type Svg from 'react-native-svg'
import { useCore } from '@/hooks/core-context'
import { useRow, useValue } from '@/hooks/use-value'
import { snapshotId } from '@/core/stats/create-stats'
import { reviewYear, yearsToReview, type YearFacts } from '@/core/stats/year'
import { useTranslation } from '@/i18n'
import {
  Button,
  Chip,
  ChipRow,
  EmptyState,
  Inset,
  savePicture,
  Screen,
  space,
  useLayout,
  useToast,
} from '@/ui'
import { useYearWords } from './use-year-words'
import { PICTURE, YearPicture } from './year-picture'

const PICTURE_WIDTH = { least: 340, most: 520 }
/** The header, the years and the mini-player. */
const OTHERS_HEIGHT = 250

export function YearScreen() {
  const { accounts, items, libraries, progress, stats } = useCore()
  const { t } = useTranslation('stats')
  const accountId = useValue(accounts.activeId)
  const snapshot = useRow(stats.snapshots, accountId && snapshotId(accountId))
  const catalogues = useValue(libraries.catalogues)
  const listVersion = useValue(progress.listVersion)
  // The last two only say when the rest has changed.
  const facts = useMemo(
    () =>
      accountId &&
      snapshot && {
        ...stats.yearFacts(accountId, snapshot),
        summaryOf: items.summary,
        catalogues,
        listVersion,
      },
    [stats, items, accountId, snapshot, catalogues, listVersion],
  )
  if (facts) return <Year facts={facts} />
  return (
    <Screen title={t('year.title')} back>
      <EmptyState icon="stats" title={t('unread')} message={t('unreadHint')} />
    </Screen>
  )
}

function Year({ facts }: { facts: YearFacts }) {
  const { t } = useTranslation('stats')
  const toast = useToast()
  const { contentWidth, gutter, height } = useLayout()
  const picture = useRef<Svg>(null)
  const { years, suggested } = useMemo(() => yearsToReview(facts), [facts])
  const [year = suggested, setYear] = useState<number>()
  const review = useMemo(() => reviewYear(year, facts), [year, facts])
  const words = useYearWords(review)
  const fittingWidth = ((height - OTHERS_HEIGHT) * PICTURE.width) / PICTURE.height
  const width = Math.min(
    Math.max(fittingWidth, PICTURE_WIDTH.least),
    PICTURE_WIDTH.most,
    contentWidth - 2 * gutter,
  )

  function save() {
    if (!picture.current) return
    savePicture(picture.current, `listening-${year}`).catch(() => toast({ message: t('year.notSaved') }))
  }

  return (
    <Screen
      title={t('year.title')}
      back
      actions={<Button variant="quiet" icon="download" title={t('year.save')} onPress={save} />}
    >
      <View style={{ gap: space.sm, width: width + 2 * gutter, alignSelf: 'center' }}>
        {years.length > 1 && (
          <ChipRow>
            {[...years].reverse().map((other) => (
              <Chip
                key={other}
                title={String(other)}
                selected={other === year}
                onPress={() => setYear(other)}
              />
            ))}
          </ChipRow>
        )}
        <Inset>
          <View accessible role="img" aria-label={words.spoken}>
            <YearPicture ref={picture} words={words} books={review.finished} width={width} />
          </View>
        </Inset>
      </View>
    </Screen>
  )
}
