module.exports = {
  presets: ['module:@react-native/babel-preset', 'nativewind/babel'],
  // zod 4 uses `export * as`, which React Native's preset does not transform.
  plugins: ['@babel/plugin-transform-export-namespace-from'],
};
