const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);
config.resolver.blockList = [config.resolver.blockList, /\/server\/\.venv\//].flat();

module.exports = withNativeWind(config, {
  input: './src/theme/global.css',
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
