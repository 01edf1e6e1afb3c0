import { useMemo, useState } from 'react'
import { StyleSheet, Text as NativeText, View } from 'react-native'
import { useTranslation } from '@/i18n'
import { Button } from '../controls/button'
import { useLayout } from '../layout/layout'
import { READING_WIDTH, space } from '../theme/tokens'
import { excerpt } from './excerpt'
import { LinkText, useOpenLink } from './link-text'
import { parseHtml, type Span } from './parse-html'
import { Text } from './text'

interface Props {
  html: string
  /** Shows the opening only, with "Show more". */
  collapsible?: boolean
  /** Makes times such as 12:34 into links. */
  onTimestamp?: (positionSec: number) => void
}

export function RichText({ html, collapsible, onTimestamp }: Props) {
  const { t } = useTranslation()
  const { wide } = useLayout()
  const openLink = useOpenLink()
  const [expanded, setExpanded] = useState(false)
  const { blocks, cut } = useMemo(() => parseHtml(html), [html])
  const opening = useMemo(
    () => (collapsible ? excerpt(blocks, wide ? 520 : 260) : null),
    [blocks, collapsible, wide],
  )
  const shown = opening && !expanded ? opening : blocks

  function content({ text, href, timestampSec }: Span) {
    if (href) return <LinkText onPress={() => openLink(href)}>{text}</LinkText>
    if (!onTimestamp || timestampSec === undefined) return text
    return <LinkText onPress={() => onTimestamp(timestampSec)}>{text}</LinkText>
  }

  return (
    <View style={styles.text}>
      {shown.map(({ spans, bullet, indent, heading }, at) => (
        <View
          key={at}
          style={[styles.block, { paddingLeft: (indent - (bullet && indent ? 1 : 0)) * space.xl }]}
        >
          {bullet && (
            <Text tone="soft" style={styles.bullet}>
              {bullet}
            </Text>
          )}
          <Text variant={heading ? 'book' : 'body'} style={styles.paragraph}>
            {spans.map((span, index) => (
              <NativeText
                key={index}
                style={[span.bold && !heading && styles.bold, span.italic && styles.italic]}
              >
                {content(span)}
              </NativeText>
            ))}
          </Text>
        </View>
      ))}
      {cut && shown === blocks && (
        <Text variant="small" tone="soft">
          {t('textCut')}
        </Text>
      )}
      {opening && (
        <Button
          variant="quiet"
          title={t(expanded ? 'showLess' : 'showMore')}
          aria-expanded={expanded}
          onPress={() => setExpanded(!expanded)}
          style={styles.toggle}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  text: { gap: space.md, maxWidth: READING_WIDTH },
  block: { flexDirection: 'row' },
  bullet: { minWidth: space.xl, paddingRight: space.xs },
  paragraph: { flex: 1 },
  bold: { fontWeight: '600' },
  italic: { fontStyle: 'italic' },
  toggle: { alignSelf: 'flex-start', marginLeft: -space.md, marginTop: -space.md },
})
