/** For work on names, of which a library has far fewer than books. */
export function memoized<Result>(compute: (name: string) => Result): (name: string) => Result {
  const results = new Map<string, Result>()
  return (name) => {
    const result = results.get(name) ?? compute(name)
    results.set(name, result)
    return result
  }
}
