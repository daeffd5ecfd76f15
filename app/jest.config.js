/** The phone's code paths, once under each of jest-expo's presets. Tests named *.test.ts belong to Vitest. */
function project(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const scripts = '\\.[jt]sx?$';
  const [transformer, options] = preset.transform[scripts];
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ['<rootDir>/**/*.test.tsx'],
    setupFilesAfterEnv: ['<rootDir>/testing/setup.ts'],
    transform: {
      [scripts]: [
        transformer,
        // Jest runs CommonJS, so the lazy screens' import() becomes a require.
        {
          ...options,
          presets: [require.resolve('expo/internal/babel-preset')],
          plugins: ['@babel/plugin-transform-dynamic-import'],
        },
      ],
    },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', '(?!(@native-html|stringify-entities|character-entities|gifted-charts-core|'),
    ),
  };
}

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 180_000 };
