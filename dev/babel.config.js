module.exports = function configureBabel(api) {
  api.cache(true);
  return {
    presets: ["babel-preset-expo"],
    // `root` is relative to the Expo project root, which is this directory.
    plugins: [["react-native-unistyles/plugin", { root: "../src" }]],
  };
};
