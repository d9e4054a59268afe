module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // The HTML parser behind html-to-text uses `export * as`, which the preset does not handle.
  plugins: ['@babel/plugin-transform-export-namespace-from'],
  // Metro runs `import()` itself; Jest needs it turned into `require`.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
