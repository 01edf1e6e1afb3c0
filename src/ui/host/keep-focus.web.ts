const MINI_PLAYER = '[role="region"]'

const lastFocused = new WeakMap<HTMLElement, { control: HTMLElement; name: string | null }>()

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

/** A list reuses its controls for other items, so the one that had the focus is looked up by its name. */
function lastFocusedIn(area: HTMLElement): HTMLElement | undefined {
  const last = lastFocused.get(area)
  if (!last || last.control === area) return undefined
  const visible = [last.control, ...area.querySelectorAll('button')].filter((control) =>
    control.checkVisibility(),
  )
  // A name also changes with the state, as Play does.
  return (
    visible.find(({ ariaLabel }) => ariaLabel === last.name) ??
    visible.find((control) => control === last.control)
  )
}

/** Gives a screen its focus back when it is shown, and follows it from then on. */
export function keepFocus(area: unknown) {
  if (!(area instanceof HTMLElement)) return () => {}
  const refocus = () => (lastFocusedIn(area) ?? startOf(area)).focus({ preventScroll: true })
  const renames = new MutationObserver(([rename]) => {
    if (rename?.target !== document.activeElement) return
    refocus()
    remember()
  })
  const remember = () => {
    const control = document.activeElement
    if (!(control instanceof HTMLElement && (area.contains(control) || control.closest(MINI_PLAYER)))) return
    lastFocused.set(area, { control, name: control.ariaLabel })
    renames.disconnect()
    if (control.matches('main button')) renames.observe(control, { attributeFilter: ['aria-label'] })
  }

  document.addEventListener('focusin', remember)
  // Focus that is still on something visible, such as a tab, stays there.
  const focused = document.activeElement
  if (focused === document.body || !focused?.checkVisibility()) refocus()
  return () => {
    document.removeEventListener('focusin', remember)
    renames.disconnect()
  }
}
