const useCases = '^src/domain/[^/]+/useCases/';
const domainLogic = '^src/domain/[^/]+/(?!useCases/)';

// A module may import from its own layer and from the layers after it.
const layers = [
  '^src/native/',
  '^App\\.tsx$',
  '^src/routes/',
  '^src/screens/',
  '^src/components/',
  useCases,
  '^src/hooks/',
  '^src/store/',
  domainLogic,
  '^src/infra/',
  '^src/services/',
  '^src/(assets|i18n|theme|types|utils)/',
];

const layerRules = layers.slice(1).map((layer, index) => ({
  name: 'no-import-from-higher-layer',
  from: {path: layer},
  to: {path: layers.slice(0, index + 1)},
}));

const otherRules = [
  {name: 'no-cycle', from: {}, to: {circular: true}},
  {
    name: 'no-tooling-in-app',
    from: {path: '^(src/|App\\.tsx|index\\.js)'},
    to: {path: '^(dev|test|tools)/'},
  },
  {
    name: 'no-dev-dependency-in-app',
    from: {path: '^(src/|App\\.tsx|index\\.js)'},
    to: {dependencyTypes: ['npm-dev', 'core'], dependencyTypesNot: ['type-only']},
  },
  {
    name: 'no-own-barrel',
    from: {path: '^src/([^/]+)/'},
    to: {path: '^src/$1/index\\.ts$'},
  },
  {
    name: 'no-react-in-domain-logic',
    from: {path: [domainLogic, '^src/(i18n|infra|store|utils)/'], pathNot: 'queryClient'},
    to: {
      path: '^node_modules/(react/|@?react-native|@tanstack/react-query|@shopify/restyle)',
      dependencyTypesNot: ['type-only'],
    },
  },
];

module.exports = {
  forbidden: [...layerRules, ...otherRules].map(rule => ({...rule, severity: 'error'})),
  options: {
    doNotFollow: {path: 'node_modules'},
    tsConfig: {fileName: 'tsconfig.json'},
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
    },
  },
};
