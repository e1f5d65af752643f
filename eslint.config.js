import expo from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import imports from "eslint-plugin-import";
import typescript from "typescript-eslint";

import { layers } from "./scripts/lint-layers.js";

const tests = ["**/*.test.{ts,tsx}", "**/testing/**", "e2e/**"];

// From the top down: each part imports only from those after it.
const SERVER_LAYERS = [
  // What assembles and runs, and actions that span features
  ...["testing", "releases", "stand-in", "cli", "demo", "app", "import", "export", "actions"],
  // Pages, feeds and the sitemap, on the features' reads
  "pages",
  // Features
  ...[
    "moderation",
    "votes",
    "favorites",
    "follows",
    "comments",
    "search",
    "articles",
    "search-index",
    "mentions",
    "people",
    "images",
    "accounts",
  ],
  // The base, which knows no feature
  ...["mail", "http", "writes", "viewer", "context", "db"],
  ...["data-dir", "settings", "request-error", "operator-error", "secrets", "give-way", "time"],
];

const APP_LAYERS = [
  ...["testing", "components", "session", "takeover", "drafts", "queries"],
  ...["mentions", "markdown", "editing"],
  ...["services", "pictures", "api", "i18n", "storage", "theme", "config", "utils"],
];

const COMPONENT_LAYERS = [
  "root",
  // Features
  ...["home", "profile", "settings", "notifications", "editor", "drafts", "article", "comments"],
  ...["account", "moderation", "search", "feed", "markdown", "people"],
  // The frame of a screen, and the parts that know no feature
  ...["navigation", "ui"],
];

const SCREENS = ["mobile/app/**", "mobile/src/components/**"];
const DATA_MESSAGE = "Screens read and write through the hooks of queries/, session/ and drafts/.";
const STYLE_MESSAGE = "Screens are styled with props. Only ui/ and the article's text use style sheets.";

const ZONES = [
  { target: "contract", from: ["server", "mobile"] },
  { target: "server", from: "mobile" },
  { target: "mobile", from: "server" },
  ...layers("server/src", SERVER_LAYERS),
  ...layers("mobile/src", APP_LAYERS),
  ...layers("mobile/src/components", COMPONENT_LAYERS),
];

export default defineConfig(
  globalIgnores(["**/dist/", "**/.cache/", "**/.expo/", "data/", "test-results/", "mobile/assets/generated/"]),
  { files: ["mobile/**"], extends: [expo] },
  {
    ignores: ["mobile/**"],
    extends: [typescript.configs.recommended],
    plugins: { import: imports },
    settings: { "import/resolver": { node: { extensions: [".ts", ".js"] } } },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: tests,
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
    },
  },
  {
    files: ["{contract,server,mobile}/**/*.{ts,tsx}"],
    ignores: tests,
    rules: { "import/no-restricted-paths": ["error", { basePath: import.meta.dirname, zones: ZONES }] },
  },
  {
    files: SCREENS,
    ignores: tests,
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: [{ regex: "/services/|/api/http$|/account-cache$|^@tanstack/|^axios$", message: DATA_MESSAGE }] },
      ],
    },
  },
  {
    files: SCREENS,
    ignores: ["mobile/src/components/{ui,markdown}/**"],
    rules: {
      "no-restricted-syntax": [
        "error",
        {
          selector:
            "ImportSpecifier[imported.name='StyleSheet'], JSXOpeningElement[name.name!='StatusBar'] > JSXAttribute[name.name='style']",
          message: STYLE_MESSAGE,
        },
      ],
    },
  },
  // Metro finds assets, and Jest its mocks, only through `require`.
  {
    files: ["mobile/src/theme/font-files*", "mobile/**/testing/**/*.ts", "mobile/**/*.test.{ts,tsx}"],
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
  { files: ["mobile/**/*.mjs"], languageOptions: { ecmaVersion: "latest", parserOptions: { ecmaVersion: "latest" } } },
  { files: ["mobile/**"], settings: { "import/resolver": { typescript: { project: "mobile/tsconfig.json" } } } },
  // tsc already proves that imports resolve, and knows the platform twins.
  { files: ["mobile/**"], rules: { "import/no-unresolved": "off", "import/namespace": "off" } },
);
