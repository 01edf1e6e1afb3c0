import { useState } from 'react'
import { PlayableMenu, type MenuPart } from '@/components/playable-menu'
import type { Chapter } from '@/core/model/item'
import type { PlayableRef } from '@/core/model/refs'
import { useTranslation } from '@/i18n'
import { IconButton } from '@/ui'

interface Props {
  bookRef: PlayableRef
  libraryId: string
  title: string
  chapters: readonly Chapter[]
}

export function BookMenu({ bookRef, ...book }: Props) {
  const { t } = useTranslation()
  const [shown, setShown] = useState<MenuPart>(null)
  return (
    <>
      <IconButton icon="more" label={t('more')} onPress={() => setShown('menu')} />
      <PlayableMenu {...book} playableRef={bookRef} shown={shown} onShow={setShown} />
    </>
  )
}
