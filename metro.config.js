const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// fiber's native entry requires three, while the app imports it. Each form resolves to its own
// build, which would bundle and evaluate three twice.
config.resolver.resolveRequest = (context, moduleName, platform) =>
  context.resolveRequest(
    moduleName === 'three' ? { ...context, isESMImport: false } : context,
    moduleName,
    platform,
  );

module.exports = config;
