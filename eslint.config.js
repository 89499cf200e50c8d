const eslint = require("@eslint/js");
const { createTypeScriptImportResolver } = require("eslint-import-resolver-typescript");
const { importX } = require("eslint-plugin-import-x");
const reactHooks = require("eslint-plugin-react-hooks");
const globals = require("globals");
const typescript = require("typescript-eslint");

/** Each layer imports only the layers after it. */
const LAYERS = [
  "app",
  "navigation",
  "screens",
  "components",
  "hooks",
  "store",
  "services",
  "domain",
];
/** These import at most `types`. */
const LEAF_DIRECTORIES = ["helpers", "theme", "assets"];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map(upperLayer => `./src/${upperLayer}`),
}));
const leafZones = [...LEAF_DIRECTORIES, "types"].map(directory => ({
  target: `./src/${directory}`,
  from: "./src",
  except: [...new Set([`./${directory}`, "./types"])],
}));
const otherZones = [
  { target: ["./src", "./index.js"], from: ["./dev", "./test", "./scripts"] },
  { target: "./src/components/Common", from: "./src/store" },
];

module.exports = typescript.config(
  { ignores: ["ios", "build", "coverage", "vendor", ".jest-inline-modules"] },
  eslint.configs.recommended,
  typescript.configs.strict,
  reactHooks.configs.flat.recommended,
  {
    plugins: { "import-x": importX },
    settings: {
      "import-x/extensions": [".ts", ".tsx", ".js"],
      "import-x/parsers": { "@typescript-eslint/parser": [".ts", ".tsx"] },
      "import-x/ignore": ["node_modules"],
      "import-x/resolver-next": [createTypeScriptImportResolver()],
    },
    rules: {
      eqeqeq: "error",
      "import-x/no-cycle": ["error", { ignoreExternal: true }],
      "import-x/no-duplicates": "error",
      "import-x/order": [
        "error",
        { alphabetize: { order: "asc", caseInsensitive: true }, "newlines-between": "never" },
      ],
      "@typescript-eslint/consistent-type-imports": "error",
    },
  },
  {
    files: ["src/**", "index.js"],
    ignores: ["**/*.test.ts", "**/*.test.tsx"],
    rules: {
      "import-x/no-restricted-paths": [
        "error",
        { zones: [...layerZones, ...leafZones, ...otherZones] },
      ],
    },
  },
  {
    files: ["src/domain/**"],
    rules: { "no-restricted-imports": ["error", "react", "react-native"] },
  },
  {
    files: ["**/*.js"],
    languageOptions: { globals: globals.node },
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
);
