import { createContext, useContext, type ReactNode } from 'react'
import { KeyboardAvoidingView, Platform, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useTranslation } from '@/i18n'
import { IconButton } from '../controls/icon-button'
import { Backdrop, type Tint } from '../covers/backdrop'
import { Text } from '../text/text'
import { makeStyles } from '../theme/theme'
import { READING_WIDTH, TARGET, space } from '../theme/tokens'
import { ContextRelay } from './context-relay'
import { useLayout } from './layout'
import { goBack, useScreenFocus, useWindowTitle } from './navigation'
import { Page } from './reveal'

/** True inside the tabs, whose bars already keep clear of the left and the bottom of the display. */
export const InShellContext = createContext(false)

interface Props {
  title: string
  /** Names the window only, where the content shows the title itself. */
  hideTitle?: boolean
  /** Stands in the header in place of the title, as a search field does. */
  header?: ReactNode
  back?: boolean | (() => void)
  actions?: ReactNode
  /** False when the content scrolls by itself, as a `List` does. */
  scroll?: boolean
  /** Keeps the content to a readable width. */
  narrow?: boolean
  /** The cover that colours the top of the screen. */
  tint?: Tint
  children?: ReactNode
}

/** An iOS scroll view makes room for the keyboard by itself, and brings the focused field above it. */
const SCROLLS_TO_FIELD = Platform.OS === 'ios'

const useStyles = makeStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.ground },
  header: {
    minHeight: TARGET + space.lg,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: space.sm,
  },
  wideHeader: { marginTop: space.lg },
  shortHeader: { minHeight: TARGET, paddingVertical: 0 },
  shortField: { paddingTop: space.sm },
  title: { flex: 1, minWidth: 0, paddingRight: space.md },
  // A tab's name is one word, which must not break: the actions move under it instead.
  wrapping: { flexWrap: 'wrap', alignContent: 'center' },
  whole: { flexGrow: 1, maxWidth: '100%', paddingRight: space.xs },
  actions: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  fill: { flex: 1 },
  content: { flexGrow: 1, paddingBottom: space.xxl },
}))

export function Screen(props: Props) {
  return (
    <ContextRelay>
      <Frame {...props} />
    </ContextRelay>
  )
}

function Frame({ title, hideTitle, header, back, actions, scroll = true, narrow, tint, children }: Props) {
  const { t } = useTranslation()
  const styles = useStyles()
  const { gutter, wide, short } = useLayout()
  const { top, left, right, bottom } = useSafeAreaInsets()
  const inShell = useContext(InShellContext)
  useWindowTitle(title)
  const area = useScreenFocus()

  const edges = inShell
    ? { paddingTop: top, paddingRight: right }
    : { paddingTop: top, paddingLeft: left, paddingRight: right, paddingBottom: bottom }
  const measure =
    narrow &&
    ({
      width: '100%',
      maxWidth: READING_WIDTH + 2 * gutter,
      alignSelf: inShell ? 'flex-start' : 'center',
    } as const)
  const isTabRoot = !back && !header
  const hasHeader = !hideTitle || back || actions || header

  const page = (
    <View ref={area} role={inShell ? undefined : 'main'} style={[styles.fill, edges]}>
      {hasHeader ? (
        <View
          style={[
            styles.header,
            short ? [styles.shortHeader, header ? styles.shortField : null] : wide && styles.wideHeader,
            isTabRoot && styles.wrapping,
            measure,
            { paddingLeft: back ? gutter - space.lg : gutter, paddingRight: gutter - space.md },
          ]}
        >
          {back && (
            <IconButton icon="back" size={26} label={t('back')} onPress={back === true ? goBack : back} />
          )}
          <View style={isTabRoot ? styles.whole : styles.title}>
            {header ??
              (!hideTitle && (
                <Text
                  variant={short ? 'section' : back ? 'title' : 'display'}
                  heading={1}
                  numberOfLines={short ? 1 : 2}
                >
                  {title}
                </Text>
              ))}
          </View>
          <View style={styles.actions}>{actions}</View>
        </View>
      ) : null}
      {scroll ? (
        <Page automaticallyAdjustKeyboardInsets contentContainerStyle={[styles.content, measure]}>
          {children}
        </Page>
      ) : (
        <View style={[styles.fill, measure]}>{children}</View>
      )}
    </View>
  )
  return (
    <KeyboardAvoidingView enabled={!(scroll && SCROLLS_TO_FIELD)} behavior="padding" style={styles.screen}>
      {tint ? (
        <Backdrop fades {...tint}>
          {page}
        </Backdrop>
      ) : (
        page
      )}
    </KeyboardAvoidingView>
  )
}
