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

// A module then runs when it is first used, so the first screen waits for no other's code. That
// changes the order of side effects, so it is on only where the tests run the real bundle.
const { getTransformOptions } = config.transformer;
config.transformer.getTransformOptions = async (entries, bundle, ...rest) => {
  const options = await getTransformOptions(entries, bundle, ...rest);
  const inlineRequires = bundle.platform === 'web';
  return { ...options, transform: { ...options.transform, inlineRequires } };
};

module.exports = config;
