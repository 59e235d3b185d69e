const path = require('node:path');
const { fixed, light } = require('./src/constants/colors.json');

// ThemeProvider gives these variables their light or dark values.
const themed = Object.fromEntries(Object.keys(light).map((name) => [name, `var(--${name})`]));

module.exports = {
  // Absolute, since Tailwind also reads this file from the folder of the dev entry.
  content: [path.join(__dirname, 'src/**/*.{js,jsx}')],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: { colors: { transparent: 'transparent', ...fixed, ...themed } },
};
