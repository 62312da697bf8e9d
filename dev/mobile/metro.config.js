const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);
// Lottie's player in a browser is WebAssembly, which is bundled so that no CDN is asked for it.
config.resolver.assetExts.push('wasm');

module.exports = withNativeWind(config, {
  input: '../../mobile/theme/global.css',
  configPath: './tailwind.config.ts',
  inlineRem: 16,
});
