const { getDefaultConfig } = require('expo/metro-config');

/** Expo's defaults, with SVG files compiled to components. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.transformer.babelTransformerPath = require.resolve('react-native-svg-transformer/expo');
  config.resolver.assetExts = config.resolver.assetExts.filter((extension) => extension !== 'svg');
  config.resolver.sourceExts.push('svg');
  config.resolver.blockList.push(/[\\/]server[\\/](\.venv|\.mypy_cache|var)[\\/]/);
  return config;
}

module.exports = { createMetroConfig };
