const moduleNameMapper = {
  "^@/(.*)$": "<rootDir>/src/$1",
  "^@assets/(.*)$": "<rootDir>/assets/$1",
  "^@dev/(.*)$": "<rootDir>/dev/$1",
  "^@test/(.*)$": "<rootDir>/test/$1",
};

const UNTRANSPILED_PACKAGES = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "standard-navigation",
  "@shopify/flash-list",
];

function createPlatformProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    moduleNameMapper,
    resolver: "react-native-reanimated/jest/resolver",
    setupFilesAfterEnv: ["<rootDir>/test/setup-storage.ts", "<rootDir>/test/setup-screens.ts"],
    transformIgnorePatterns: [
      `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join("|")}))`,
      "/node_modules/@react-native/babel-preset/",
    ],
  };
}

const ADAPTER_TESTS = "<rootDir>/src/adapters/**/*.test.{ts,tsx}";

module.exports = {
  // The first screen test transforms React Native, which takes about a minute with a cold cache.
  testTimeout: 300_000,
  workerIdleMemoryLimit: "1.5GB",
  // A worker that has loaded React Native needs more than the default 500 ms to exit.
  workerGracefulExitTimeout: 10_000,
  projects: [
    {
      displayName: "logic",
      testMatch: ["<rootDir>/{src,test,dev}/**/*.test.ts"],
      testPathIgnorePatterns: ["/node_modules/", "/src/adapters/"],
      moduleNameMapper,
      setupFilesAfterEnv: ["<rootDir>/test/setup-storage.ts"],
    },
    createPlatformProject("ios", ["<rootDir>/{src,test}/**/*.test.tsx", ADAPTER_TESTS]),
    createPlatformProject("android", ["<rootDir>/test/acceptance/**/*.test.tsx", ADAPTER_TESTS]),
  ],
};
