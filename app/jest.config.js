import expoPreset from "jest-expo/jest-preset.js";

// lucide-react-native ships untranspiled .mjs files.
const [packagePattern, ...otherPatterns] = expoPreset.transformIgnorePatterns;
const transformIgnorePatterns = [
  packagePattern.replace("(?!(", "(?!(lucide-react-native|"),
  ...otherPatterns,
];

// Their code has no platform branch, so the iOS project alone runs them.
const PLATFORM_NEUTRAL_TESTS =
  "/(biometrics|crisisDetection|photos|themes|tokenStore)\\.test";

export default {
  // With a cold cache, the first render also transforms lazily required modules.
  testTimeout: 60_000,
  // One per platform. The default on 2 cores is 1.
  maxWorkers: 2,
  projects: ["ios", "android"].map((platform) => ({
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/test/native/**/*.test.{js,jsx}"],
    testPathIgnorePatterns: platform === "ios" ? [] : [PLATFORM_NEUTRAL_TESTS],
    resolver: "react-native-worklets/jest/resolver",
    setupFiles: [
      "react-native-gesture-handler/jestSetup",
      "<rootDir>/test/native/support/mockNativeModules.js",
      "<rootDir>/test/native/support/installPhoneGlobals.js",
    ],
    transform: { "\\.mjs$": "babel-jest" },
    transformIgnorePatterns,
    clearMocks: true,
  })),
};
