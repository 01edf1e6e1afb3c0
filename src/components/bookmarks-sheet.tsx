import { useState } from 'react'
import { View } from 'react-native'
import { MAX_BOOKMARK_TITLE_LENGTH, type Bookmark } from '@/core/bookmarks/contract'
import { keyOf } from '@/core/model/refs'
import { useFormat, useTranslation } from '@/i18n'
import { Banner, Button, EmptyState, IconButton, Inset, makeStyles, Row, Sheet, space, TextField } from '@/ui'
import { useCore } from '@/hooks/core-context'
import type { PlaceSheetProps } from './place-sheet-props'
import { usePlaceText } from '@/hooks/use-place-text'
import { useSharing } from '@/hooks/use-sharing'
import { useRow } from '@/hooks/use-value'

const useStyles = makeStyles(() => ({
  form: { paddingVertical: space.md },
  buttons: { flexDirection: 'row', justifyContent: 'flex-end', gap: space.sm },
}))

export function BookmarksSheet(props: PlaceSheetProps) {
  const { t } = useTranslation('sync')
  return (
    <Sheet open={props.open} onClose={props.onClose} title={t('bookmarks.title')}>
      <Marks {...props} />
    </Sheet>
  )
}

function Marks({ playableRef, chapters, onClose, onJump }: PlaceSheetProps) {
  const { bookmarks } = useCore()
  const { t } = useTranslation('sync')
  const format = useFormat()
  const placeText = usePlaceText(playableRef.accountId, chapters)
  const marks = useRow(bookmarks.rows, keyOf(playableRef))?.marks ?? []
  const [renamingSec, setRenamingSec] = useState<number | null>(null)
  const [deleted, setDeleted] = useState<Bookmark | null>(null)

  function remove(mark: Bookmark) {
    bookmarks.remove(playableRef, mark.timeSec)
    setDeleted(mark)
  }

  function restore(mark: Bookmark) {
    bookmarks.add(playableRef, mark.timeSec, mark.title)
    setDeleted(null)
  }

  return (
    <>
      {deleted && (
        <Banner
          message={t('bookmarks.deleted', { title: deleted.title })}
          action={{ title: t('undo', { ns: 'common' }), onPress: () => restore(deleted) }}
        />
      )}
      {playableRef.episodeId !== null && <OnDeviceOnly accountId={playableRef.accountId} />}
      {marks.length === 0 && (
        <EmptyState icon="bookmark" title={t('bookmarks.empty')} message={t('bookmarks.emptyHint')} />
      )}
      {marks.map((mark) =>
        mark.timeSec === renamingSec ? (
          <RenameForm
            key={mark.timeSec}
            title={mark.title}
            onDone={(title) => {
              if (title !== null) bookmarks.rename(playableRef, mark.timeSec, title)
              setRenamingSec(null)
            }}
          />
        ) : (
          <Row
            key={mark.timeSec}
            title={mark.title}
            subtitle={placeText(format.clock(mark.timeSec), { positionSec: mark.timeSec })}
            onPress={() => {
              onClose()
              onJump(mark.timeSec)
            }}
            trailing={
              <>
                <IconButton
                  icon="edit"
                  label={t('bookmarks.rename', { title: mark.title })}
                  onPress={() => setRenamingSec(mark.timeSec)}
                />
                <IconButton
                  icon="delete"
                  label={t('bookmarks.delete', { title: mark.title })}
                  onPress={() => remove(mark)}
                />
              </>
            }
          />
        ),
      )}
    </>
  )
}

function RenameForm({ title, onDone }: { title: string; onDone: (title: string | null) => void }) {
  const { t } = useTranslation('sync')
  const styles = useStyles()
  const [typed, setTyped] = useState(title)
  const missing = typed.trim() === ''
  const save = () => !missing && onDone(typed)
  return (
    <Inset style={styles.form}>
      <TextField
        label={t('bookmarks.name')}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={save}
        error={missing ? t('bookmarks.nameMissing') : undefined}
        maxLength={MAX_BOOKMARK_TITLE_LENGTH}
        autoFocus
      />
      <View style={styles.buttons}>
        <Button variant="quiet" title={t('cancel', { ns: 'common' })} onPress={() => onDone(null)} />
        <Button title={t('save', { ns: 'common' })} disabled={missing} onPress={save} />
      </View>
    </Inset>
  )
}

function OnDeviceOnly({ accountId }: { accountId: string }) {
  const { t } = useTranslation('sync')
  return useSharing(accountId).choice === 'on' ? null : <Banner message={t('bookmarks.onDeviceOnly')} />
}
