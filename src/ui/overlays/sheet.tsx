import { useLayoutEffect, type ReactNode } from 'react'
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useTranslation } from '@/i18n'
import { IconButton } from '../controls/icon-button'
import { DragToDismiss, GestureRoot, MovingView, useDragOffset } from '../gestures/drag'
import { GutterContext, useLayout } from '../layout/layout'
import { DoubleTapGuard } from '../taps/double-tap-guard'
import { blockSecondTap } from '../taps/last-touch'
import { Text } from '../text/text'
import { themes } from '../theme/palette'
import { ThemeContext, makeStyles, useTheme } from '../theme/theme'
import { RAISED, radius, space } from '../theme/tokens'
import { QueuedSheet, SheetQueue } from './sheet-queue'

export interface SheetProps {
  open: boolean
  onClose: () => void
  title: string
  /** False gives the sheet a fixed height and no scrolling of its own, for a `List`. */
  scroll?: boolean
  /** Buttons that stay in view under the content. */
  footer?: ReactNode
  children?: ReactNode
}

const useStyles = makeStyles(({ colors }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  bottom: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  centre: { justifyContent: 'center', alignItems: 'center', paddingBottom: space.xxl },
  panel: {
    flexShrink: 1,
    backgroundColor: colors.surface,
    borderTopLeftRadius: radius.md,
    borderTopRightRadius: radius.md,
    boxShadow: RAISED,
  },
  dialog: { width: 480, maxHeight: 720, borderRadius: radius.md, borderWidth: 1, borderColor: colors.rule },
  tall: { height: 640 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.xl,
    paddingRight: space.sm,
    paddingVertical: space.sm,
  },
  title: { flex: 1, minWidth: 0 },
  scroller: { flexGrow: 0 },
  content: { paddingBottom: space.md },
  fill: { flex: 1 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: space.sm,
    padding: space.xl,
    paddingTop: space.sm,
  },
}))

/** A bottom sheet on a phone and a dialog on a wide screen. Closed, it draws nothing. */
export function Sheet(props: SheetProps) {
  const { dark } = useTheme()
  // Opening and closing both put something new under the finger.
  useLayoutEffect(() => {
    if (!props.open) return
    blockSecondTap()
    return blockSecondTap
  }, [props.open])
  if (!props.open) return null
  return (
    <QueuedSheet>
      <Modal
        transparent
        statusBarTranslucent
        navigationBarTranslucent
        supportedOrientations={['portrait', 'landscape']}
        aria-label={props.title}
        onRequestClose={props.onClose}
      >
        <ThemeContext value={themes[dark ? 'dark' : 'light']}>
          <GutterContext value={space.xl}>
            <SheetQueue>
              <GestureRoot>
                <DoubleTapGuard>
                  <Panel {...props} />
                </DoubleTapGuard>
              </GestureRoot>
            </SheetQueue>
          </GutterContext>
        </ThemeContext>
      </Modal>
    </QueuedSheet>
  )
}

function Panel({ onClose, title, scroll = true, footer, children }: SheetProps) {
  const { t } = useTranslation()
  const styles = useStyles()
  const { wide } = useLayout()
  const insets = useSafeAreaInsets()
  const offset = useDragOffset(wide ? 12 : 120)

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
      <View
        aria-hidden
        style={StyleSheet.absoluteFill}
        onStartShouldSetResponder={() => true}
        onResponderRelease={onClose}
      />
      <View style={[styles.bottom, wide && styles.centre, { paddingTop: insets.top + space.xxl }]}>
        <MovingView
          offset={offset}
          axis="y"
          onAccessibilityEscape={onClose}
          style={[
            styles.panel,
            wide ? styles.dialog : { paddingBottom: insets.bottom },
            !scroll && styles.tall,
          ]}
        >
          <DragToDismiss offset={offset} onDismiss={onClose} disabled={wide} style={styles.header}>
            <Text variant="section" heading={2} numberOfLines={3} style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label={t('close')} tone="soft" onPress={onClose} />
          </DragToDismiss>
          {scroll ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              style={styles.scroller}
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          ) : (
            <View style={styles.fill}>{children}</View>
          )}
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </MovingView>
      </View>
    </KeyboardAvoidingView>
  )
}
