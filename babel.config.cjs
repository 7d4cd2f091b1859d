module.exports = {
  presets: ['babel-preset-expo'],
  // Paper's plugin bundles only the components that are imported.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
