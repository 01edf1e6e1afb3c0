const ITEM = 'window-key'

/**
 * The host's key for this window, taken from the address before the router sees it. It is kept per origin and
 * not in a cookie, which every other port on this machine would be sent.
 */
export function takeWindowKey(): string | null {
  const given = /^#key=(\w+)$/.exec(location.hash)?.[1]
  if (given) {
    localStorage.setItem(ITEM, given)
    history.replaceState(history.state, '', location.pathname + location.search)
  }
  // Pasting the address into a page that is already open changes only the fragment.
  addEventListener('hashchange', ({ newURL }) => {
    const pasted = /#key=(\w+)$/.exec(newURL)?.[1]
    if (!pasted) return
    localStorage.setItem(ITEM, pasted)
    location.reload()
  })
  return localStorage.getItem(ITEM)
}
