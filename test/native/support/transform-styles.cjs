// Makes a stylesheet export what Tailwind builds from it for a phone.
const { execFileSync } = require('node:child_process');
const { randomUUID } = require('node:crypto');

const TAILWIND = require.resolve('tailwindcss/lib/cli');

exports.createTransformer = ({ platform }) => ({
  // The result depends on every file under src/.
  getCacheKey: () => randomUUID(),
  process(_source, file) {
    const css = execFileSync(process.execPath, [TAILWIND, '--input', file], {
      env: { ...process.env, NATIVEWIND_OS: platform, BROWSERSLIST: 'last 1 version' },
      encoding: 'utf8',
      stdio: 'pipe',
    });
    return { code: `module.exports = ${JSON.stringify(css)};` };
  },
});
