import { useCallback, type ReactNode } from 'react'
import { Alert } from 'react-native'
import { useTranslation } from '@/i18n'
import { blockSecondTap, wasJustTouched } from '../taps/last-touch'
import { ConfirmContext, type Question } from './confirm'

/** Android's own limit for a double tap. */
const PHONE_DOUBLE_TAP_MS = 300

export function ConfirmProvider({ children }: { children: ReactNode }) {
  const { t } = useTranslation()
  const ask = useCallback(
    async ({ title, message, confirm, cancel, danger }: Question) => {
      // The system's buttons cannot be disabled, so its dialog waits until a second tap has come and gone.
      if (wasJustTouched()) {
        blockSecondTap()
        await new Promise((resolve) => setTimeout(resolve, PHONE_DOUBLE_TAP_MS))
      }
      return new Promise<boolean>((answer) =>
        Alert.alert(
          title,
          message,
          [
            { text: cancel ?? t('cancel'), style: 'cancel', onPress: () => answer(false) },
            { text: confirm, style: danger ? 'destructive' : 'default', onPress: () => answer(true) },
          ],
          { cancelable: true, onDismiss: () => answer(false) },
        ),
      )
    },
    [t],
  )
  return <ConfirmContext value={ask}>{children}</ConfirmContext>
}
