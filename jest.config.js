const shared = {
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1" },
  transformIgnorePatterns: [
    "/node_modules/(?!(react-native|@react-native|expo|@expo|standard-navigation|nanoid|@shopify/flash-list))",
    "/node_modules/react-native-reanimated/plugin/",
    "/node_modules/@react-native/babel-preset/",
  ],
};

const phone = platform => {
  // The preset's watch plugins are not a project option.
  const preset = { ...require(`jest-expo/${platform}/jest-preset`) };
  delete preset.watchPlugins;
  return {
    ...preset,
    displayName: platform,
    ...shared,
    moduleNameMapper: { ...preset.moduleNameMapper, ...shared.moduleNameMapper },
    testMatch: ["<rootDir>/src/__tests__/{screens,device}/**/*.test.{ts,tsx}"],
    setupFilesAfterEnv: ["<rootDir>/src/__tests__/support/phoneSetup.ts"],
  };
};

module.exports = {
  testTimeout: 300_000,
  projects: [
    {
      ...shared,
      displayName: "lib",
      testEnvironment: "<rootDir>/src/__tests__/support/zonedEnvironment.js",
      testMatch: ["<rootDir>/src/__tests__/lib/**/*.test.ts"],
    },
    phone("ios"),
    phone("android"),
  ],
};
