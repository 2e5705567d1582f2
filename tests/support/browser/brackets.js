import { expect } from "@playwright/test";

import { createServerServices } from "../../../dev/createServerServices.js";

export function getBracketPageUrl(shareSlug) {
    return `${createServerServices().getConfig().publicPagesUrl}/bracket/${shareSlug}`;
}

/** Returns a locator for the card of `slot`, or for every card without one. Its name starts with the slot. */
export function getMatchCard(page, slot = "(?:[WL]\\d+-|GF)\\d+") {
    return page.getByRole("button", { name: new RegExp(`^${slot}[:：]`) });
}

/** Taps both scores in the open result sheet, which does not save them yet. */
export async function chooseScores(page, aScore, bScore) {
    const sheet = page.getByRole("dialog");
    const getScoreKeys = (score) => sheet.getByRole("radio").filter({ hasText: String(score) });
    await getScoreKeys(aScore).first().click();
    await getScoreKeys(bScore).last().click();
}

/** Drags the grid by `deltaY` points with one finger, as a phone reports it. */
export async function dragGrid(page, deltaY) {
    await expect(page.getByRole("dialog")).toHaveCount(0);
    const { x, y, width, height } = await page.getByTestId("bracket-grid").boundingBox();
    const session = await page.context().newCDPSession(page);
    const sendTouch = (type, touchPoints) => session.send("Input.dispatchTouchEvent", { type, touchPoints });
    const start = { x: x + width / 4, y: y + (height - deltaY) / 2 };
    await sendTouch("touchStart", [start]);
    for (let step = 1; step <= 10; step += 1) {
        await sendTouch("touchMove", [{ x: start.x, y: start.y + (deltaY * step) / 10 }]);
    }
    await sendTouch("touchEnd", []);
    await session.detach();
}
