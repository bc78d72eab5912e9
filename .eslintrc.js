const layerAliasPattern =
  '^@(assets|components|domain|env|hooks|i18n|infra|native|routes|screens|services|store|theme|types|utils)(/|\\u0000|$)';

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['simple-import-sort'],
  ignorePatterns: ['/.cache', '/android', '/coverage', '/ios', '/pack'],
  rules: {
    curly: ['error', 'all'],
    // Binary formats, bit flags and space-filling curves need bitwise operators.
    'no-bitwise': 'off',
    'simple-import-sort/imports': [
      'error',
      {groups: [['^\\u0000'], ['^node:'], ['^@?\\w'], [layerAliasPattern], ['^\\.']]},
    ],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: {
        '@typescript-eslint/consistent-type-imports': 'error',
        '@typescript-eslint/no-explicit-any': 'error',
      },
    },
    {
      files: ['App.tsx', 'src/**'],
      rules: {
        'no-restricted-properties': ['error', {property: 'toSorted', message: 'Hermes lacks it.'}],
      },
    },
    {
      files: ['test/**'],
      env: {jest: true, node: true},
      rules: {'jest/expect-expect': ['error', {assertFunctionNames: ['expect*', 'fc.assert']}]},
    },
  ],
};
