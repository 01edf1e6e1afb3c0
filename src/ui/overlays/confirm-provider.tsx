import { useCallback, type ReactNode } from 'react'
import { Alert } from 'react-native'
import { useTranslation } from '@/i18n'
import { ConfirmContext, type Question } from './confirm'

export function ConfirmProvider({ children }: { children: ReactNode }) {
  const { t } = useTranslation()
  const ask = useCallback(
    ({ title, message, confirm, cancel, danger }: Question) =>
      new Promise<boolean>((answer) =>
        Alert.alert(
          title,
          message,
          [
            { text: cancel ?? t('cancel'), style: 'cancel', onPress: () => answer(false) },
            { text: confirm, style: danger ? 'destructive' : 'default', onPress: () => answer(true) },
          ],
          { cancelable: true, onDismiss: () => answer(false) },
        ),
      ),
    [t],
  )
  return <ConfirmContext value={ask}>{children}</ConfirmContext>
}
