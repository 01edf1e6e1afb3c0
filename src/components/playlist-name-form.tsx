import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { MAX_PLAYLIST_NAME_LENGTH, nameProblem } from '@/core/model/playlist'
import { useTranslation } from '@/i18n'
import { Button, Inset, space, TextField } from '@/ui'

interface Props {
  name?: string
  confirm: string
  onSave: (name: string) => void
  onCancel: () => void
}

export function PlaylistNameForm({ name = '', confirm, onSave, onCancel }: Props) {
  const { t } = useTranslation('playlists')
  const [typed, setTyped] = useState(name)
  const [tried, setTried] = useState(false)
  const problem = nameProblem(typed)
  const save = () => (problem ? setTried(true) : onSave(typed))
  return (
    <Inset style={styles.form}>
      <TextField
        label={t('name')}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={save}
        error={tried && problem ? t(`problem.${problem}`, { limit: MAX_PLAYLIST_NAME_LENGTH }) : undefined}
        autoFocus
      />
      <View style={styles.buttons}>
        <Button variant="quiet" title={t('cancel', { ns: 'common' })} onPress={onCancel} />
        <Button title={confirm} onPress={save} />
      </View>
    </Inset>
  )
}

const styles = StyleSheet.create({
  form: { paddingVertical: space.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: space.sm },
})
