import { CONTEXT_OPTIONS } from "./browserOptions.js";

const DATE_FORMAT = new Intl.DateTimeFormat("en-GB", {
    timeZone: CONTEXT_OPTIONS.timezoneId,
    year: "numeric",
    month: "numeric",
    day: "numeric",
    hour: "2-digit",
    minute: "2-digit",
});

/** Enters `time` in the challenge form's date and time pickers, and returns it as "HH:mm". */
export async function pickSchedule(page, time) {
    const { year, month, day, hour, minute } = Object.fromEntries(
        DATE_FORMAT.formatToParts(time).map(({ type, value }) => [type, value]),
    );

    await page.getByRole("button", { name: "Date:" }).click();
    // The library gives its days and its time inputs no accessible names.
    await page.getByTestId(`react-native-paper-dates-day-${year}-${month - 1}-${Number(day)}`).click();
    await page.getByRole("button", { name: "Done" }).click();

    await page.getByRole("button", { name: "Time:" }).click();
    await page.getByRole("button", { name: "toggle keyboard" }).click();
    const timeInputs = page.getByRole("dialog").getByRole("textbox");
    for (const [index, digits] of [hour, minute].entries()) {
        // Focus removes the leading zero, which would cancel the selection that fill() replaces.
        await timeInputs.nth(index).click();
        await timeInputs.nth(index).fill(digits);
    }
    await page.getByRole("button", { name: "Done" }).click();
    return `${hour}:${minute}`;
}
