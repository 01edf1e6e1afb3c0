export type { Format } from './format'
export { LocaleProvider, useFormat, useTranslation } from './provider'
