import expoConfig from "eslint-config-expo/flat.js";
import i18next from "eslint-plugin-i18next";
import jest from "eslint-plugin-jest";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";

const TEST_FILES = ["**/*.test.{js,jsx}"];

const DEV_IMPORTS = {
    regex: "(^|/)(dev|tests)/|^@spinward/dev",
    message: "Production code receives stand-ins as services; it never imports dev/ or tests/.",
};
const FIREBASE_IMPORTS = {
    regex: "^@?firebase(/|$)",
    message: "Only src/data and src/services import Firebase.",
};
const APP_IMPORTS = [
    DEV_IMPORTS,
    {
        regex: "^(react-native-web|react-dom|firebase-admin|firebase-functions|node:)",
        message: "The app runs on a phone.",
    },
    { regex: "^\\..*/functions/", message: "Import the domain as @spinward/domain." },
    { regex: "^date-fns(/locale)?$", message: "Import date-fns by subpath to keep the bundle small." },
    { regex: "^zod", message: "Schemas live in @spinward/domain." },
];

const ENVIRONMENT_SYNTAX = [
    {
        selector: "Identifier[name=/^(__DEV__|NODE_ENV|JEST_WORKER_ID)$|EMULATOR|Emulator/]",
        message: "Production code does not ask where it runs; hand the difference in as a service.",
    },
];
const APP_SYNTAX = [
    ...ENVIRONMENT_SYNTAX,
    {
        selector: "BinaryExpression > Literal[value='web'], Property[key.name='web']",
        message: "The app has no web branch; dev/ hands in what a browser lacks.",
    },
    {
        selector: "MemberExpression[property.name=/^(toSorted|Segmenter|RelativeTimeFormat|ListFormat)$/]",
        message: "Hermes does not implement this API.",
    },
    {
        selector: "MemberExpression[object.name='Alert']",
        message: "Use the app's own dialog or sheet.",
    },
];

function forbidLayers(layerNames) {
    return {
        regex: `^(\\.\\./)+(${layerNames.join("|")})/`,
        message:
            "Imports run one way: screens, then components and data, then context and services, then the domain.",
    };
}

function restrictImports(files, patterns) {
    return { files, ignores: TEST_FILES, rules: { "no-restricted-imports": ["error", { patterns }] } };
}

export default defineConfig([
    globalIgnores(["**/dist/", "**/.expo/", ".cache/", "screenshots/", "test-results/"]),
    expoConfig,
    {
        languageOptions: { ecmaVersion: "latest" },
        linterOptions: { reportUnusedDisableDirectives: "error" },
        rules: {
            eqeqeq: "error",
            "no-unused-vars": ["error", { ignoreRestSiblings: true }],
            "prefer-const": "error",
            // These rules parse every imported package, and knip and the bundler already report the same faults.
            "import/export": "off",
            "import/namespace": "off",
            "import/no-named-as-default": "off",
            "import/no-named-as-default-member": "off",
        },
    },
    {
        files: ["{functions,scripts,tests,benchmarks,dev}/**", "*.config.{js,cjs}", ...TEST_FILES],
        languageOptions: { globals: globals.node },
    },
    {
        files: ["src/**", "index.js"],
        ignores: TEST_FILES,
        rules: {
            "no-restricted-globals": ["error", "window", "document", "navigator", "location", "localStorage"],
            "no-restricted-syntax": ["error", ...APP_SYNTAX],
        },
    },
    {
        files: ["src/**/*.jsx"],
        ignores: TEST_FILES,
        plugins: { i18next },
        rules: {
            "i18next/no-literal-string": [
                "error",
                {
                    mode: "jsx-only",
                    "jsx-attributes": {
                        include: [
                            "label",
                            "title",
                            "message",
                            "placeholder",
                            "accessibilityLabel",
                            "accessibilityHint",
                            "aria-label",
                        ],
                    },
                    callees: { exclude: [".*"] },
                    "object-properties": { exclude: [".*"] },
                    words: { exclude: [/^[^\p{L}]*$/u] },
                },
            ],
        },
    },
    restrictImports(["src/**", "index.js"], [...APP_IMPORTS, FIREBASE_IMPORTS]),
    restrictImports(["src/components/**"], [...APP_IMPORTS, FIREBASE_IMPORTS, forbidLayers(["screens"])]),
    restrictImports(["src/data/**"], [...APP_IMPORTS, forbidLayers(["screens", "components", "navigation"])]),
    restrictImports(
        ["src/context/**"],
        [...APP_IMPORTS, FIREBASE_IMPORTS, forbidLayers(["screens", "components", "navigation"])],
    ),
    restrictImports(
        ["src/services/**"],
        [...APP_IMPORTS, forbidLayers(["screens", "components", "navigation", "data", "context"])],
    ),
    restrictImports(
        ["src/{theme,locales,utils}/**"],
        [...APP_IMPORTS, FIREBASE_IMPORTS, forbidLayers(["screens", "components", "navigation", "data"])],
    ),
    restrictImports(["functions/**"], [DEV_IMPORTS]),
    restrictImports(
        ["functions/domain/**"],
        [
            DEV_IMPORTS,
            { regex: "^(react|expo|@?firebase|node:)|/src/", message: "The domain is pure." },
            { regex: "^zod(?!/v3$)", message: "Import zod/v3: the other entries add 0.5 MB to the app." },
        ],
    ),
    {
        files: ["functions/**"],
        ignores: TEST_FILES,
        rules: { "no-restricted-syntax": ["error", ...ENVIRONMENT_SYNTAX] },
    },
    {
        files: ["functions/domain/**"],
        ignores: TEST_FILES,
        rules: {
            "no-restricted-properties": [
                "error",
                { object: "Date", property: "now", message: "The domain takes the time as an argument." },
            ],
        },
    },
    {
        files: [...TEST_FILES, "tests/{support,functions,rules,integration}/**"],
        languageOptions: { globals: globals.jest },
    },
    {
        files: TEST_FILES,
        extends: [jest.configs["flat/recommended"]],
        rules: {
            "jest/expect-expect": ["error", { assertFunctionNames: ["expect*", "assert*", "fc.assert"] }],
        },
    },
    {
        // Playwright's fixtures call a parameter named `use`, which is not React's hook.
        files: ["tests/**"],
        rules: { "react-hooks/rules-of-hooks": "off" },
    },
]);
