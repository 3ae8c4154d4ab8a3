const { getDefaultConfig } = require('expo/metro-config');
const buildSqliteWorker = require('./build-sqlite-worker');
const checkServerUrl = require('./check-server-url');

/** Metro's settings for an Expo project that mounts the app. */
module.exports = function metroConfig(projectRoot) {
  buildSqliteWorker(projectRoot);
  const config = getDefaultConfig(projectRoot);

  // A release build writes these values into the code, and Metro's cache does not key on them.
  if (process.env.NODE_ENV === 'production') {
    const inlined = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
    config.cacheVersion = JSON.stringify(inlined.sort());
  }

  // Kysely's ES build holds an `import()` that Hermes cannot parse. Its CommonJS build does not.
  config.resolver.resolveRequest = (context, name, platform) =>
    context.resolveRequest(
      name === 'kysely' ? { ...context, isESMImport: false } : context,
      name,
      platform,
    );

  // Every way of building (EAS, Gradle, Xcode, `expo export`) passes here with its platform.
  const { getTransformOptions } = config.transformer;
  config.transformer.getTransformOptions = (entryFiles, build, ...rest) => {
    checkServerUrl(process.env.EXPO_PUBLIC_SERVER_URL, build);
    return getTransformOptions(entryFiles, build, ...rest);
  };
  return config;
};
