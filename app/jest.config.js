// Without this, Expo's fetch is a stub under Jest.
process.env.EXPO_PUBLIC_USE_RN_FETCH = "1";

const needsCompiling = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "standard-navigation",
  "@gorhom",
  "@noble",
  "@shopify",
  "burnt",
  "uqr",
  "uuid",
];

module.exports = {
  // This only catches a hang: no test measures time.
  testTimeout: 180_000,
  projects: ["ios", "android"].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/**/*.test.tsx"],
    testEnvironment: "<rootDir>/testing/environment.cjs",
    resolver: "react-native-reanimated/jest/resolver",
    setupFilesAfterEnv: ["<rootDir>/testing/set-up.ts"],
    moduleNameMapper: {
      "^lucide-react-native/icons/(.*)$":
        "<rootDir>/../node_modules/lucide-react-native/dist/cjs/icons/$1.js",
    },
    transformIgnorePatterns: [
      `/node_modules/(?!(${needsCompiling.join("|")}))`,
      "/node_modules/react-native-reanimated/plugin/",
      "/node_modules/@react-native/babel-preset/",
    ],
  })),
};
