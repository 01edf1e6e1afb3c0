const FRAME_SYNC = 0xff
const isControlByte = (byte: number) => byte < 0x09 || (byte > 0x0d && byte < 0x20)

/**
 * Tells audio and pictures from a proxy's page or a JSON error. It looks for bytes that text never has,
 * since a list of known formats would refuse the many MP3 files that begin with padding.
 */
export function looksLikeMedia(head: Uint8Array): boolean {
  return head[0] === FRAME_SYNC || head.some(isControlByte)
}
