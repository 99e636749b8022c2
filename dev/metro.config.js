const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The app's source and node_modules are in the repository root.
config.watchFolders = [path.resolve(__dirname, '..')];
// obscenity's ES module wrapper needs Node's CommonJS interop. The preview takes the CommonJS build,
// which the package's `react-native` export gives to phones.
config.resolver.resolveRequest = (context, moduleName, platform) =>
  context.resolveRequest(
    moduleName === 'obscenity' ? { ...context, isESMImport: false } : context,
    moduleName,
    platform,
  );

module.exports = config;
