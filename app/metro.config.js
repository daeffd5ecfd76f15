const { existsSync } = require('node:fs');
const { basename, join } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Expo writes these two into transformed files, and Metro's cache, which all checkouts share, would not notice a change.
config.cacheVersion = JSON.stringify([process.env.EXPO_PUBLIC_API_URL, require('./app.json')]);

// A module runs when it is first used, not at start-up.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// The web build takes the cut-down fonts and glyph map that scripts/build/fonts.ts writes.
config.resolver.assetExts.push('woff2');
config.resolver.resolveRequest = (context, name, platform) => {
  if (platform === 'web' && !context.dev && /(\.ttf|\/Ionicons\.json)$/.test(name)) {
    const subset = join(__dirname, 'generated', basename(name).replace(/\.ttf$/, '.woff2'));
    if (existsSync(subset)) return context.resolveRequest(context, subset, platform);
  }
  return context.resolveRequest(context, name, platform);
};

module.exports = config;
