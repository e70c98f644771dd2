import js from "@eslint/js";
import reactHooks from "eslint-plugin-react-hooks";
import { defineConfig, globalIgnores } from "eslint/config";
import tseslint from "typescript-eslint";

// Imports only point down this list.
const layers = ["components", "hooks", "store", "storage", "device", "i18n", "lib"];

const barrels = [
  { name: "date-fns", message: "Import by subpath: Metro ships whatever a barrel names." },
];

function restrictImports(files, patterns) {
  return { files, rules: { "no-restricted-imports": ["error", { paths: barrels, patterns }] } };
}

function layerPatterns(layer) {
  const above = layers.slice(0, layers.indexOf(layer)).map(name => `@/${name}/*`);
  const patterns = [{ group: ["../*", ...above], message: "Imports point down, through @/." }];
  if (layer === "lib") {
    patterns.push({ group: ["react*", "expo*"], message: "Rules know no React and no Expo." });
  }
  return patterns;
}

const notOnHermes = message => ({ message: `Hermes lacks it. ${message}` });

export default defineConfig(
  globalIgnores(["dist", ".expo", "android", "ios", "test-results"]),
  js.configs.recommended,
  tseslint.configs.strict,
  {
    files: ["app/**", "src/**"],
    ignores: ["src/__tests__/**"],
    extends: [reactHooks.configs.flat.recommended],
    rules: {
      eqeqeq: ["error", "always", { null: "ignore" }],
      "no-console": "error",
      "@typescript-eslint/consistent-type-imports": ["error", { disallowTypeAnnotations: false }],
      "@typescript-eslint/explicit-module-boundary-types": "error",
      "no-restricted-globals": ["error", { name: "crypto", ...notOnHermes("Use expo-crypto.") }],
      "no-restricted-properties": [
        "error",
        { property: "toSorted", ...notOnHermes("Copy, then sort.") },
        { property: "formatRange", ...notOnHermes("Format both ends.") },
        { property: "groupBy", ...notOnHermes("Use groupInto.") },
        { object: "Intl", property: "RelativeTimeFormat", ...notOnHermes("Use the catalogue.") },
        { object: "Intl", property: "ListFormat", ...notOnHermes("Use format.list.") },
        { object: "Intl", property: "Segmenter", ...notOnHermes("Match with a pattern.") },
        { object: "Alert", message: "It does nothing in a browser. Use ask()." },
      ],
      "no-restricted-syntax": [
        "error",
        { selector: "Property[key.name='signDisplay']", ...notOnHermes("Use format.signed.") },
      ],
    },
  },
  ...layers.map(layer => restrictImports([`src/${layer}/**`], layerPatterns(layer))),
  {
    files: ["*.js", "*.mjs", "{bench,e2e,plugins,scripts}/**", "src/__tests__/**"],
    rules: {
      "no-undef": "off",
      "@typescript-eslint/no-require-imports": "off",
      "@typescript-eslint/no-non-null-assertion": "off",
    },
  }
);
