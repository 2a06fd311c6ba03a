// Jest evaluates every imported module again for each test file, and has no worklet runtime.
const jestOverride = {
  // Test support registers Jest hooks on import, so it cannot be loaded lazily.
  exclude: ['./test', /\.test\.tsx?$/],
  presets: [['babel-preset-expo', { lazyImports: () => true, worklets: false, reanimated: false }]],
};

module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  overrides: api.env('test') ? [jestOverride] : [],
});
