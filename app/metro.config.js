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

module.exports = buildFonts().then(() =>
  withNativeWind(config, { input: './global.css', inlineRem: 16 }),
);
