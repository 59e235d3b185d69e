// Babel as jest-expo runs it, with one cache for both platforms.
const { createTransformer } = require('babel-jest');

const babelFor = (platform) =>
  createTransformer({ caller: { name: 'metro', bundler: 'jest', platform } });

exports.createTransformer = ({ platform }) => {
  const [own, shared] = [babelFor(platform), babelFor('android')];
  // Outside a release build, this variable is all that Babel takes from the platform.
  const babelOf = (source) => (source.includes('EXPO_OS') ? own : shared);
  return {
    process: (source, ...rest) => babelOf(source).process(source, ...rest),
    getCacheKey: (source, file, options) =>
      babelOf(source).getCacheKey(source, file, { ...options, configString: '' }),
  };
};
