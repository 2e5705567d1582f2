import "react-native-gesture-handler/jestSetup";
import "./mainProject.js";
import "../phone/deviceEvents.js";
import "../phone/pendingTimers.js";
import { format } from "node:util";
import { configure } from "@testing-library/react-native";
import { isUnexpectedConsoleMessage } from "../consoleMessages.js";
import { retryAfterStreamCorruption } from "../phone/retryAfterStreamCorruption.js";

const consoleMessages = [];

// Hermes lacks these, and Node would hide a dependency on them.
for (const name of ["PluralRules", "RelativeTimeFormat", "Segmenter", "ListFormat"]) {
    delete Intl[name];
}

// The screens wait for the emulators, which are shared with the other test workers.
configure({ asyncUtilTimeout: 20_000 });

beforeEach(() => {
    for (const method of ["warn", "error"]) {
        jest.spyOn(console, method).mockImplementation((...values) =>
            consoleMessages.push(format(...values)),
        );
    }
});

// Hooks run in this order, so the retry sees the messages before the next hook removes them.
retryAfterStreamCorruption(consoleMessages);

afterEach(() => {
    expect(consoleMessages.splice(0).filter(isUnexpectedConsoleMessage)).toEqual([]);
});

jest.mock("expo-constants", () => {
    const actualModule = jest.requireActual("expo-constants");
    const expoConfig = require("../../../dev/app.config.js").default;
    return {
        ...actualModule,
        __esModule: true,
        default: { ...actualModule.default, expoConfig, executionEnvironment: "standalone" },
    };
});

jest.mock("@react-native-async-storage/async-storage", () =>
    require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

jest.mock("@react-native-community/netinfo", () =>
    require("@react-native-community/netinfo/jest/netinfo-mock"),
);

jest.mock(
    "react-native-safe-area-context",
    () => require("react-native-safe-area-context/jest/mock").default,
);

jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));

jest.mock("react-native-reanimated", () => ({
    ...require("react-native-reanimated/mock"),
    useReducedMotion: () => true,
}));

// FlashList's own jestSetup.js replaces the list with an export that version 2.0 no longer has.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
    const measureViewport = () => ({ x: 0, y: 0, width: 390, height: 844 });
    return {
        ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
        measureParentSize: measureViewport,
        measureFirstChildLayout: measureViewport,
        measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
    };
});

jest.mock("expo-crypto", () => ({
    ...jest.requireActual("expo-crypto"),
    randomUUID: () => require("node:crypto").randomUUID(),
    digestStringAsync: async (algorithm, text) =>
        require("node:crypto").createHash(algorithm.replace("-", "")).update(text).digest("hex"),
}));

jest.mock("expo-secure-store", () => require("../phone/fakeSecureStore.js"));
