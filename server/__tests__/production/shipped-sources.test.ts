import { assertShippable } from "../../../scripts/shipped-sources";

test.each([
  "dev/demo/cast.ts",
  "server/__tests__/support/fixtures.ts",
  "test-utils/native-modules.ts",
  "src/theme.test.ts",
])("a build that bundles %s fails", (sourcePath) => {
  expect(() => assertShippable("android", ["index.tsx", sourcePath])).toThrow(sourcePath);
});

test("a build of product code and libraries passes", () => {
  const sourcePaths = ["src/device/ports.ts", "node_modules/library/dev/index.js"];

  expect(() => assertShippable("android", sourcePaths)).not.toThrow();
});
