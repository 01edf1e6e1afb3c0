const WINDOWS_DEVICE = /^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i

/** Windows takes a file or folder called CON or NUL for a device, whatever its extension. */
export const avoidDeviceName = (name: string) => name.replace(WINDOWS_DEVICE, '$1_')
