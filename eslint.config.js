import expo from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import typescript from "typescript-eslint";

const tests = ["**/*.test.{ts,tsx}", "**/testing/**", "e2e/**"];

export default defineConfig(
  globalIgnores(["**/dist/", "**/.cache/", "**/.expo/", "data/", "test-results/", "mobile/assets/generated/"]),
  { files: ["mobile/**"], extends: [expo] },
  { ignores: ["mobile/**"], extends: [typescript.configs.recommended] },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: tests,
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
    },
  },
  // Metro finds assets, and Jest its mocks, only through `require`.
  {
    files: ["mobile/src/theme/font-files*", "mobile/**/testing/**/*.ts", "mobile/**/*.test.{ts,tsx}"],
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
  { files: ["mobile/**/*.mjs"], languageOptions: { ecmaVersion: "latest", parserOptions: { ecmaVersion: "latest" } } },
  // tsc already proves that imports resolve, and knows the platform twins.
  { files: ["mobile/**"], rules: { "import/no-unresolved": "off", "import/namespace": "off" } },
);
