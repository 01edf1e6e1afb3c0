import { Literata_600SemiBold } from '@expo-google-fonts/literata/600SemiBold'
import { FontDisplay, loadAsync } from 'expo-font'
import type { Host } from './contract'
import { keepFocus } from './keep-focus.web'

const TAKES_ALL_KEYS = 'input, textarea, select'
const TAKES_SPACE = 'button, [role="tab"], [role="switch"], [role="radio"], [role="checkbox"]'

const page = document.documentElement

export const host: Host = {
  isDesktop: true,
  hasKeyboard: true,
  hasPointer: true,
  hasVolumeButtons: false,
  backBehavior: 'fullHistory',
  serifFamily: 'Literata, Georgia, serif',
  textScale: parseFloat(getComputedStyle(page).fontSize) / 16 || 1,
  loadFonts() {
    // Titles stay in the fallback serif if the file does not arrive.
    loadAsync('Literata', { uri: Literata_600SemiBold, display: FontDisplay.SWAP }).catch(() => {})
  },
  applyTheme({ colors, dark }, choice) {
    const windowStyle =
      choice === 'system'
        ? { background: '', colorScheme: '' }
        : { background: colors.ground, colorScheme: dark ? 'dark' : 'light' }
    Object.assign(page.style, windowStyle)
    // public/index.html reads it, before the first frame.
    localStorage.setItem('window-style', JSON.stringify(windowStyle))
    page.style.setProperty('--focus', colors.accent)
    page.style.setProperty('--track', colors.track)
    for (const meta of document.querySelectorAll('meta[name="theme-color"]'))
      meta.setAttribute('content', colors.ground)
  },
  setLanguage(language) {
    page.lang = language
  },
  setTitle(title) {
    document.title = title
  },
  noteTab(pathname, tabPath) {
    // public/index.html reads it, before the router starts.
    sessionStorage.setItem('tab', JSON.stringify({ pathname, tabPath }))
  },
  keepFocus,
  openLink: async (url) => window.open(url, '_blank', 'noopener,noreferrer'),
  giveHaptic() {},
  announce() {},
  onShortcut(listener) {
    // A button clicked with the mouse keeps the focus, but its owner does not expect Space to press it.
    let usesKeyboard = false
    const onPointerDown = () => (usesKeyboard = false)
    const onTab = (event: KeyboardEvent) => (usesKeyboard ||= event.key === 'Tab')

    function onKeyDown(event: KeyboardEvent) {
      const { key, target } = event
      if (event.defaultPrevented || event.ctrlKey || event.metaKey || event.altKey) return
      if (document.querySelector('[aria-modal="true"]')) return
      if (target instanceof Element) {
        if (target.closest(TAKES_ALL_KEYS)) return
        if (key === ' ' && usesKeyboard && target.closest(TAKES_SPACE)) return
        if (key.startsWith('Arrow') && target.closest('[role="slider"]')) return
        if (key.startsWith('Arrow') && usesKeyboard && target.closest('main [role="tablist"]')) return
      }
      if (!listener({ key, shift: event.shiftKey, repeat: event.repeat })) return
      event.preventDefault()
      event.stopPropagation()
    }

    const listening = new AbortController()
    const options = { capture: true, signal: listening.signal }
    window.addEventListener('pointerdown', onPointerDown, options)
    window.addEventListener('keydown', onTab, options)
    window.addEventListener('keydown', onKeyDown, options)
    return () => listening.abort()
  },
}
