// Loaded into the real server before its own code.
import { createRequire } from 'node:module'
import { Socket } from 'node:net'

const DIRECTORY = 'https://itunes.apple.com'
const axios = createRequire(`${process.cwd()}/`)('axios')

axios.interceptors.request.use((request) => ({
  ...request,
  url: request.url.replace(DIRECTORY, process.env.LOOPBACK_ORIGIN),
}))

// Whatever else the server may want from outside fails before any name is looked up.
const { connect } = Socket.prototype
Socket.prototype.connect = function (...parts) {
  const [{ host }] = parts.flat()
  if (host !== '127.0.0.1') throw new Error(`This server may not reach ${host}`)
  return connect.apply(this, parts)
}
