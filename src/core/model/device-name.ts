export const MAX_DEVICE_NAME_LENGTH = 40

/** The server would drop whatever stands between angle brackets. */
export const cleanDeviceName = (typed: string) =>
  [...typed.replace(/[<>\s]+/g, ' ').trim()].slice(0, MAX_DEVICE_NAME_LENGTH).join('').trim()
