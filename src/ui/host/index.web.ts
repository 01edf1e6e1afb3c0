import { Literata_600SemiBold } from '@expo-google-fonts/literata/600SemiBold'
import { FontDisplay, loadAsync } from 'expo-font'
import type { Host } from './contract'

const TAKES_ALL_KEYS = 'input, textarea, select'
const TAKES_SPACE = 'button, [role="tab"], [role="switch"], [role="radio"], [role="checkbox"]'
const MINI_PLAYER = '[role="region"]'

const page = document.documentElement
const lastFocused = new WeakMap<HTMLElement, HTMLElement>()

/** Makes a screen itself take the focus: a screen reader says its title, and Tab goes on from its top. */
function startOf(area: HTMLElement) {
  area.tabIndex = -1
  area.role ??= 'group'
  area.ariaLabel = document.title
  area.style.outline = 'none'
  const restore = () => ['tabindex', 'aria-label'].forEach((name) => area.removeAttribute(name))
  area.addEventListener('blur', restore, { once: true })
  return area
}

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
  applyTheme({ colors }) {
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
  keepFocus(area) {
    if (!(area instanceof HTMLElement)) return () => {}
    // Focus that is still on something visible, such as a tab, stays there.
    const focused = document.activeElement
    if (focused === document.body || !focused?.checkVisibility()) {
      const last = lastFocused.get(area)
      const next = last !== area && last?.checkVisibility() ? last : startOf(area)
      next.focus({ preventScroll: true })
    }
    function remember({ target }: FocusEvent) {
      if (!(area instanceof HTMLElement && target instanceof HTMLElement)) return
      if (area.contains(target) || target.closest(MINI_PLAYER)) lastFocused.set(area, target)
    }
    document.addEventListener('focusin', remember)
    return () => document.removeEventListener('focusin', remember)
  },
  openLink: async (url) => window.open(url, '_blank', 'noopener,noreferrer'),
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
