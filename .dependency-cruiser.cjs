// The architecture's import rules. `npm test -- imports` checks them.
const MOBILE_LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'context',
  'services',
  'utils',
  'styles',
  'config',
];
const SCREEN_AREAS = [
  'inbox',
  'home',
  'settings',
  'account',
  'pass',
  'boarding',
  'events',
  'community',
  'explore',
  'runs',
  'rewards',
];

const forbid = (name, comment, from, to) => ({ name, comment, severity: 'error', from, to });

const oneWayRules = (parent, folders) =>
  folders
    .slice(1)
    .map((folder, index) =>
      forbid(
        `one-way-${folder}`,
        `A folder imports only those to its right: ${folders.join(' > ')}.`,
        { path: `^${parent}/${folder}/` },
        { path: `^${parent}/(${folders.slice(0, index + 1).join('|')})/` },
      ),
    );

module.exports = {
  forbidden: [
    forbid('no-cycles', 'No import runs in a circle.', {}, { circular: true }),
    forbid('resolvable', 'Every relative import exists.', {}, { couldNotResolve: true, path: '^\\.' }),
    ...oneWayRules('apps/mobile/src', MOBILE_LAYERS),
    ...oneWayRules('apps/mobile/src/screens', SCREEN_AREAS),
    forbid(
      'first-screens-stay-small',
      "Welcome, Home and Pass load before a browser draws: no sheet, form or schema. Use the contract's /client.",
      { path: '^apps/mobile/src/(navigation/screens/first|context/startup)\\.js$' },
      {
        path: 'node_modules/(react-native-(reanimated|gesture-handler)|react-hook-form)/|^packages/contract/src/index',
        reachable: true,
      },
    ),
    forbid(
      'rules-import-nothing',
      'The rules are pure functions that run on the phone and on the server.',
      { path: '^packages/rules/src/' },
      { pathNot: '^packages/rules/src/' },
    ),
    forbid(
      'packages-import-no-app',
      'A shared package knows none of its users.',
      { path: '^packages/[^/]+/src/' },
      { path: '^apps/' },
    ),
    forbid(
      'apps-stay-apart',
      'Apps share code through packages only.',
      { path: '^apps/([^/]+)/src/' },
      { path: '^apps/', pathNot: '^apps/$1/' },
    ),
    forbid(
      'features-meet-through-index',
      "A server feature meets another only through that one's index.js.",
      { path: '^apps/server/src/features/([^/]+)/' },
      { path: '^apps/server/src/features/', pathNot: ['^apps/server/src/features/($1/|[^/]+/index\\.js$)'] },
    ),
    forbid(
      'platform-imports-no-feature',
      'The platform and the readers of track files lie under the features.',
      { path: '^apps/server/src/(platform|trackFiles)/' },
      { path: '^apps/server/src/features/' },
    ),
    forbid(
      'server-ships-complete',
      "An installed server has only the root package's dependencies.",
      { path: '^apps/server/(src|migrations)/' },
      { dependencyTypes: ['npm-dev', 'npm-no-pkg'] },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^apps/[^/]+/(dist|\\.expo|\\.cache)/' },
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default'],
      mainFields: ['module', 'main'],
      extensions: ['.js', '.jsx', '.json', '.native.js', '.web.js'],
    },
  },
};
