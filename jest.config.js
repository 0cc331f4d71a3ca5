const expoPreset = require("jest-expo/jest-preset");

const seedProperties = "<rootDir>/test-utils/seed-properties.ts";

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: "server",
      roots: ["<rootDir>/server", "<rootDir>/contract"],
      testMatch: ["**/*.test.ts"],
      transform: { "\\.[jt]s$": "@swc/jest" },
      // These ship only as ES modules.
      transformIgnorePatterns: [
        "^(?!.*/(fontkit|unicode-properties|unicode-trie|dfa|linebreak)/).*/node_modules/",
      ],
      setupFiles: [seedProperties],
    },
    {
      displayName: "app",
      preset: "jest-expo",
      roots: ["<rootDir>/__tests__", "<rootDir>/src"],
      testMatch: ["**/*.test.{ts,tsx}"],
      resolver: "react-native-worklets/jest/resolver.js",
      transform: { "\\.mjs$": expoPreset.transform["\\.[jt]sx?$"] },
      // The charts' libraries also ship as ES modules.
      transformIgnorePatterns: expoPreset.transformIgnorePatterns.map((pattern) =>
        pattern.replace("(?!(", "(?!(@shopify/react-native-skia|victory-native|d3-|internmap|"),
      ),
      setupFiles: [seedProperties, "<rootDir>/test-utils/native-modules.ts"],
    },
  ],
};
