const { createTransformer } = require('babel-jest');

/**
 * babel-jest, with one cached result for both platforms. Outside a production build, the platform changes nothing in
 * Expo's transform but the value written in for `process.env.EXPO_OS`.
 */
exports.createTransformer = (options) => {
  const forPlatform = createTransformer(options);
  const forBoth = createTransformer({ ...options, caller: { ...options.caller, platform: 'both' } });
  return {
    ...forPlatform,
    getCacheKey: (source, path, context) =>
      (source.includes('EXPO_OS') ? forPlatform : forBoth).getCacheKey(source, path, { ...context, configString: '' }),
  };
};
