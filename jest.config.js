// Name prefixes of the packages that ship ES modules, JSX or Flow.
const UNCOMPILED_PACKAGE_PREFIXES = [
  '@expo',
  '@gorhom',
  '@react-native',
  '@sentry',
  '@shopify/flash-list',
  '@turf',
  'cheap-ruler',
  'expo',
  'github-slugger',
  'lucide-react-native',
  'marked',
  'react-native',
  'robust-predicates',
  'standard-navigation'
]

function createProject(platform, testMatch) {
  const caller = { bundler: 'jest', name: 'metro', platform }

  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/dev', '<rootDir>/src'],
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/setup/mockNativeLibraries.ts'],
    testEnvironment: '<rootDir>/test/setup/NetworkEnvironment.js',
    testMatch,
    transform: {
      '\\.mjs$': ['babel-jest', { caller }],
      // The app's own code runs through React Compiler, as it does in a build.
      '^(?!.*node_modules).+\\.tsx?$': ['babel-jest', { caller: { ...caller, supportsReactCompiler: true } }]
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNCOMPILED_PACKAGE_PREFIXES.join('|')})`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/'
    ]
  }
}

module.exports = {
  projects: [createProject('ios', ['**/*.test.ts', '**/*.test.tsx']), createProject('android', ['**/*.test.tsx'])],
  // With an empty cache, the first render in a file also transforms React Native's lazily loaded modules.
  testTimeout: 60_000
}
