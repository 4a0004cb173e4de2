const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const rootDirectory = path.dirname(__dirname);

const config = getDefaultConfig(__dirname);
config.watchFolders = ['src', 'assets', 'node_modules'].map((name) =>
  path.join(rootDirectory, name),
);

module.exports = withNativeWind(config, {
  input: path.join(rootDirectory, 'src/theme/global.css'),
  disableTypeScriptGeneration: true,
});
