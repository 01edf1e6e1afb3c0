import * as v from 'valibot'

export const TITLE_SORTS = [
  'title',
  'author',
  'surname',
  'added',
  'year',
  'length',
  'played',
  'random',
] as const
export type TitleSort = (typeof TITLE_SORTS)[number]

export const FACETS = ['genre', 'tag', 'length', 'year', 'language'] as const
export type Facet = (typeof FACETS)[number]

export const STATUSES = ['not-started', 'in-progress', 'finished'] as const

const facetValue = v.optional(v.nullable(v.string()), null)

export const filterSchema = v.object({
  status: v.optional(v.nullable(v.picklist(STATUSES)), null),
  downloaded: v.optional(v.boolean(), false),
  genre: facetValue,
  tag: facetValue,
  length: facetValue,
  year: facetValue,
  language: facetValue,
})

export const orderSchema = v.object({
  sort: v.optional(v.picklist(TITLE_SORTS), 'title'),
  descending: v.optional(v.boolean(), false),
  /** Decides the random order, which therefore stays until it is asked for again. */
  seed: v.optional(v.number(), 0),
})

/** All that is set must hold. */
export type TitleFilter = v.InferOutput<typeof filterSchema>
export type TitleOrder = v.InferOutput<typeof orderSchema>

export interface TitlesView {
  order: TitleOrder
  filter: TitleFilter
  text: string
}

export const NO_FILTER: TitleFilter = v.getDefaults(filterSchema)

export const isFiltering = (filter: TitleFilter) => Object.values(filter).some(Boolean)

/** Dates start with the latest, and all else from the bottom. */
export function orderBy(sort: TitleSort, seed = 0): TitleOrder {
  return { sort, descending: sort === 'added' || sort === 'year' || sort === 'played', seed }
}
