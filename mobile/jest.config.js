const android = require("jest-expo/android/jest-preset");
const ios = require("jest-expo/ios/jest-preset");

const SHIPPED_UNCOMPILED =
  "(jest-)?react-native|@react-native|expo|@expo|standard-navigation|@shopify|@gorhom|@tamagui|markdown-it|github-slugger|p-limit|yocto-queue";

function project(displayName, { watchPlugins: _, ...preset }) {
  return {
    ...preset,
    displayName,
    rootDir: module.path,
    testMatch: ["<rootDir>/src/**/*.test.ts?(x)"],
    testEnvironment: "<rootDir>/src/testing/environment.mjs",
    resolver: "react-native-worklets/jest/resolver.js",
    transform: Object.fromEntries(
      Object.entries(preset.transform).map(([files, how]) => [
        files,
        Array.isArray(how) ? [how[0], { ...how[1], presets: ["babel-preset-expo"] }] : how,
      ]),
    ),
    transformIgnorePatterns: [`/node_modules/(?!${SHIPPED_UNCOMPILED})`, ...preset.transformIgnorePatterns.slice(1)],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      "^@/(.*)$": "<rootDir>/src/$1",
      // Metro takes this from its source. The compiled copy has lost the marks that make its callbacks worklets.
      "^react-native-gesture-handler/ReanimatedSwipeable$":
        "react-native-gesture-handler/src/components/ReanimatedSwipeable",
    },
    setupFiles: [...preset.setupFiles, "<rootDir>/src/testing/native-parts.ts"],
  };
}

module.exports = {
  projects: [project("ios", ios), project("android", android)],
  // Jest's default would leave one of two cores idle.
  maxWorkers: "100%",
  globalSetup: "<rootDir>/src/testing/bundle-stand-in.mjs",
  // The first test of a file loads the whole app, and on a cold cache compiles it.
  testTimeout: 180_000,
};
