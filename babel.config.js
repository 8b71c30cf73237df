module.exports = {
  presets: ['babel-preset-expo'],
  // Jest runs CommonJS, so the lazy `import()` calls must become `require` calls.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
