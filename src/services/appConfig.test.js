import { readFileSync } from "node:fs";
import { parseAppConfig, pickAppVariables } from "./appConfig.js";

const ENVIRONMENT = {
    APPLICATION_ID: "example.spinward",
    FIREBASE_API_KEY: "key",
    FIREBASE_PROJECT_ID: "project",
    PUBLIC_PAGES_URL: "https://pages.spinward.example/",
    SUPPORT_EMAIL: "support@spinward.example",
};

function parseEnvironment(changes) {
    return parseAppConfig(pickAppVariables({ ...ENVIRONMENT, ...changes }));
}

test("the required variables are enough, and the address loses its trailing slash", () => {
    expect(parseEnvironment()).toMatchObject({
        publicPagesUrl: "https://pages.spinward.example",
        lineChannelId: "",
    });
});

test("the error names every missing or blank variable", () => {
    expect(() => parseEnvironment({ FIREBASE_API_KEY: undefined, SUPPORT_EMAIL: " " })).toThrow(
        "FIREBASE_API_KEY, SUPPORT_EMAIL",
    );
});

test.each(["http://pages.spinward.example", "https://spinward.example/servePublicPages", "spinward.example"])(
    "the public address %s is refused",
    (url) => {
        expect(() => parseEnvironment({ PUBLIC_PAGES_URL: url })).toThrow("PUBLIC_PAGES_URL must be");
    },
);

test("no other variable of the build reaches the app", () => {
    expect(pickAppVariables({ ...ENVIRONMENT, EXPO_TOKEN: "secret" })).not.toHaveProperty("EXPO_TOKEN");
});

test(".env.example lists every variable", () => {
    const documentedNames = readFileSync(".env.example", "utf8").match(/^\w+(?==)/gm);

    expect(documentedNames).toEqual(expect.arrayContaining(Object.keys(pickAppVariables({}))));
});
