import { createRequire } from "node:module";

// Expo's fetch needs a native module; without this setting Auth fails with network-request-failed.
process.env.EXPO_PUBLIC_USE_RN_FETCH = "1";

const require = createRequire(import.meta.url);

const NODE_TRANSFORM = [
    "babel-jest",
    {
        configFile: false,
        presets: [["@babel/preset-env", { targets: { node: "current" } }]],
        plugins: ["babel-plugin-transform-import-meta"],
    },
];

const ES_MODULE_PACKAGES = ["jose"];

const REACT_NATIVE_PACKAGES = [
    "react-native",
    "@react-native",
    "@react-navigation",
    "standard-navigation",
    "expo",
    "@expo",
    "@shopify/flash-list",
    "color",
];

function createNodeProject(displayName, testMatch, setupFilesAfterEnv = []) {
    return {
        displayName,
        testMatch,
        setupFilesAfterEnv,
        testEnvironment: "node",
        modulePathIgnorePatterns: ["<rootDir>/.cache/"],
        transform: { "\\.js$": NODE_TRANSFORM },
        transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULE_PACKAGES.join("|")})/)`],
    };
}

/** Under the `react-native` export condition these packages need a browser's or a phone's networking. */
function mapToNodeBuilds(packageNames) {
    return Object.fromEntries(packageNames.map((name) => [`^${name}$`, require.resolve(name)]));
}

function createPhoneProject(platform) {
    return {
        displayName: platform,
        preset: `jest-expo/${platform}`,
        testMatch: ["<rootDir>/{src,dev}/**/*.test.jsx"],
        modulePathIgnorePatterns: ["<rootDir>/.cache/"],
        transform: { "\\.[jt]sx?$": ["<rootDir>/tests/support/phone/babelTransformer.cjs", { platform }] },
        resolver: "react-native-worklets/jest/resolver",
        setupFilesAfterEnv: ["<rootDir>/tests/support/setup/phone.js"],
        moduleNameMapper: mapToNodeBuilds([
            "firebase/app",
            "firebase/auth",
            "firebase/firestore",
            "firebase/functions",
            "@firebase/firestore",
            "@firebase/functions",
            "@firebase/util",
            "uuid",
        ]),
        transformIgnorePatterns: [
            `/node_modules/(?!(${[...REACT_NATIVE_PACKAGES, ...ES_MODULE_PACKAGES].join("|")}))`,
            "/node_modules/react-native-reanimated/plugin/",
            "/node_modules/@react-native/babel-preset/",
        ],
    };
}

export default {
    // Two transactions that contend on one document take 6 s in the Firestore emulator.
    testTimeout: 60_000,
    projects: [
        createNodeProject("unit", ["<rootDir>/{functions,src,dev,scripts,benchmarks}/**/*.test.js"]),
        createNodeProject("rules", ["<rootDir>/tests/rules/**/*.test.js"]),
        createNodeProject(
            "functions",
            ["<rootDir>/tests/functions/**/*.test.js"],
            ["<rootDir>/tests/support/setup/isolatedProject.js"],
        ),
        createNodeProject(
            "integration",
            ["<rootDir>/tests/integration/**/*.test.js"],
            ["<rootDir>/tests/support/setup/mainProject.js"],
        ),
        createPhoneProject("ios"),
        createPhoneProject("android"),
    ],
};
