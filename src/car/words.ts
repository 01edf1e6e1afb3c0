import { forThisDevice } from '@/i18n'

export type CarWords = ReturnType<typeof createCarWords>

export function createCarWords() {
  const { i18n, format } = forThisDevice()
  return { t: i18n.getFixedT(null, 'car'), format }
}
