const ES_MODULE_PACKAGES = [
  "react-native[^/]*",
  "@react-native[^/]*",
  "@react-navigation",
  "@shopify/flash-list",
  "@reduxjs",
  "@sayem314",
  "@dr.pogodin",
  "@notifee",
  "immer",
  "react-redux",
  "standard-navigation",
  "cheap-ruler",
  "kdbush",
  "htmlparser2",
  "entities",
  "dom[^/]*",
];

module.exports = {
  preset: "@react-native/jest-preset",
  resolver: "react-native-reanimated/jest/resolver",
  setupFiles: ["react-native-gesture-handler/jestSetup"],
  setupFilesAfterEnv: ["<rootDir>/test/support/setupJest.ts"],
  testMatch: ["<rootDir>/{src,dev,scripts,test}/**/*.test.ts?(x)"],
  testTimeout: 60_000,
  transformIgnorePatterns: [`node_modules/(?!(${ES_MODULE_PACKAGES.join("|")})/)`],
};
