import * as v from 'valibot'

// The server passes on whatever a feed or a file's tags say, as text.

const leadingNumber = v.fallback(
  v.optional(
    v.pipe(v.union([v.string(), v.number()]), v.transform(String), v.transform(parseFloat), v.finite()),
  ),
  undefined,
)

export const numberingFields = { season: leadingNumber, episode: leadingNumber }

export const numberingOf = ({ season, episode }: { season?: number; episode?: number }) => ({
  ...(season !== undefined && { season }),
  ...(episode !== undefined && { number: episode }),
})

export const isSerialType = (showType: string | null) => showType?.trim().toLowerCase() === 'serial'
