module.exports = {
  presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
  overrides: [
    {
      // A browser has no second runtime, so it needs no copy of each worklet's source.
      test: (file, { caller }) => caller?.platform === 'web',
      plugins: [
        [
          'react-native-worklets/plugin',
          { omitNativeOnlyData: true, substituteWebPlatformChecks: true },
        ],
      ],
    },
  ],
};
