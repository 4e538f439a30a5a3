import js from "@eslint/js";
import expoConfig from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";
import tseslint from "typescript-eslint";

const MOBILE_FILES = ["mobile/**/*.{js,ts,tsx}", "test/mobile/**/*.{js,ts,tsx}"];
const TOOLING = ["**/dev/**", "**/test/**", "**/bench/**"];
const BACKEND = ["@rotapin/backend/**", "**/backend/**"];
const MOBILE = ["@rotapin/mobile/**", "**/mobile/**"];

/** Imports run one way: core <- backend, mobile <- dev, test, bench. */
function restrictImports(files, group, paths = []) {
  const patterns = [{ group, message: "This import reverses the dependency direction." }];
  return { files, rules: { "no-restricted-imports": ["error", { patterns, paths }] } };
}

export default defineConfig(
  globalIgnores([
    "**/dist/",
    "**/dist-native/",
    "**/.expo/",
    "backend/src/generated/",
    "bench/output/",
    "test-results/",
  ]),
  {
    files: ["**/*.{js,mjs,ts}"],
    ignores: MOBILE_FILES,
    extends: [js.configs.recommended, tseslint.configs.recommended],
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: "error",
      "@typescript-eslint/no-unused-vars": ["error", { ignoreRestSiblings: true }],
    },
  },
  {
    files: MOBILE_FILES,
    extends: [expoConfig],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: {
      // TypeScript and the bundlers already resolve every import.
      "import/no-unresolved": "off",
      "import/namespace": "off",
      "import/default": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  restrictImports(["core/src/**"], [...TOOLING, ...BACKEND, ...MOBILE]),
  restrictImports(["backend/src/**"], [...TOOLING, ...MOBILE]),
  restrictImports(
    ["mobile/src/**", "mobile/index.ts"],
    [...TOOLING, ...BACKEND],
    ["lucide-react-native", "date-fns"].map((name) => ({
      name,
      allowTypeImports: true,
      message: "Import the subpath: Metro bundles a barrel module whole.",
    })),
  ),
);
