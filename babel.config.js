const layerNames = [
  'assets',
  'components',
  'domain',
  'hooks',
  'i18n',
  'infra',
  'native',
  'routes',
  'screens',
  'services',
  'store',
  'theme',
  'types',
  'utils',
];

const aliasPlugin = [
  'module-resolver',
  {alias: Object.fromEntries(layerNames.map(name => [`@${name}`, `./src/${name}`]))},
];

const appConfig = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    aliasPlugin,
    ['module:react-native-dotenv', {allowlist: ['PACK_BASE_URL'], quiet: true}],
    // zod uses `export * as`, which the React Native preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
};

// For the Jest projects that run without React Native.
const nodeConfig = {
  presets: [['@babel/preset-env', {targets: {node: 'current'}}], '@babel/preset-typescript'],
  plugins: [aliasPlugin],
};

module.exports = api => (api.env('node') ? nodeConfig : appConfig);
