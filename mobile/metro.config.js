const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);
// EXPO_PUBLIC_API_URL is inlined at transform time. Without this, a cached module keeps the previous URL.
config.cacheVersion = `${config.cacheVersion} ${process.env.EXPO_PUBLIC_API_URL}`;

module.exports = withNativeWind(config, {
  input: './theme/global.css',
  configPath: './tailwind.config.ts',
  inlineRem: 16,
});
