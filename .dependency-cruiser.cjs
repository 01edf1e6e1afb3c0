const forbid = (name, comment, from, to) => ({ name, comment, severity: 'error', from, to })
const layer = (name) => `^src/${name}/`

/** Each of the named folders or files may import only those before it. */
const inOrder = (root, names) =>
  names
    .slice(0, -1)
    .map((name, index) =>
      forbid(
        `${root}/${name}-imports-downward`,
        'Folders depend one way.',
        { path: `^${root}/${name}[/.]` },
        { path: `^${root}/(${names.slice(index + 1).join('|')})[/.]` },
      ),
    )

/** The same, and no folder may be left out. */
const allInOrder = (root, names) => [
  ...inOrder(root, names),
  forbid(
    `${root}-folders-are-listed`,
    'A new folder takes a place in the order.',
    { path: `^${root}/[^/]+/`, pathNot: `^${root}/(${names.join('|')})/` },
    {},
  ),
]

// prettier-ignore
const CORE = [
  'model', 'async', 'ports', 'time', 'log', 'store', 'settings', 'foundation',
  'api', 'connection', 'cache', 'accounts', 'sign-in',
  'sync', 'progress', 'bookmarks', 'playlists', 'stats',
  'catalogue', 'downloads', 'podcasts', 'browse', 'items',
  'playback', 'new-episodes', 'automatic-downloads', 'trips', 'shared-state', 'restore', 'car',
]

// prettier-ignore
const DOWNLOADS = [
  'contract', 'rows', 'transfer', 'context', 'server-file',
  'disk', 'metadata', 'documents', 'queue', 'removal', 'found', 'carry-over', 'commands',
]

// prettier-ignore
const HOST = [
  'product', 'errors', 'protocol', 'demo', 'storage', 'secrets', 'system',
  'http', 'relay', 'downloads', 'window-link', 'endpoints', 'start-host', 'command',
]

// prettier-ignore
const STAND_IN = [
  'library', 'options', 'media', 'state', 'wire', 'activity',
  'control', 'demo', 'faults', 'routes', 'stand-in', 'network',
]

module.exports = {
  forbidden: [
    forbid('no-cycles', 'Imports run one way, those of types too.', {}, { circular: true }),
    forbid('no-unresolved', 'Every import must exist.', {}, { couldNotResolve: true }),
    forbid(
      'core-stands-alone',
      'The core knows no screen or platform.',
      { path: layer('core') },
      {
        pathNot: [layer('core'), '^node_modules/(nanostores|valibot|htmlparser2)/'],
      },
    ),
    ...allInOrder('src/core', CORE),
    ...allInOrder('desktop', HOST),
    ...allInOrder('demo-server', STAND_IN),
    ...inOrder('src/core/catalogue', ['listing', 'contract', 'copy', 'details']),
    ...inOrder('src/core/downloads', DOWNLOADS),
    ...inOrder('src/core/browse', ['search', 'titles', 'home']),
    ...inOrder('src/core/playback', ['sources', 'transitions', 'up-next', 'sound', 'sleep', 'drift']),
    ...inOrder('src', ['hooks', 'components', 'features', 'app']),
    forbid(
      'one-wiring',
      'Only the runtime builds a core.',
      { path: '^src/', pathNot: '^src/runtime' },
      { path: '^src/core/create-core', dependencyTypesNot: ['type-only'] },
    ),
    forbid(
      'runtime-at-the-top',
      'Screens get the core from the context.',
      { path: '^src/', pathNot: '^src/(app/_layout|runtime)' },
      { path: '^src/runtime' },
    ),
    forbid(
      'car-draws-no-screen',
      'It runs with no screen mounted.',
      { path: layer('car') },
      { pathNot: [layer('(car|core)'), '^src/i18n/index', '^node_modules/nanostores/'] },
    ),
    forbid(
      'routes-only-mount',
      'A route combines screens and holds no logic.',
      { path: layer('app') },
      { path: layer('(core|hooks|components|ui|i18n)') },
    ),
    forbid(
      'screens-never-touch-a-port',
      'Screens go through the services.',
      { path: layer('(features|components|hooks)') },
      { path: layer('core/ports') },
    ),
    forbid(
      'ui-through-its-index',
      'The index is the list of parts that a screen may use.',
      { path: layer('(app|features|components|hooks)') },
      { path: layer('(ui|i18n)'), pathNot: '^src/(ui|i18n)/index' },
    ),
    forbid(
      'platform-files-in-their-place',
      'Only adapters and the design system have a file per platform.',
      { path: '^src/.*\\.(web|native|ios|android)\\.tsx?$', pathNot: layer('(platform|ui)') },
      {},
    ),
    forbid(
      'phone-and-desktop-apart',
      'Neither bundle holds the adapters of the other.',
      { path: '^src/platform/(phone|desktop)/' },
      { path: layer('platform/(phone|desktop)'), pathNot: '^src/platform/$1/' },
    ),
    forbid(
      'ui-knows-no-core',
      'The design system is plain parts.',
      { path: layer('(ui|i18n)') },
      {
        path: '^src/',
        pathNot: layer('(ui|i18n)'),
      },
    ),
    forbid(
      'features-stay-apart',
      'Routes combine features.',
      { path: '^src/features/([^/]+)/' },
      {
        path: layer('features'),
        pathNot: '^src/features/$1/',
      },
    ),
    forbid('routes-on-top', 'Nothing imports a route.', { pathNot: layer('app') }, { path: layer('app') }),
    forbid(
      'screens-never-call-the-server',
      'Screens read local state.',
      { path: layer('(app|features|components|hooks)') },
      {
        path: [layer('core/api'), '^node_modules/socket.io-client/'],
        pathNot: '^src/core/api/errors',
        dependencyTypesNot: ['type-only'],
      },
    ),
    forbid(
      'platform-through-runtime',
      'Only the runtime picks adapters.',
      { pathNot: [layer('platform'), '^src/runtime'] },
      {
        path: layer('platform'),
      },
    ),
    forbid(
      'adapters-only-translate',
      'Adapters see the ports and what those are built on.',
      { path: layer('platform') },
      {
        path: '^src/',
        pathNot: [layer('platform'), layer('core/(ports|async|model)')],
      },
    ),
    forbid(
      'app-ships-no-node-code',
      'The app shares only the wire protocol with the host.',
      { path: '^src/' },
      {
        path: '^(desktop|demo-server|test|bench|scripts)/',
        pathNot: '^desktop/protocol',
      },
    ),
    forbid(
      'host-holds-no-rules',
      'The host sees only the ports and the helpers for promises.',
      { path: '^(desktop|demo-server)/' },
      {
        path: '^src/',
        pathNot: layer('core/(ports|async)'),
      },
    ),
  ],
  options: {
    exclude: '\\.test\\.tsx?$',
    doNotFollow: 'node_modules',
    tsPreCompilationDeps: true,
    tsConfig: { fileName: 'tsconfig.json' },
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'react-native', 'node', 'default'],
    },
  },
}
