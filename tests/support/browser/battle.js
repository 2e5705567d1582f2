import { expect } from "@playwright/test";

export function getButton(page, name) {
    return page.getByRole("button", { name, exact: true });
}

/** Hosts from the Battle tab and returns the code on the screen. */
export async function hostBattle(page) {
    await getButton(page, "Host").click();
    const spelledCode = await page.getByLabel(/^Code( \w){7}$/).getAttribute("aria-label");
    return spelledCode.replace(/^Code| /g, "");
}

/** Joins from the Battle tab by typing `code`. */
export async function joinBattle(page, code) {
    await getButton(page, "Join").click();
    await page.getByRole("textbox", { name: "Battle code" }).fill(code);
    await getButton(page, "Join battle").click();
}

export async function confirmStake(page, stake) {
    await page.getByRole("textbox", { name: "Your stake" }).fill(String(stake));
    await getButton(page, "Confirm stake").click();
    await expect(getButton(page, "Confirm stake")).toBeHidden();
}

/** `finishName` is "Spin", "Over", "Burst" or "Extreme". */
export async function recordFinish(page, finishName, { nickname }) {
    await getButton(page, `${finishName} finish for ${nickname}`).click();
}

export async function recordDecidingFinish(page, finishName, player) {
    await recordFinish(page, finishName, player);
    await getButton(page, "End match").click();
}

export async function expectPoints(page, { nickname }, expectedPoints) {
    await expect(page.getByRole("status", { name: `${nickname}: ${expectedPoints} point` })).toBeVisible();
}
