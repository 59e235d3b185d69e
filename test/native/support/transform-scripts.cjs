// Babel as jest-expo runs it, with one cache for both platforms.
const { createTransformer } = require('babel-jest');
const { transformSync } = require('esbuild');

// Under Jest these need none of Babel's plugins, and esbuild is many times quicker.
const PLAIN =
  /node_modules.(react-native-reanimated|@react-navigation|immer|react-redux|react-native-(css-interop|screens|toast-message)|@react-native-async-storage|expo.virtual)\b/;
const quickly = (source, file) => ({
  code: transformSync(source, {
    loader: /\.(tsx?)$/.exec(file)?.[1] ?? 'jsx',
    format: 'cjs',
    jsx: 'automatic',
    jsxImportSource: 'nativewind',
  }).code,
});

const babelFor = (platform) =>
  createTransformer({ caller: { name: 'metro', bundler: 'jest', platform } });

exports.createTransformer = ({ platform }) => {
  const [own, shared] = [babelFor(platform), babelFor('android')];
  // Outside a release build, this variable is all that Babel takes from the platform.
  const babelOf = (source) => (source.includes('EXPO_OS') ? own : shared);
  return {
    process: (source, file, options) =>
      PLAIN.test(file) ? quickly(source, file) : babelOf(source).process(source, file, options),
    getCacheKey: (source, file, options) =>
      babelOf(source).getCacheKey(source, file, { ...options, configString: '' }),
  };
};
