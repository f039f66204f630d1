module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // zod uses `export * as`, which the preset does not transform.
  plugins: ['@babel/plugin-transform-export-namespace-from'],
  // Metro does not remove unused exports, so this imports only the Paper components in use.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
