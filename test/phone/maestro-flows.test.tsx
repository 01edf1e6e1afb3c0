import { readdirSync } from 'node:fs'
import { flowValues, library, runJourney } from '../device/journey'
import { runMaestroFlow } from './support/maestro'
import { launchPhone } from './support/phone'

const ADDRESS = 'http://127.0.0.1:13378'
const FLOWS = 'test/device/flows'

test('every name in the Maestro flows is on the screen when they look for it, and their journey holds', async () => {
  const phone = await launchPhone({ library: {}, user: null, url: null })
  const ran: string[] = []
  await runJourney(phone.addServer(ADDRESS, { library }), {
    until: phone.until,
    async runFlow(name) {
      ran.push(`${name}.yaml`)
      await runMaestroFlow(phone, `${FLOWS}/${name}.yaml`, flowValues(ADDRESS))
    },
  })
  expect(ran.sort()).toEqual(readdirSync(FLOWS).sort())
})
