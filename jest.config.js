// Set before Jest starts its workers, so that expected clock times hold on every machine.
process.env.TZ = 'America/New_York';

const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  '@bacons',
  'gifted-charts-core',
  'lucide-react-native',
  'standard-navigation',
];

const NODE_TEST_DIRECTORIES = ['domain', 'plugins', 'scripts'];

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.js'],
    testMatch: ['<rootDir>/test/**/*.test.js'],
    testPathIgnorePatterns: NODE_TEST_DIRECTORIES.map((name) => `<rootDir>/test/${name}/`),
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
    moduleNameMapper: {
      // The published build of ReanimatedSwipeable logs a worklet error under Jest.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
  };
}

module.exports = {
  testTimeout: 60000,
  projects: [
    {
      displayName: 'node',
      testMatch: NODE_TEST_DIRECTORIES.map((name) => `<rootDir>/test/${name}/**/*.test.js`),
      transform: { '\\.m?js$': 'babel-jest' },
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
