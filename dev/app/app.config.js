const { name, slug, scheme, version, userInterfaceStyle } = require('../../app.config');

module.exports = {
  name,
  slug,
  scheme,
  version,
  userInterfaceStyle,
  platforms: ['web'],
  web: { output: 'single', favicon: '../../assets/logo.png' },
};
