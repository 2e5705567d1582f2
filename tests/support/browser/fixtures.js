import path from "node:path";
import { test as baseTest, expect } from "@playwright/test";
import { connectAdminSdk } from "../../../dev/connectAdminSdk.js";
import { isUnexpectedConsoleMessage } from "../consoleMessages.js";
import { createTranslator } from "../createTranslator.js";
import { capturePage } from "./capture.js";
import { storeSession } from "./storeSession.js";

connectAdminSdk();

function collectConsoleProblems(page, problems) {
    page.on("pageerror", (error) => problems.push(error.stack ?? error.message));
    page.on("console", (message) => {
        if (["warning", "error"].includes(message.type()) && isUnexpectedConsoleMessage(message.text())) {
            problems.push(message.text());
        }
    });
}

export const test = baseTest.extend({
    /**
     * `openApp({ player, path, ...contextOptions })` opens the app in a browser context of its own, signed
     * in when `player` is given, and returns the page. A console warning or a page error fails the test.
     */
    async openApp({ browser }, use) {
        const contexts = [];
        const problems = [];
        await use(async ({ player, path: appPath = "/", ...contextOptions } = {}) => {
            const context = await browser.newContext(contextOptions);
            contexts.push(context);
            const page = await context.newPage();
            collectConsoleProblems(page, problems);
            if (player) {
                await storeSession(page, player);
            }
            await page.goto(appPath);
            return page;
        });
        await Promise.all(contexts.map((context) => context.close()));
        expect(problems, "console warnings and page errors").toEqual([]);
    },

    /** The app's translation function, in the project's language. */
    async t({ locale }, use) {
        await use(createTranslator(locale));
    },

    /**
     * `capture(page, name, { ignoredRules })` saves screenshots/<area>/<name>.<language>.<size>.png and scans
     * the page. `ignoredRules` lists the axe rules that a library on the page breaks.
     */
    async capture({ locale }, use, testInfo) {
        const area = path.basename(testInfo.file, ".scenes.js");
        await use((page, name, options) => capturePage(page, { ...options, area, name, language: locale }));
    },
});

export { expect };
