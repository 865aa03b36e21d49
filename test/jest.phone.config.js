// Runs every *.test.jsx twice, under jest-expo's iOS and Android presets.
import { fileURLToPath } from 'node:url';

const ROOT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
const BABEL_CONFIG_PATH = fileURLToPath(new URL('../frontend/babel.config.cjs', import.meta.url));

/** Name prefixes of the packages that ship ES modules, JSX, Flow or TypeScript. */
const TRANSFORMED_PACKAGE_PREFIXES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@sentry',
  '@gorhom',
  '@shopify/flash-list',
  'nativewind',
  'lucide-react-native',
  'react-error-boundary',
  'nanoevents',
  'p-limit',
  'yocto-queue',
  'p-retry',
  'is-network-error',
  'htmlparser2',
  'domelementtype',
  'domhandler',
  'domutils',
  'dom-serializer',
  'entities',
  'encoding-sniffer',
  '@exodus/bytes',
];

function createProject(platform) {
  const babelTransform = [
    'babel-jest',
    { configFile: BABEL_CONFIG_PATH, caller: { name: 'metro', bundler: 'jest', platform } },
  ];
  return {
    preset: `jest-expo/${platform}`,
    rootDir: ROOT_DIRECTORY,
    testMatch: ['**/*.test.jsx'],
    transform: { '\\.[jt]sx?$': babelTransform, '\\.mjs$': babelTransform },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGE_PREFIXES.join('|')})`,
      // Babel loads these itself.
      '/node_modules/(@react-native/babel-preset|react-native-(reanimated|worklets)/plugin)/',
    ],
    moduleNameMapper: { '\\.css$': '<rootDir>/test/support/phone/emptyStylesheet.js' },
    setupFiles: ['react-native-gesture-handler/jestSetup.js'],
    setupFilesAfterEnv: ['<rootDir>/test/support/phone/setup.js'],
  };
}

export default {
  rootDir: ROOT_DIRECTORY,
  projects: ['ios', 'android'].map(createProject),
  // With a cold cache, the first render in a file also compiles React Native's lazy modules.
  testTimeout: 120_000,
};
