const expoPreset = require("jest-expo/jest-preset");

const UNTRANSPILED_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "expo",
  "@expo",
  "@swmansion",
  "@shopify/flash-list",
  "standard-navigation",
  "i18n-js",
  "make-plural",
];

const sharedConfig = {
  roots: ["<rootDir>/test"],
  setupFilesAfterEnv: ["<rootDir>/test/support/configureTests.ts"],
  transformIgnorePatterns: [
    `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join("|")}))`,
    ...expoPreset.transformIgnorePatterns.slice(1),
  ],
};

function createPlatformProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/test/{screens,adapters}/**/*.test.{ts,tsx}"],
    setupFiles: ["<rootDir>/test/support/mockNativeLibraries.ts"],
    setupFilesAfterEnv: [
      ...sharedConfig.setupFilesAfterEnv,
      "<rootDir>/test/support/configureScreenTests.ts",
    ],
  };
}

module.exports = {
  testTimeout: 120_000,
  workerIdleMemoryLimit: "1500MB",
  projects: [
    {
      ...sharedConfig,
      displayName: "unit",
      testMatch: ["<rootDir>/test/unit/**/*.test.ts"],
    },
    createPlatformProject("ios"),
    createPlatformProject("android"),
  ],
};
