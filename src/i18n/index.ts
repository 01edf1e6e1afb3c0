export { useTranslation } from 'react-i18next'
export type { Format } from './format'
export { LocaleProvider, useFormat } from './provider'
