export function safeLink(address: string | undefined) {
  const trimmed = address?.trim() ?? ''
  return /^(https?:\/\/|mailto:)[^\s]/i.test(trimmed) ? trimmed : undefined
}
