/** Leaves the active account sharing its Up Next and speeds between devices. */
export async function startSharing(world, device) {
  device.core.sharedState.choose(device.core.accounts.activeId.get(), true)
  await world.wait(5)
}
