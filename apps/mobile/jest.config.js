const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testEnvironment: "<rootDir>/src/testing/environment.js",
  resolver: "react-native-worklets/jest/resolver.js",
  setupFilesAfterEnv: ["<rootDir>/src/testing/setup.js"],
  testMatch: ["<rootDir>/src/**/*.test.{ts,tsx}"],
  transformIgnorePatterns: [
    "/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@sentry/react-native|@shopify|uuid))",
    "/node_modules/react-native-reanimated/plugin/",
    "/node_modules/@react-native/babel-preset/",
  ],
  moduleNameMapper: {
    "^lucide-react-native/icons/(.*)$": "<rootDir>/../../node_modules/lucide-react-native/dist/cjs/icons/$1.js",
  },
});

// The first test of a cold run also pays for compiling what it imports.
module.exports = { projects: [project("ios"), project("android")], testTimeout: 120_000 };
