module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  env: { es2022: true },
  ignorePatterns: ['dist', 'test-results', 'app/android', 'app/ios'],
  settings: {
    'import/resolver': { typescript: {} },
    'import/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
    'import/ignore': ['node_modules'],
  },
  rules: {
    'no-void': 'off',
    'import/no-cycle': ['error', { ignoreExternal: true }],
  },
  overrides: [
    {
      files: ['*.js', '*.mjs'],
      parser: '@typescript-eslint/parser',
      env: { node: true },
    },
    {
      files: ['{domain,server,app}/src/**/*.{ts,tsx}', 'bench/**/*.ts'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      },
    },
    {
      files: ['{server,bench,e2e,scripts}/**'],
      rules: { 'no-bitwise': 'off', 'react-hooks/rules-of-hooks': 'off' },
    },
  ],
};
