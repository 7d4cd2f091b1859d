const { getDefaultConfig } = require('expo/metro-config');

/** The bundler settings that the phone and the preview share. */
module.exports = (root) => {
  const config = getDefaultConfig(root);
  // A module runs when it is first used, so start-up pays only for the first screen.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
};
