import { StatusBar } from 'expo-status-bar'
import type { ReactNode } from 'react'
import { KeyboardAvoidingView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useTranslation } from '@/i18n'
import { CLOTHS, FOIL, Inset, Page, Text, makeStyles, space, useLayout, useWindowTitle } from '@/ui'
import { Bookshelf } from './bookshelf'

const SIDE_BY_SIDE_FROM = 900
const FORM_WIDTH = 480

const useStyles = makeStyles(({ colors }) => ({
  screen: { flex: 1, flexDirection: 'row', backgroundColor: colors.ground },
  fill: { flex: 1 },
  cloth: { backgroundColor: CLOTHS[0], overflow: 'hidden' },
  stamp: { flexGrow: 1, justifyContent: 'center', gap: space.xs, paddingVertical: space.lg },
  foil: { color: FOIL },
  largeName: { fontSize: 52, lineHeight: 62 },
  largeTagline: { fontSize: 20, lineHeight: 30, maxWidth: 400, marginTop: space.md },
  roomy: { paddingTop: 48, paddingBottom: space.xl },
  page: { flexGrow: 1 },
  column: { width: '100%', maxWidth: FORM_WIDTH, alignSelf: 'center' },
  centred: { flexGrow: 1, justifyContent: 'center' },
}))

/** The first screen: a cloth binding beside or above the form. */
export function WelcomeFrame({ children }: { children: ReactNode }) {
  const { t } = useTranslation('servers')
  const styles = useStyles()
  const { width, height, gutter, short, ...layout } = useLayout()
  const { top, bottom, left, right } = useSafeAreaInsets()
  const wide = layout.wide && !short
  const isBeside = width >= SIDE_BY_SIDE_FROM || (layout.wide && short)
  const isPoster = isBeside && !short
  const clothWidth = isBeside ? Math.round(width * (short ? 0.42 : 0.48)) : width
  useWindowTitle(t('welcome.title'))

  const cloth = (
    <View role="banner" style={[styles.cloth, { width: clothWidth }]}>
      <View
        style={[
          styles.stamp,
          wide && styles.roomy,
          !isBeside && styles.column,
          { paddingHorizontal: isPoster ? 64 : gutter },
          isBeside && { marginLeft: left },
        ]}
      >
        <Text
          variant="display"
          maxFontSizeMultiplier={1.4}
          style={[styles.foil, isPoster && styles.largeName]}
        >
          {t('appName', { ns: 'common' })}
        </Text>
        <Text variant={wide ? 'body' : 'small'} style={[styles.foil, isPoster && styles.largeTagline]}>
          {t('welcome.tagline')}
        </Text>
      </View>
      <Bookshelf width={clothWidth} height={Math.round(height * (isBeside ? 0.32 : wide ? 0.16 : 0.1))} />
    </View>
  )

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {!isBeside && <StatusBar style="light" />}
      {isBeside && cloth}
      <View style={styles.fill}>
        <View style={[!isBeside && styles.cloth, { height: top }]} />
        <Page contentContainerStyle={styles.page}>
          {!isBeside && cloth}
          <View
            role="main"
            style={[
              styles.column,
              wide && styles.centred,
              { paddingBottom: bottom, paddingRight: isBeside ? right : 0 },
            ]}
          >
            <Inset style={{ paddingVertical: space.xl }}>
              <View>
                <Text variant={wide ? 'display' : 'title'} heading={1}>
                  {t('welcome.title')}
                </Text>
                <Text variant={wide ? 'body' : 'small'} tone="soft">
                  {t('welcome.lead')}
                </Text>
              </View>
              {children}
            </Inset>
          </View>
        </Page>
      </View>
    </KeyboardAvoidingView>
  )
}
