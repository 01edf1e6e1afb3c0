import { createInstance } from 'i18next'

const en = {
  locked: 'Start the app with the audiobook-client command, or open the whole address that it printed.',
  elsewhere: 'The app is open in another window.',
  stopped: 'The app has stopped. Start it again, and this window will carry on.',
  useHere: 'Use it here',
}

const de: typeof en = {
  locked:
    'Starte die App mit dem Befehl audiobook-client oder öffne die ganze Adresse, die er ausgegeben hat.',
  elsewhere: 'Die App ist in einem anderen Fenster geöffnet.',
  stopped: 'Die App wurde beendet. Starte sie neu, dann geht es in diesem Fenster weiter.',
  useHere: 'Hier verwenden',
}

const SHEET =
  'box-sizing:border-box;width:100vw;height:100vh;max-width:none;max-height:none;border:0;padding:24px;' +
  'display:grid;place-content:center;justify-items:center;gap:8px;text-align:center;font:18px/1.5 system-ui;' +
  'color-scheme:light dark;background:light-dark(#F1F2F3,#131416);color:light-dark(#1A1B1E,#ECEDEF)'
const BUTTON =
  'min-height:48px;padding:0 24px;border:0;border-radius:6px;font:600 16px system-ui;cursor:pointer;' +
  'background:light-dark(#7A1F2B,#EE9AA0);color:light-dark(#FFFFFF,#2B0A0E)'

/** Covers the page while it has no host, which is also when the app's own screens cannot run. Returns its removal. */
export function showNotice(name: 'locked' | 'elsewhere' | 'stopped', onUseHere?: () => void): () => void {
  const words = createInstance({
    lng: navigator.language,
    fallbackLng: 'en',
    initAsync: false,
    resources: { en: { translation: en }, de: { translation: de } },
  })
  void words.init()
  const say = (key: keyof typeof en) =>
    String(words.getResource(words.resolvedLanguage ?? 'en', 'translation', key))

  const dialog = document.createElement('dialog')
  dialog.style.cssText = SHEET
  dialog.ariaLabel = say(name)
  dialog.oncancel = (event) => event.preventDefault()
  dialog.append(Object.assign(document.createElement('p'), { textContent: say(name) }))
  if (onUseHere) {
    const button = Object.assign(document.createElement('button'), { textContent: say('useHere') })
    button.style.cssText = BUTTON
    button.onclick = onUseHere
    dialog.append(button)
  }
  document.body.appendChild(dialog).showModal()
  return () => dialog.remove()
}
