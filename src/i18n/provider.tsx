import { getLocales } from 'expo-localization'
import type { FlatNamespace, i18n as I18n, TFunction } from 'i18next'
import { createContext, useContext, useMemo, useState, type ReactNode } from 'react'
import { createI18n } from './create-i18n'
import { createFormat } from './format'

export function forThisDevice() {
  const { i18n, locale } = createI18n(getLocales().map(({ languageTag }) => languageTag))
  return { i18n, format: createFormat(i18n.t, locale) }
}

const LocaleContext = createContext<ReturnType<typeof forThisDevice> | null>(null)

export function LocaleProvider({ children }: { children: ReactNode }) {
  const [locale] = useState(forThisDevice)
  return <LocaleContext value={locale}>{children}</LocaleContext>
}

function useLocale() {
  const locale = useContext(LocaleContext)
  if (!locale) throw new Error('Text needs a LocaleProvider above it')
  return locale
}

export const useFormat = () => useLocale().format

interface Translation<Namespace extends FlatNamespace> {
  i18n: I18n
  t: TFunction<Namespace>
}

/** The language is fixed for a run, so no row of a list has to subscribe to it. */
export function useTranslation(): Translation<'common'>
export function useTranslation<Namespace extends FlatNamespace>(namespace: Namespace): Translation<Namespace>
export function useTranslation(namespace: FlatNamespace = 'common') {
  const { i18n } = useLocale()
  return useMemo(() => ({ i18n, t: i18n.getFixedT(null, namespace) }), [i18n, namespace])
}
