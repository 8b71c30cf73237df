module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    // Leaves the unused Paper components out of the bundle.
    production: { plugins: ['react-native-paper/babel'] },
    // Jest runs CommonJS, so the lazy `import()` calls must become `require` calls.
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
  },
};
