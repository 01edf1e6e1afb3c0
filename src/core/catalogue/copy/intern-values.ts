import type { ItemSummary } from '../../model/item'

/** Gives an item the very names and lists that earlier items hold, so that a library holds each only once. */
export function createInterner(): (item: ItemSummary) => void {
  const texts = new Map<string, string>()
  const lists = new Map<string, string[]>()
  const noSeries: ItemSummary['series'] = []

  function shared<Value>(known: Map<string, Value>, key: string, value: Value): Value {
    const found = known.get(key)
    if (found === undefined) known.set(key, value)
    return found ?? value
  }
  const text = (value: string) => shared(texts, value, value)
  const list = (values: string[]) => shared(lists, values.join('\0'), values)

  return (item) => {
    item.libraryId = text(item.libraryId)
    item.authors = list(item.authors)
    item.narrators = list(item.narrators)
    item.genres = list(item.genres)
    if (item.tags) item.tags = list(item.tags)
    if (item.language) item.language = text(item.language)
    if (item.series.length === 0) item.series = noSeries
    for (const entry of item.series) entry.name = text(entry.name)
  }
}
