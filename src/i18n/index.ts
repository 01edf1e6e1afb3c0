export { forThisDevice, LocaleProvider, useFormat, useTranslation } from './provider'
