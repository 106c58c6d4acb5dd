/** The import rules. Each layer may import only from itself and the layers after it. */
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components', 'hooks'],
  ['store'],
  ['api', 'game'],
  ['data'],
  ['lib'],
];

const layerRules = LAYERS.slice(1).map((layer, index) => ({
  name: `${layer.join('-')}-imports-no-higher-layer`,
  from: { path: `^src/(${layer.join('|')})/` },
  to: {
    path: `^src/(${LAYERS.slice(0, index + 1)
      .flat()
      .join('|')})/`,
  },
}));

const rules = [
  ...layerRules,
  { name: 'no-cycles', from: {}, to: { circular: true } },
  {
    name: 'game-is-pure',
    from: { path: '^src/game/' },
    to: { path: ['^src/(api|services|theme)/', 'node_modules/(react|axios|zustand)'] },
  },
  {
    name: 'app-imports-no-tooling',
    from: { path: ['^src/', '^App\\.tsx$', '^index\\.js$'] },
    to: { path: '^(dev|scripts|bench|e2e|__tests__)/' },
  },
  {
    name: 'only-phone-entry-imports-phone-services',
    from: { pathNot: ['^index\\.js$', '^src/services/phone/'] },
    to: { path: ['^src/services/phone/', '^src/data/generated/clipAssets'] },
  },
  {
    name: 'app-imports-only-server-contract',
    from: { path: '^src/' },
    to: { path: '^\\.\\./server/', pathNot: '^\\.\\./server/src/contract/' },
  },
];

module.exports = {
  forbidden: rules.map(rule => ({ ...rule, severity: 'error' })),
  options: {
    doNotFollow: { path: ['node_modules', '^src/data/generated/'] },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['react-native', 'import', 'require', 'default'],
    },
  },
};
