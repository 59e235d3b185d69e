const { name, slug, version, platforms, userInterfaceStyle } = require('../../app.config');

// Expo Go brings its own native settings, so the config plugins have nothing to do here.
module.exports = { name, slug, version, platforms, userInterfaceStyle };
