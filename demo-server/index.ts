export type { Feed, FeedEpisode } from './library/directory'
export { type RunningStandIn, type StartOptions, startStandIn } from './network/start'
export { ACCOUNTS, DEMO_ACCOUNT } from './options'
export { createStandIn } from './stand-in'
