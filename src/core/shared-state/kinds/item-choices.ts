import * as v from 'valibot'
import { itemKeyOf, type ItemRef } from '../../model/refs'
import type { SavedPlayback } from '../../playback/saved-playback'
import type { SoundChoices } from '../../playback/sound/sound-choices'
import { orderSchema, type ShowPreferences } from '../../podcasts/show-preferences'
import { speedSchema } from '../../settings/settings'
import type { Rows } from '../../store/table'
import type { Kind } from './kind'

export interface ItemChoices {
  shows: ShowPreferences
  speeds: Pick<SavedPlayback, 'speeds' | 'saveSpeed'>
  soundChoices: SoundChoices
}

interface Choices<Row> {
  /** By `itemKeyOf(ref)`. */
  rows: Rows<Row>
  change(ref: ItemRef, change: Partial<NoInfer<Row>>): void
}

/** Each field is an entry of its own, so that two devices can change different ones. `usual` is not shared. */
function choiceKind<Row, Field extends keyof Row & string>(
  { rows, change }: Choices<Row>,
  field: Field,
  schema: v.GenericSchema<unknown, Row[Field]>,
  usual?: Row[Field],
): Kind<Row[Field]> {
  function read(accountId: string) {
    const prefix = itemKeyOf({ accountId, itemId: '' })
    const values = new Map<string, Row[Field]>()
    for (const id of rows.ids()) {
      const value = rows.get(id)?.[field]
      if (id.startsWith(prefix) && value !== undefined && value !== usual)
        values.set(id.slice(prefix.length), value)
    }
    return values
  }

  return {
    name: field,
    schema,
    joinsAsOldest: true,
    watch: rows.watchAll,
    read,
    write(accountId, values) {
      const before = read(accountId)
      for (const itemId of new Set([...before.keys(), ...values.keys()])) {
        const value = values.get(itemId) ?? usual
        if (value === undefined || value === before.get(itemId)) continue
        const changed: Partial<Row> = {}
        changed[field] = value
        change({ accountId, itemId }, changed)
      }
    },
  }
}

const amount = v.pipe(v.number(), v.finite(), v.minValue(0))

/** A kind is named after its field, so renaming one of these fields needs the old name here. */
export function itemChoiceKinds({ shows, speeds, soundChoices }: ItemChoices): Kind[] {
  const speedChoices: Choices<{ speed: number }> = {
    rows: speeds.speeds,
    change: (ref, { speed }) => speed && speeds.saveSpeed(ref, speed),
  }
  return [
    choiceKind(speedChoices, 'speed', speedSchema),
    choiceKind(shows, 'order', orderSchema, 'own'),
    choiceKind(shows, 'autoDownloadCount', v.pipe(amount, v.integer()), 0),
    choiceKind(shows, 'skipStartSec', amount, 0),
    choiceKind(shows, 'skipEndSec', amount, 0),
    choiceKind(soundChoices, 'voiceBoost', v.boolean(), false),
    choiceKind(soundChoices, 'shortSilences', v.boolean(), false),
  ]
}
