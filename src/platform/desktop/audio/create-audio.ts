import type { Audio } from '@/core/ports'
import { withItemTime } from '../../transcode/with-item-time'
import type { HostLink } from '../host-link'
import { createEngine } from './engine'

export const createAudio = (link: HostLink): Audio =>
  withItemTime(createEngine(link), ({ uri }, request) => fetch(uri, request))
