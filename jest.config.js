const SUPPORT = '<rootDir>/test/native/support';
const SCRIPTS = '\\.[jt]sx?$';
// These ship source that only Babel makes fit for Node.
const UNBUILT = 'react-native|@react-native|@?expo|@react-navigation|moti|immer|react-redux';
// These parts of them are built already, and large.
const BUILT = 'react-native-paper/lib/commonjs|react-native/Libraries/Renderer/implementations';

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  // Projects of one id share their folder of transformed files.
  id: 'warkat',
  testMatch: ['<rootDir>/test/native/*.test.js'],
  roots: ['<rootDir>/test/native'],
  resolver: `${SUPPORT}/resolver.cjs`,
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    `${SUPPORT}/globals.js`,
    `${SUPPORT}/libraries.js`,
  ],
  transform: {
    [SCRIPTS]: [`${SUPPORT}/transform-scripts.cjs`, { platform }],
    '\\.css$': [`${SUPPORT}/transform-styles.cjs`, { platform }],
  },
  transformIgnorePatterns: [`/node_modules/(?!${UNBUILT})`, `/node_modules/(${BUILT})/`],
});

module.exports = {
  projects: ['android', 'ios'].map(project),
  globalSetup: './plugins/build-viewer-page.js',
  // In turn, so that the second platform finds the first one's transformed files.
  maxWorkers: 1,
  testTimeout: 180_000,
};
