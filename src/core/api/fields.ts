import * as v from 'valibot'

// A value of the wrong type counts as absent, so that one odd field does not cost the whole reply.

const measure = v.pipe(v.number(), v.finite(), v.minValue(0))
export const amount = v.fallback(measure, 0)
export const optionalNumber = v.fallback(v.nullable(v.pipe(v.number(), v.finite())), null)
export const text = v.fallback(v.string(), '')
export const flag = v.fallback(v.boolean(), false)
export const uncheckedList = v.fallback(v.array(v.unknown()), [])

/** Leaves out the entries that do not fit. The list must be there: a reply without it never reads as "nothing". */
export function listOf<Entry>(schema: v.GenericSchema<unknown, Entry>) {
  return v.pipe(
    v.array(v.fallback(v.nullable(schema), null)),
    v.transform((entries) => entries.filter((entry) => entry !== null)),
  )
}

/** For a list that counts as empty when it is missing. */
export function optionalListOf<Entry>(schema: v.GenericSchema<unknown, Entry>) {
  return v.fallback(listOf(schema), () => [])
}

/** Null when the input does not fit. */
export function readAs<Value>(schema: v.GenericSchema<unknown, Value>, input: unknown): Value | null {
  const parsed = v.safeParse(schema, input)
  return parsed.success ? parsed.output : null
}
