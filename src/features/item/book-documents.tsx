import { useState } from 'react'
import { useCore } from '@/hooks/core-context'
import type { BookDocument } from '@/core/model/documents'
import type { ItemRef } from '@/core/model/refs'
import { useFormat, useTranslation } from '@/i18n'
import { blockSecondTap, Button, dotted, Row, Section, useToast } from '@/ui'

interface Props {
  bookRef: ItemRef
  document: BookDocument
}

function useOpening({ bookRef, document }: Props) {
  const { downloads } = useCore()
  const { t } = useTranslation('item')
  const toast = useToast()
  const [isOpening, setOpening] = useState(false)

  async function open() {
    if (isOpening) return
    // A file that is here already opens before the second tap of two.
    blockSecondTap()
    setOpening(true)
    const problem = await downloads.openDocument(bookRef, document)
    setOpening(false)
    if (problem)
      toast({ message: t(`documents.problem.${problem}`, { format: document.format.toUpperCase() }) })
  }

  return { isOpening, open: () => void open() }
}

/** The main action of an item that has no audio. */
export function ReadButton(props: Props) {
  const { t } = useTranslation('item')
  const { isOpening, open } = useOpening(props)
  return <Button icon="book" title={t('documents.read')} busy={isOpening} onPress={open} />
}

function DocumentRow(props: Props) {
  const { t } = useTranslation('item')
  const format = useFormat()
  const { isOpening, open } = useOpening(props)
  const { title, sizeBytes } = props.document
  const facts = dotted(props.document.format.toUpperCase(), format.bytes(sizeBytes))
  return (
    <Row
      icon="book"
      title={title}
      subtitle={isOpening ? t('documents.opening') : facts}
      chevron
      onPress={open}
    />
  )
}

export function BookDocuments({ bookRef, documents }: { bookRef: ItemRef; documents?: BookDocument[] }) {
  const { t } = useTranslation('item')
  if (!documents) return null
  return (
    <Section title={t('documents.title')}>
      {documents.map((document) => (
        <DocumentRow key={document.fileId} bookRef={bookRef} document={document} />
      ))}
    </Section>
  )
}
