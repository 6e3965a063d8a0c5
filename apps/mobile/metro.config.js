const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Metro leaves the react-native condition out of web builds, where the shared package would then
// be read from its last build instead of its source.
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(
    name.startsWith('@tolotra/')
      ? { ...context, unstable_conditionNames: ['react-native'] }
      : context,
    name,
    platform,
  );

module.exports = config;
