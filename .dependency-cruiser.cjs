const forbid = (name, comment, from, to) => ({ name, comment, severity: 'error', from, to })
const layer = (name) => `^src/${name}/`

module.exports = {
  forbidden: [
    forbid(
      'no-cycles',
      'Imports run one way.',
      {},
      { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
    ),
    forbid('no-unresolved', 'Every import must exist.', {}, { couldNotResolve: true }),
    forbid(
      'core-stands-alone',
      'The core knows no screen or platform.',
      { path: layer('core') },
      {
        pathNot: [layer('core'), '^node_modules/(nanostores|valibot|tinybase|ofetch)/'],
      },
    ),
    forbid(
      'model-is-pure',
      'The model imports no service.',
      { path: layer('core/model') },
      {
        path: '^src/',
        pathNot: layer('core/model'),
      },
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
    forbid(
      'bindings-below-features',
      'Features use bindings.',
      { path: layer('bindings') },
      {
        path: layer('features'),
      },
    ),
    forbid('routes-on-top', 'Nothing imports a route.', { pathNot: layer('app') }, { path: layer('app') }),
    forbid(
      'screens-never-call-the-server',
      'Screens read local state.',
      { path: layer('(app|features|bindings)') },
      {
        path: [layer('core/api'), '^node_modules/(ofetch|socket.io-client)/'],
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
      'Adapters see ports and the model.',
      { path: layer('platform') },
      {
        path: '^src/',
        pathNot: [layer('platform'), layer('core/(ports|model)')],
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
      'The host sees only the ports.',
      { path: '^(desktop|demo-server)/' },
      {
        path: '^src/',
        pathNot: layer('core/ports'),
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
