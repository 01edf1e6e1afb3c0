import { FOLDERS } from '../state/catalogue'
import type { Item, MediaType } from '../state/model'
import { FINISHED_WITHIN_SEC } from '../state/progress'
import type { State } from '../state/state'
import { folderId, rowJson } from '../wire/item'
import { seriesId } from '../wire/metadata'
import { type Call, json, paging, refuse, router } from './http'
import { parseFilter, queryItems } from './item-query'

const TYPES: MediaType[] = ['book', 'podcast']

export const libraryTypeOf = (c: Call, id = c.req.param('id')) =>
  TYPES.find((type) => c.env.state.libraryIds[type] === id) ?? refuse(404, 'Library not found')

export function libraryJson(state: State, type: MediaType) {
  const id = state.libraryIds[type]
  return {
    id,
    name: type === 'book' ? 'Audiobooks' : 'Podcasts',
    folders: [
      { id: folderId(state, type), fullPath: FOLDERS[type], libraryId: id, addedAt: state.createdAtMs },
    ],
    displayOrder: TYPES.indexOf(type) + 1,
    icon: 'database',
    mediaType: type,
    provider: type === 'book' ? 'google' : 'itunes',
    settings: {
      coverAspectRatio: 1,
      disableWatcher: false,
      autoScanCronExpression: null,
      ...(type === 'podcast' && { podcastSearchRegion: state.settings.podcastSearchRegion }),
      markAsFinishedPercentComplete: null,
      markAsFinishedTimeRemaining: FINISHED_WITHIN_SEC,
      ...state.settings.finishRule,
    },
    lastScan: state.createdAtMs,
    lastScanVersion: state.settings.version,
    createdAt: state.createdAtMs,
    lastUpdate: state.createdAtMs,
  }
}

function listedRow(state: State, item: Item, filteredSeriesId: string | undefined): unknown {
  const row = rowJson(state, item)
  if (item.mediaType === 'podcast') return row
  const entry =
    filteredSeriesId && item.series?.find(({ name }) => seriesId(state, name) === filteredSeriesId)
  if (entry) {
    Object.assign(row.media.metadata, {
      series: { id: filteredSeriesId, name: entry.name, sequence: entry.sequence ?? null },
    })
  }
  return item.patchRow ? item.patchRow(row) : row
}

export const libraryRoutes = router()
  .get('/libraries', (c) => json(c, { libraries: TYPES.map((type) => libraryJson(c.env.state, type)) }))
  .get('/libraries/:id/items', (c) => {
    const { state } = c.env
    const mediaType = libraryTypeOf(c)
    const { limit, page, cutOrAll } = paging(c)
    const { sort, filter, include = '' } = c.req.query()
    const desc = c.req.query('desc') === '1'
    const all = queryItems(state, c.var.user, mediaType, {
      sort,
      desc,
      filter,
      url: new URL(c.req.url).search,
    })
    const { group, value } = parseFilter(filter)
    return json(c, {
      results: cutOrAll(all).map((item) => listedRow(state, item, group === 'series' ? value : undefined)),
      total: all.length,
      limit,
      page,
      sortBy: sort,
      sortDesc: desc,
      filterBy: filter,
      mediaType,
      minified: c.req.query('minified') === '1',
      collapseseries: false,
      include,
      offset: page * limit,
    })
  })
