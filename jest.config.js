const shared = { setupFiles: ["<rootDir>/test-utils/seed-properties.ts"] };

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...shared,
      displayName: "server",
      roots: ["<rootDir>/server", "<rootDir>/contract"],
      testMatch: ["**/*.test.ts"],
      transform: { "\\.ts$": "@swc/jest" },
    },
  ],
};
