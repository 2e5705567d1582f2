import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";
import { AxeBuilder } from "@axe-core/playwright";
import { expect } from "@playwright/test";
import { resolvePath } from "../../../scripts/support/paths.js";
import { PHONE_VIEWPORT, SMALL_PHONE_VIEWPORT } from "./browserOptions.js";

// A spinner never stops moving, so the wait for a stable image is bounded.
const MAX_SCREENSHOT_ATTEMPTS = 5;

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

async function findSeriousViolations(page, excludedSelector) {
    const scanner = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ["violations"] });
    const { violations } = await (excludedSelector ? scanner.exclude(excludedSelector) : scanner).analyze();
    return violations
        .filter(({ impact }) => ["serious", "critical"].includes(impact))
        .flatMap(({ id, nodes }) =>
            nodes.map(
                (node) => `${id}: ${node.failureSummary} ${node.html.replace(/ (class|style)="[^"]*"/g, "")}`,
            ),
        );
}

/** Saves the page at both phone sizes, and fails the test at its end for each serious axe finding. */
export async function capturePage(page, { area, name, language, exclude }) {
    const outputDirectory = resolvePath("screenshots", area);
    await mkdir(outputDirectory, { recursive: true });
    await page.evaluate(() => document.fonts.ready);
    for (const viewport of [SMALL_PHONE_VIEWPORT, PHONE_VIEWPORT]) {
        await page.setViewportSize(viewport);
        const fileName = `${name}.${language}.${viewport.width}.png`;
        await writeFile(path.join(outputDirectory, fileName), await takeStableScreenshot(page));
    }
    expect.soft(await findSeriousViolations(page, exclude), `axe findings in ${name}`).toEqual([]);
}
