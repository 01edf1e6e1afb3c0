import { useState } from 'react'

/** A form's values: what is saved now, under whatever the listener has changed. */
export function useFormValues<Values extends object>(saved: Values) {
  const [changes, setChanges] = useState<Partial<Values>>({})
  const differs = ([name, value]: [string, unknown]) =>
    JSON.stringify(value) !== JSON.stringify(saved[name as keyof Values])
  const onlyDiffering = (all: Partial<Values>) =>
    Object.fromEntries(Object.entries(all).filter(differs)) as Partial<Values>
  const differing = onlyDiffering(changes)
  return {
    values: { ...saved, ...changes },
    changes: differing,
    isDirty: Object.keys(differing).length > 0,
    change: (part: Partial<Values>) => setChanges((before) => onlyDiffering({ ...before, ...part })),
  }
}
