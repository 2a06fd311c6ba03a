const { availableParallelism } = require('node:os');

const transformedPackages = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@gorhom',
  '@shopify',
  'rn-emoji-keyboard',
  'standard-navigation',
];

/** @param {'ios' | 'android'} platform */
function createProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    // Time moves only while a test waits, so no result depends on the date or the machine's speed.
    fakeTimers: { enableGlobally: true, now: Date.parse('2027-01-13T10:42:00') },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    transformIgnorePatterns: [`node_modules/(?!(${transformedPackages.join('|')}))`],
    moduleNameMapper: {
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  maxWorkers: Math.min(availableParallelism(), 4),
  testTimeout: 300_000,
};
