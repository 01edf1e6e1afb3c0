import { getLocales } from 'expo-localization'
import { createContext, useContext, useState, type ReactNode } from 'react'
import { I18nextProvider } from 'react-i18next'
import { createI18n } from './create-i18n'
import { createFormat, type Format } from './format'

const FormatContext = createContext<Format | null>(null)

function forThisDevice() {
  const { i18n, locale } = createI18n(getLocales().map(({ languageTag }) => languageTag))
  return { i18n, format: createFormat(i18n.t, locale) }
}

export function LocaleProvider({ children }: { children: ReactNode }) {
  const [{ i18n, format }] = useState(forThisDevice)
  return (
    <I18nextProvider i18n={i18n}>
      <FormatContext value={format}>{children}</FormatContext>
    </I18nextProvider>
  )
}

export function useFormat() {
  const format = useContext(FormatContext)
  if (!format) throw new Error('useFormat needs a LocaleProvider above it')
  return format
}
