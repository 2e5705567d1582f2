import { createPagesApp } from "./createPagesApp.js";
import { en } from "./text/en.js";
import { zhTW } from "./text/zhTW.js";

const CONFIG = {
    publicPagesUrl: "https://pages.spinward.example",
    supportEmail: "support@spinward.example",
    operatorName: "Tops & <Co>",
    applicationId: "example.spinward",
    appleTeamId: "TEAM123456",
    androidCertificateFingerprints: ["AB:CD"],
    appStoreUrl: "https://store.example/spinward",
};

function requestPage(path, { headers, config } = {}) {
    return createPagesApp({ getConfig: () => ({ ...CONFIG, ...config }) }).request(path, { headers });
}

async function readPage(path, options) {
    return (await requestPage(path, options)).text();
}

function describeStructure(text) {
    return JSON.stringify(text, (key, value) =>
        typeof value === "string" ? String(value.match(/\{\w+\}/g)) : value,
    );
}

test("both languages have the same sections and placeholders", () => {
    expect(describeStructure(zhTW)).toBe(describeStructure(en));
});

test.each([
    ["/privacy", "privacy"],
    ["/terms/", "terms"],
    ["/support", "support"],
    ["/delete-account", "deletion"],
])("%s is served in both languages with the support address", async (path, name) => {
    const [englishPage, chinesePage] = await Promise.all([readPage(path), readPage(`${path}?lang=zh-TW`)]);

    expect(englishPage).toContain(`<h1>${en[name].title}</h1>`);
    expect(chinesePage).toContain(`<h1>${zhTW[name].title}</h1>`);
    expect(englishPage).toContain('href="mailto:support@spinward.example"');
});

test.each([
    ["/", "zh-HK,en;q=0.5", "zh-TW"],
    ["/", "en-US,zh-TW;q=0.5", "en"],
    ["/", "ja", "en"],
    ["/?lang=en", "zh-TW", "en"],
])("%s with Accept-Language %s is in %s", async (path, acceptLanguage, expectedLanguage) => {
    const page = await readPage(path, { headers: { "Accept-Language": acceptLanguage } });

    expect(page).toContain(`<html lang="${expectedLanguage}">`);
});

test("the operator's name is escaped", async () => {
    expect(await readPage("/privacy")).toContain("Tops &amp; &lt;Co&gt;");
});

test.each(["battle", "invite", "tournament"])(
    "a %s link opens the app or its store listing",
    async (kind) => {
        const page = await readPage(`/${kind}/abc2345`);

        expect(page).toContain(`href="spinward://${kind}/ABC2345"`);
        expect(page).toContain(`href="${CONFIG.appStoreUrl}"`);
    },
);

test.each(["/battle/ABC", "/invite/%3Cb%3EABCD", "/unknown"])(
    "%s is a page with status 404",
    async (path) => {
        const response = await requestPage(path);

        expect(response.status).toBe(404);
        expect(await response.text()).toContain(en.notFound.title);
    },
);

test("the sign-in redirect forwards only code, state and error, to the app", async () => {
    const response = await requestPage(
        "/sign-in-redirect?code=a%26b&state=s1&redirect_uri=https://other.example",
    );

    expect(response.status).toBe(302);
    expect(response.headers.get("Location")).toBe("spinward://sign-in-return?code=a%26b&state=s1");
});

test("Apple's app-link file names the app and only its own paths", async () => {
    const response = await requestPage("/.well-known/apple-app-site-association");

    const [{ appIDs, components }] = (await response.json()).applinks.details;
    expect(appIDs).toEqual(["TEAM123456.example.spinward"]);
    expect(components.map((component) => component["/"])).toEqual([
        "/battle/*",
        "/invite/*",
        "/tournament/*",
        "/bracket/*",
    ]);
});

test("Android's app-link file names the package and its certificates", async () => {
    const response = await requestPage("/.well-known/assetlinks.json");

    const [{ target }] = await response.json();
    expect(target).toMatchObject({ package_name: "example.spinward", sha256_cert_fingerprints: ["AB:CD"] });
});

test.each(["apple-app-site-association", "assetlinks.json"])(
    "%s is absent without its settings",
    async (fileName) => {
        const config = { appleTeamId: "", androidCertificateFingerprints: [] };

        expect((await requestPage(`/.well-known/${fileName}`, { config })).status).toBe(404);
    },
);
