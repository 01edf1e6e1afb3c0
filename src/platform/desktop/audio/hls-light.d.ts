// The light build has the full one's interface, and ships no types of its own.
declare module 'hls.js/light' {
  export { default } from 'hls.js'
}
