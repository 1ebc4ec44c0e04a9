// These ship modern syntax or JSX that Node can't run as it is.
const TO_TRANSFORM = [
  "(jest-)?react-native",
  "@react-native",
  "expo",
  "@expo",
  "standard-navigation",
  "@swmansion",
  "@shopify",
  "@reduxjs",
  "immer",
  "react-redux",
  "d3-",
  "internmap",
];

module.exports = {
  testTimeout: 180_000,
  projects: ["ios", "android"].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/test/screens/*.test.tsx"],
    setupFiles: [
      "react-native-gesture-handler/jestSetup",
      "react-native-unistyles/mocks",
      "<rootDir>/test/screens/setup.ts",
    ],
    transform: { "\\.mjs$": "babel-jest" },
    transformIgnorePatterns: [`node_modules/(?!(${TO_TRANSFORM.join("|")}))`],
  })),
};
