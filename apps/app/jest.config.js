// Packages that are published as ES modules or untranspiled source.
const TRANSFORMED = [
  '\\.pnpm',
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@shopify',
  'standard-navigation',
  'sonner-native',
  'uuid',
  'pure-rand',
];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFilesAfterEnv: ['<rootDir>/testing/native-mocks.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  testMatch: ['<rootDir>/{features,data,ui,platform,testing}/**/*.test.{ts,tsx}'],
  transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED.join('|')}))`],
});

module.exports = {
  projects: [project('android'), project('ios')],
  // With a cold cache, the first test of each preset waits for Babel to compile the whole app.
  testTimeout: 600_000,
  // A mounted app leaves timers behind, which would keep a run without workers alive.
  forceExit: true,
};
