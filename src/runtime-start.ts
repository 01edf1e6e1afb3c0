import { showInCar } from './car/show-in-car'
import { createCore, type Core } from './core/create-core'
import { createPorts } from './platform/create-ports'

export async function startCore(): Promise<Core> {
  const ports = await createPorts()
  const core = await createCore(ports)
  if (ports.car) showInCar(core, ports.car)
  return core
}
