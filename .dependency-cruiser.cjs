/** Each layer may import those after it, and none before. Names in one step may import each other. */
const LAYERS = {
  frontend: ['app', 'components', 'hooks', 'store', 'sync|photos|drafts|exports', 'database|api', 'platform'],
  'backend/src': ['routes', 'controllers', 'services', 'models|storage|vision|writers'],
};

const downwardsOnly = Object.entries(LAYERS).flatMap(([root, layers]) =>
  layers.slice(1).map((layer, index) => ({
    name: `${root}/${layer} imports no layer above it`,
    from: { path: `^${root}/(${layer})/` },
    // A download that the platform makes itself fails with the API's own error.
    to: { path: `^${root}/(${layers.slice(0, index + 1).join('|')})/`, pathNot: '^frontend/api/failure.ts$' },
  })),
);

const packages = (names) => `(^|/)node_modules/(${names})/`;

const rules = [
  ...downwardsOnly,
  {
    name: 'core needs nothing but zod',
    from: { path: '^core/src/' },
    to: { pathNot: ['^core/src/', packages('zod')] },
  },
  { name: 'the app does not import the server', from: { path: '^frontend/' }, to: { path: '^backend/' } },
  { name: 'the server does not import the app', from: { path: '^backend/' }, to: { path: '^frontend/' } },
  { name: 'no source imports a test', from: {}, to: { path: '^(core|backend|frontend)/test/|^e2e/' } },
  {
    name: 'background work knows no React',
    from: { path: '^frontend/(sync|photos|drafts|exports|database|api)/' },
    to: { path: packages('react|react-native|react-redux|expo-router') },
  },
  {
    name: 'the kit knows no records',
    from: { path: '^frontend/components/ui/' },
    to: { path: '^core/|^frontend/(database|sync|photos|drafts|exports)/|^frontend/components/(?!ui/)' },
  },
  {
    name: 'controllers do not query the database',
    from: { path: '^backend/src/(routes|controllers)/' },
    to: { path: ['^backend/src/(models|database)/', packages('drizzle-orm|pg')] },
  },
  {
    name: 'vision, writers and storage know neither HTTP serving nor the database',
    from: { path: '^backend/src/(vision|writers|storage)/' },
    to: { path: ['^backend/src/(models|database|middleware)/', packages('express|drizzle-orm|pg')] },
  },
  {
    name: 'no cycles at run time',
    from: {},
    to: { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
  },
  {
    name: 'every import resolves',
    from: {},
    to: { couldNotResolve: true, pathNot: '^(expo|nativewind)/types$' },
  },
];

module.exports = {
  forbidden: rules.map((rule) => ({ ...rule, severity: 'error' })),
  options: {
    doNotFollow: { path: ['node_modules', '/test/'] },
    exclude: { path: '^frontend/(dist|\\.expo|android|ios)/' },
    tsConfig: { fileName: 'tsconfig.json' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default'],
      mainFields: ['main', 'module', 'types'],
    },
  },
};
