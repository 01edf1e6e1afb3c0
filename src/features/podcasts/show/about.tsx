import { useState } from 'react'
import { useTranslation } from '@/i18n'
import { Button, Inset, RichText, Sheet, useDetailLayout } from '@/ui'

const FEW_LINES_CHARS = 160

/** A show's description. On a phone a long one is a tap away, since the listener has come for the episodes. */
export function About({ title, html }: { title: string; html: string }) {
  const { t } = useTranslation('podcasts')
  const { twoPane } = useDetailLayout()
  const [open, setOpen] = useState(false)
  if (twoPane || html.length <= FEW_LINES_CHARS) return <RichText html={html} collapsible />
  return (
    <>
      <Button variant="quiet" icon="info" title={t('about')} onPress={() => setOpen(true)} />
      <Sheet open={open} onClose={() => setOpen(false)} title={title}>
        <Inset>
          <RichText html={html} />
        </Inset>
      </Sheet>
    </>
  )
}
