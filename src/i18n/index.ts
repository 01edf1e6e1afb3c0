export { LocaleProvider, useFormat, useTranslation } from './provider'
