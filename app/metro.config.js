const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');
const { buildFonts } = require('./build-fonts');
require('./build-pdf-viewer');

const domainFolder = path.join(__dirname, '../domain');
const config = getDefaultConfig(__dirname);

config.watchFolders = [...config.watchFolders, domainFolder];
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(
    context,
    name.replace(/^#domain(?=\/)/, () => domainFolder),
    platform,
  );

// In a browser, a module is evaluated when it is first used. The first screen uses few of them.
config.transformer.getTransformOptions = async (entries, { platform }) => ({
  transform: { experimentalImportSupport: true, inlineRequires: platform === 'web' },
});

module.exports = buildFonts().then(() =>
  withNativeWind(config, { input: './global.css', inlineRem: 16 }),
);
