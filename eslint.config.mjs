import js from "@eslint/js";
import { defineConfig } from "eslint/config";
import reactHooks from "eslint-plugin-react-hooks";
import globals from "globals";
import typescript from "typescript-eslint";

const TEST_FILES = ["**/__tests__/**", "e2e/**", "test-utils/**"];

const UNSHIPPED = ["dev", "__tests__", "test-utils", "e2e", "bench"];

/** Forbids `files` to import, by relative path, the named directories or modules. */
function forbidImports(files, names, ignores = []) {
  const regex = `^\\.\\.?/(.*/)?(${[...UNSHIPPED, ...names].join("|")})(/|$)`;
  const message = "Imports run one way. See docs/architecture.md.";
  return {
    files,
    ignores,
    rules: { "no-restricted-imports": ["error", { patterns: [{ regex, message }] }] },
  };
}

/** Chromium and Node have these, so no test would notice that a phone's engine may not. */
const UNSUPPORTED_IN_HERMES = [
  ...[
    "toSorted",
    "isSubsetOf",
    "isSupersetOf",
    "isDisjointFrom",
    "difference",
    "symmetricDifference",
    "toBase64",
  ].map((property) => ({ property })),
  ...[
    "DisplayNames",
    "DurationFormat",
    "ListFormat",
    "Locale",
    "PluralRules",
    "RelativeTimeFormat",
    "Segmenter",
  ].map((property) => ({ object: "Intl", property })),
  { object: "Object", property: "groupBy" },
  { object: "Map", property: "groupBy" },
  { object: "Array", property: "fromAsync" },
  { object: "Uint8Array", property: "fromBase64" },
].map((api) => ({ ...api, message: "Hermes may not implement it." }));

const BROWSER_GLOBALS = [
  "window",
  "document",
  "navigator",
  "location",
  "localStorage",
  "crypto",
].map((name) => ({ name, message: "It is a browser API. Use React Native's or Expo's." }));

const SERVER_ENTRIES = ["src", "main", "app", "admin"];
const PRIVILEGED = ["db/connect", "dependencies"];

export default defineConfig(
  { ignores: ["**/dist/", "**/.expo/", ".cache/", "test-results/", "ios/", "android/"] },
  js.configs.recommended,
  typescript.configs.recommended,
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    extends: [typescript.configs.recommendedTypeCheckedOnly],
    rules: {
      "@typescript-eslint/no-misused-promises": [
        "error",
        { checksVoidReturn: { attributes: false } },
      ],
    },
    languageOptions: {
      parserOptions: { project: ["tsconfig.json", "server/tsconfig.json", "dev/tsconfig.json"] },
    },
  },
  {
    rules: {
      eqeqeq: "error",
      "@typescript-eslint/no-unused-vars": [
        "error",
        { argsIgnorePattern: "^_", ignoreRestSiblings: true },
      ],
    },
  },
  { files: ["{app,src,dev/client}/**/*.{ts,tsx}"], extends: [reactHooks.configs.flat.recommended] },
  {
    files: ["index.tsx", "{app,src,contract/src}/**/*.{ts,tsx}"],
    rules: {
      "no-restricted-properties": ["error", ...UNSUPPORTED_IN_HERMES],
      "no-restricted-globals": ["error", ...BROWSER_GLOBALS],
    },
  },
  {
    files: ["**/*.js"],
    languageOptions: { globals: globals.node },
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },

  forbidImports(["contract/src/**"], ["src", "server", "app"]),
  forbidImports(["index.tsx", "src/**"], ["server", "app"]),
  forbidImports(["app/**"], ["server", "api"]),
  forbidImports(["src/components/**"], ["server", "app", "api"]),
  forbidImports(["src/hooks/**"], ["server", "app", "components"]),
  forbidImports(
    ["src/{session,offline,store,device,i18n,utils}/**"],
    ["server", "app", "components", "hooks"],
  ),
  forbidImports(
    ["src/api/**"],
    ["server", "app", "components", "hooks", "session", "offline", "store"],
  ),

  forbidImports(["server/src/**"], ["src"]),
  forbidImports(["server/src/features/**"], [...SERVER_ENTRIES, ...PRIVILEGED, "outbound/ai"]),
  forbidImports(["server/src/features/ai/**"], [...SERVER_ENTRIES, ...PRIVILEGED]),
  forbidImports(
    ["server/src/features/{auth,platform}/**", "server/src/features/routes.ts"],
    [...SERVER_ENTRIES, "outbound/ai"],
  ),
  forbidImports(["server/src/{intake,operations}/**"], [...SERVER_ENTRIES, "outbound/ai"]),
  forbidImports(["server/src/{http,jobs,documents}/**"], [...SERVER_ENTRIES, "features"]),
  forbidImports(["server/src/{db,outbound}/**"], [...SERVER_ENTRIES, "features", "http"]),
);
