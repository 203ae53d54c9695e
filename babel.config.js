module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // zod needs it.
  plugins: ['@babel/plugin-transform-export-namespace-from'],
  env: {
    test: {
      plugins: ['@babel/plugin-transform-dynamic-import'],
    },
  },
};
