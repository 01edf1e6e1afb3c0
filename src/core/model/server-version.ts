export const OLDEST_SERVER = { major: 2, minor: 26 }

export function isOlder(version: string, than: { major: number; minor: number }): boolean {
  const [major = 0, minor = 0] = version.match(/\d+/g)?.map(Number) ?? []
  return (major - than.major || minor - than.minor) < 0
}
