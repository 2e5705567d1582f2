import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";
import { AxeBuilder } from "@axe-core/playwright";
import { expect } from "@playwright/test";
import { resolvePath } from "../../../scripts/support/paths.js";
import { PHONE_VIEWPORT, SMALL_PHONE_VIEWPORT } from "./browserOptions.js";
import { scaleText } from "./scaleText.js";

// A spinner never stops moving, so the wait for a stable image is bounded.
const MAX_SCREENSHOT_ATTEMPTS = 5;
const LARGE_FONT_SCALE = 1.3;

async function takeStableScreenshot(page) {
    let previousImage = await page.screenshot();
    for (let attempt = 1; attempt < MAX_SCREENSHOT_ATTEMPTS; attempt += 1) {
        const image = await page.screenshot();
        if (image.equals(previousImage)) {
            break;
        }
        previousImage = image;
    }
    return previousImage;
}

async function findSeriousViolations(page, ignoredRules) {
    const scanner = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ["violations"] });
    const { violations } = await scanner.analyze();
    return violations
        .filter(({ id, impact }) => ["serious", "critical"].includes(impact) && !ignoredRules.includes(id))
        .flatMap(({ id, nodes }) =>
            nodes.map(
                (node) => `${id}: ${node.failureSummary} ${node.html.replace(/ (class|style)="[^"]*"/g, "")}`,
            ),
        );
}

/** Saves the page at both phone sizes and with large text, and fails the test at its end for each serious axe finding. */
export async function capturePage(page, { area, name, language, ignoredRules = [] }) {
    const outputDirectory = resolvePath("screenshots", area);
    await mkdir(outputDirectory, { recursive: true });
    await page.evaluate(() => document.fonts.ready);

    async function saveImage(suffix) {
        const fileName = `${name}.${language}.${suffix}.png`;
        await writeFile(path.join(outputDirectory, fileName), await takeStableScreenshot(page));
    }

    await page.setViewportSize(SMALL_PHONE_VIEWPORT);
    await saveImage(SMALL_PHONE_VIEWPORT.width);
    // The browser reports a font scale of 1, so only the small phone has the compact layout of large text.
    const restoreText = await scaleText(page, LARGE_FONT_SCALE);
    await saveImage(`${SMALL_PHONE_VIEWPORT.width}-large-text`);
    await restoreText();
    await page.setViewportSize(PHONE_VIEWPORT);
    await saveImage(PHONE_VIEWPORT.width);

    expect.soft(await findSeriousViolations(page, ignoredRules), `axe findings in ${name}`).toEqual([]);
}
