module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // The Worklets plugin must be the last one.
  plugins: ['react-native-worklets/plugin'],
};
