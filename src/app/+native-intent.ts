/** On Android the return from single sign-on also arrives as a link. It belongs to the sign-in, not to a screen. */
export function redirectSystemPath({ path }: { path: string }): string | null {
  return /^(\w+:\/)?\/oauth\b/.test(path) ? null : path
}
