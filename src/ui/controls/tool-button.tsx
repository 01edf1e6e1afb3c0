import type { ComponentProps } from 'react'
import { useLayout } from '../layout/layout'
import { dotted } from '../text/dotted'
import { space } from '../theme/tokens'
import { IconButton } from './icon-button'

const LEAST_WIDTH = 80

interface Props extends Pick<
  ComponentProps<typeof IconButton>,
  'icon' | 'tone' | 'onPress' | 'disabled' | 'filled'
> {
  title: string
  /** Follows the title, as a percentage does. */
  detail?: string
}

/** An icon over its words. Several share a row that wraps, under a screen's main action. */
export function ToolButton({ title, detail, ...button }: Props) {
  const words = dotted(title, detail)
  const flexBasis = LEAST_WIDTH * useLayout().fontScale
  return (
    <IconButton
      {...button}
      label={words}
      caption={words}
      style={{ flexGrow: 1, flexBasis, justifyContent: 'flex-start', paddingVertical: space.sm }}
    />
  )
}
