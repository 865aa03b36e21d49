import { builtinModules } from 'node:module';

import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const TEST_FILES = ['**/*.test.{js,jsx}'];
const NODE_IMPORTS = [{ regex: `^(node:.*|${builtinModules.join('|')})$` }];
const REACT_IMPORTS = [{ regex: '^(react|expo|@react-|@tanstack/|zustand)' }];

/** Frontend layers, each with the layers that it must not import. */
const FORBIDDEN_FRONTEND_IMPORTS = {
  screens: ['app', 'services', 'device'],
  components: ['app', 'screens', 'hooks', 'services', 'device'],
  hooks: ['app', 'screens', 'components', 'device', 'services/database'],
  store: ['app', 'screens', 'components', 'hooks', 'services', 'device'],
  theme: ['app', 'screens', 'components', 'hooks', 'services', 'device', 'store'],
  services: ['app', 'screens', 'components', 'hooks', 'store', 'theme', 'device'],
};

const importZones = [
  { target: './core', from: ['./frontend', './backend', './dev', './test', './bench'] },
  { target: './frontend', from: ['./backend', './dev', './test', './bench'] },
  { target: './backend', from: ['./frontend', './dev', './test', './bench'] },
  { target: './frontend/services/database', from: './frontend/services', except: ['./database'] },
  ...Object.entries(FORBIDDEN_FRONTEND_IMPORTS).map(([layer, forbiddenLayers]) => ({
    target: `./frontend/${layer}`,
    from: forbiddenLayers.map((name) => `./frontend/${name}`),
  })),
];

export default defineConfig([
  globalIgnores(['**/{dist,.expo,.cache,android,ios,test-results}/']),
  expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      'prefer-const': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      // These rules parse every dependency's source, which takes minutes.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['{backend,bench,dev,test}/**', '**/*.cjs', ...TEST_FILES],
    languageOptions: { globals: globals.node },
  },
  { files: ['test/**', ...TEST_FILES], languageOptions: { globals: globals.jest } },
  {
    files: ['{core,frontend,backend}/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: importZones }],
    },
  },
  {
    files: ['core/**', 'frontend/services/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: [...NODE_IMPORTS, ...REACT_IMPORTS] }],
    },
  },
]);
