const path = require('node:path');
const { name, slug, scheme, version, platforms, userInterfaceStyle } = require('../app.json').expo;

// Native projects are generated from the root config; Metro needs only the runtime values.
module.exports = {
  name,
  slug,
  scheme,
  version,
  userInterfaceStyle,
  platforms: [...platforms, 'web'],
  web: { favicon: path.join('..', 'assets/brand/icon.png') },
  extra: { hasAndroidMapKey: Boolean(process.env.GOOGLE_MAPS_ANDROID_API_KEY) },
};
