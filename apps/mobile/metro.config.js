const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = withNativeWind(getDefaultConfig(__dirname), {
  input: './global.css',
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});

// NativeWind puts this file's absolute path into Metro's cache key, so each checkout would build from cold.
config.transformer.cssInterop_transformerPath = '@expo/metro-config/build/transform-worker/transform-worker';

module.exports = config;
