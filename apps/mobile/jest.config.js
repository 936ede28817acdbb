const path = require('node:path');

function createProject(platform) {
  const { transform, transformIgnorePatterns } = require(`jest-expo/${platform}/jest-preset`);
  const [babelJest, babelOptions] = transform['\\.[jt]sx?$'];
  const babelTransform = [
    babelJest,
    { ...babelOptions, configFile: path.join(__dirname, 'babel.config.js') },
  ];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: path.join(__dirname, '../..'),
    roots: ['<rootDir>/apps/mobile'],
    // Vitest runs the other tests, which need no React Native.
    testMatch: ['**/*.test.tsx', '**/*.native.test.ts'],
    setupFiles: ['<rootDir>/dev/testing/jest-setup.js'],
    setupFilesAfterEnv: ['<rootDir>/dev/testing/jest-setup-after-env.js'],
    moduleNameMapper: {
      // The entry that Metro selects. Babel finds no worklets in the package's CommonJS build.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    transform: { '\\.[jt]sx?$': babelTransform, '\\.mjs$': babelTransform },
    // These packages publish assets or untranspiled modules too.
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', '(?!(fluentui-emoji|lucide-react-native|@shopify/flash-list|'),
    ),
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // With an empty cache, the first test that renders the app also transforms every route.
  testTimeout: 300_000,
};
