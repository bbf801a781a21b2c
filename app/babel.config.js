const path = require('node:path');

module.exports = api => ({
  // Jest loads no style sheet, so class names stay plain props there.
  presets: ['module:@react-native/babel-preset', ...(api.env('test') ? [] : ['nativewind/babel'])],
  plugins: [
    ['module:react-native-dotenv', { path: path.join(__dirname, '.env'), quiet: true }],
    // zod uses `export * as`, which React Native's preset leaves alone.
    '@babel/plugin-transform-export-namespace-from',
    // NativeWind's preset brings this one along.
    ...(api.env('test') ? ['react-native-worklets/plugin'] : []),
  ],
});
