import { availableParallelism } from "node:os";
import { defineConfig } from "@playwright/test";
import { CONTEXT_OPTIONS, getLaunchOptions } from "./tests/support/browser/browserOptions.js";

function createScreenshotProject(language) {
    return {
        name: language,
        testDir: "tests/screenshots",
        testMatch: "*.scenes.js",
        dependencies: ["seed"],
        timeout: 240_000,
        use: { locale: language, reducedMotion: "reduce" },
    };
}

export default defineConfig({
    timeout: 120_000,
    expect: { timeout: 20_000 },
    fullyParallel: true,
    workers: Math.min(availableParallelism(), 3),
    forbidOnly: Boolean(process.env.CI),
    reporter: "list",
    use: {
        ...CONTEXT_OPTIONS,
        launchOptions: getLaunchOptions(),
        actionTimeout: 30_000,
        screenshot: "only-on-failure",
    },
    globalSetup: "./tests/support/browser/globalSetup.js",
    projects: [
        { name: "e2e", testDir: "tests/e2e", testMatch: "*.spec.js" },
        { name: "seed", testDir: "tests/screenshots", testMatch: "seed.setup.js", timeout: 300_000 },
        createScreenshotProject("en"),
        createScreenshotProject("zh-TW"),
    ],
});
