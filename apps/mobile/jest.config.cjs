const onPlatform = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/src/**/*.test.tsx'],
  moduleNameMapper: {
    '^uuid$': require.resolve('uuid'),
    '^@/(.*)$': '<rootDir>/src/$1',
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/../../node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
  transform: {
    '\\.m?[jt]sx?$': [
      'babel-jest',
      {
        presets: ['expo/internal/babel-preset'],
        caller: { name: 'metro', bundler: 'metro', platform },
      },
    ],
  },
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/src/boot/testing/native-mocks.tsx',
  ],
});

// Screens run here, once as each phone. Plain TypeScript runs under vitest.
module.exports = {
  projects: ['ios', 'android'].map(onPlatform),
  testTimeout: 180_000,
};
