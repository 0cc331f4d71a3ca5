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
