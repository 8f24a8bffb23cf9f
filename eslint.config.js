const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const checkFile = require("eslint-plugin-check-file");

/** A directory under src/ may import only the directories listed after it. */
const IMPORT_ORDER = [
  "app",
  "features/startup",
  "features/home",
  "features/onboarding",
  "features/settings",
  "features/report",
  "features/search",
  "features/statement-import",
  "features/reconciliation",
  "features/backup",
  "features/visits",
  "features/decisions",
  "features/conditions",
  "features/transactions",
  "features/records",
  "features/periods",
  "features/ward",
  "features/drafts",
  "features/photos",
  "features/reminders",
  "features/analytics",
  "features/app-lock",
  "features/preferences",
  "components",
  "services",
  "lib",
  "styles",
];

function restrictImports(directory, forbiddenDirectories) {
  const patterns = [
    {
      group: [...forbiddenDirectories.map((name) => `@/${name}/*`), "@dev/*", "@test/*"],
      message: `src/${directory} may import only the directories after it in IMPORT_ORDER.`,
    },
    { group: ["../../*"], message: "Import other directories through the @/ alias." },
  ];
  return {
    files: [`src/${directory}/**`],
    ignores: ["**/*.test.*"],
    rules: { "no-restricted-imports": ["error", { patterns }] },
  };
}

module.exports = defineConfig([
  globalIgnores(["**/dist/", "**/.expo/", "ios/", "android/", "expo-env.d.ts"]),
  expoConfig,
  {
    // TypeScript reports these faults, and the rules parse every dependency to find them.
    rules: {
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    languageOptions: {
      parserOptions: { project: "./test/tsconfig.json", tsconfigRootDir: __dirname },
    },
    plugins: { "check-file": checkFile },
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-floating-promises": "error",
      "@typescript-eslint/no-misused-promises": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
      "check-file/filename-naming-convention": [
        "error",
        { "**/!(_layout|+*|[0-9]*).{ts,tsx}": "KEBAB_CASE" },
        { ignoreMiddleExtensions: true },
      ],
      "max-lines": ["error", 300],
    },
  },
  {
    files: ["**/*.{js,cjs}"],
    languageOptions: { globals: { __dirname: "readonly" } },
  },
  {
    // pdf-lib is large, so it is evaluated on first use and not at start-up.
    files: ["src/features/report/lib/pdf-volume.ts"],
    rules: { "@typescript-eslint/no-require-imports": ["error", { allow: ["^@cantoo/pdf-lib$"] }] },
  },
  ...IMPORT_ORDER.map((directory, index) =>
    restrictImports(directory, ["adapters", ...IMPORT_ORDER.slice(0, index)]),
  ),
  restrictImports("adapters", ["app", "features"]),
]);
