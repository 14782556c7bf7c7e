module.exports = {
  presets: ["babel-preset-expo"],
  // Rewrites Paper imports to subpaths, so that unused components stay out of the bundle.
  env: { production: { plugins: ["react-native-paper/babel"] } },
};
