import { useLayoutEffect, type ReactNode } from 'react'
import { KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useTranslation } from '@/i18n'
import { IconButton } from '../controls/icon-button'
import { DragToDismiss, GestureRoot, MovingView, useDragOffset } from '../gestures/drag'
import { GutterContext, useLayout } from '../layout/layout'
import { Page } from '../layout/reveal'
import { DoubleTapGuard } from '../taps/double-tap-guard'
import { blockSecondTap } from '../taps/last-touch'
import { Text } from '../text/text'
import { themes } from '../theme/palette'
import { ThemeContext, makeStyles, useTheme } from '../theme/theme'
import { RAISED, radius, space } from '../theme/tokens'
import { AnchorContext, usePopoverPlace } from './anchor'
import { POPOVER_WIDTH } from './popover-place'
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
  scrim: { backgroundColor: colors.scrim },
  bottom: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  centre: { justifyContent: 'center', alignItems: 'center' },
  panel: {
    flexShrink: 1,
    backgroundColor: colors.surface,
    borderTopLeftRadius: radius.md,
    borderTopRightRadius: radius.md,
    boxShadow: RAISED,
    borderTopWidth: 1,
    borderColor: colors.rule,
  },
  dialog: { width: 480, maxHeight: 720, borderRadius: radius.md, borderWidth: 1 },
  popover: { position: 'absolute', width: POPOVER_WIDTH },
  tall: { height: 640 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.xl,
    paddingRight: space.sm,
    paddingVertical: space.sm,
  },
  shortHeader: { paddingVertical: 0 },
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

/** A bottom sheet on a phone and a dialog on a wide screen, or a popover in an `Anchor`. Closed, it draws nothing. */
export function Sheet(props: SheetProps) {
  const { name } = useTheme()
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
        <ThemeContext value={themes[name]}>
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
  const { wide, short } = useLayout()
  const popover = usePopoverPlace()
  const insets = useSafeAreaInsets()
  const offset = useDragOffset(wide ? 12 : 120)
  const margin = short ? space.sm : space.xxl
  const edges = { paddingTop: insets.top + margin, paddingBottom: wide ? insets.bottom + margin : 0 }

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.fill, !popover && styles.scrim]}>
      <View
        aria-hidden
        style={StyleSheet.absoluteFill}
        onStartShouldSetResponder={() => true}
        onResponderRelease={onClose}
      />
      <View style={[styles.bottom, wide && styles.centre, edges]}>
        <MovingView
          offset={offset}
          axis="y"
          onAccessibilityEscape={onClose}
          style={[
            styles.panel,
            wide ? styles.dialog : { paddingBottom: insets.bottom },
            !scroll && styles.tall,
            popover && [styles.popover, popover],
          ]}
        >
          <DragToDismiss
            offset={offset}
            onDismiss={onClose}
            disabled={wide}
            style={[styles.header, short && styles.shortHeader]}
          >
            <Text variant="section" heading={2} numberOfLines={3} style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label={t('close')} tone="soft" onPress={onClose} />
          </DragToDismiss>
          <AnchorContext value={null}>
            {scroll ? (
              <Page style={styles.scroller} contentContainerStyle={styles.content}>
                {children}
              </Page>
            ) : (
              <View style={styles.fill}>{children}</View>
            )}
          </AnchorContext>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </MovingView>
      </View>
    </KeyboardAvoidingView>
  )
}
