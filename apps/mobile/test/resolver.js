const reactNativeResolver = require('@react-native/jest-preset/jest/resolver');

const INSIDE_WORKLETS = /node_modules[\\/]react-native-worklets([\\/]|$)/;

// Worklets has no native half under jest. Its own resolver matches any path that contains its name,
// which with pnpm's folder names also catches the packages that depend on it.
module.exports = (request, options) =>
  reactNativeResolver(
    request,
    INSIDE_WORKLETS.test(options.basedir)
      ? { ...options, extensions: options.extensions.filter((name) => !name.includes('native')) }
      : options,
  );
