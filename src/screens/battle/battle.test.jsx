import { MINUTE_MS } from "@spinward/domain";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { impactAsync } from "expo-haptics";
import { Linking, Platform } from "react-native";
import { createFakeScanner } from "../../../dev/fakeScanner.js";
import { createPlayer } from "../../../dev/seed/createPlayer.js";
import { callOverHttp } from "../../../tests/support/callOverHttp.js";
import { readDocument } from "../../../tests/support/documents.js";
import { ageMatch, createMatchFlows, readMatch } from "../../../tests/support/matchFlows.js";
import { pressAndroidBack, setNetworkConnected } from "../../../tests/support/phone/deviceEvents.js";
import { renderApp } from "../../../tests/support/phone/renderApp.jsx";
import { waitUntil } from "../../../tests/support/waitUntil.js";

jest.mock("expo-haptics", () => ({ ...jest.requireActual("expo-haptics"), impactAsync: jest.fn() }));

const flows = createMatchFlows(callOverHttp);

async function pressButton(name) {
    fireEvent.press(await screen.findByRole("button", { name }));
}

async function scanRepeatedly(scanner, text) {
    await screen.findByText("Point the camera at the QR code");
    await act(async () => {
        for (let index = 0; index < 5; index += 1) {
            scanner.emitScan(text);
        }
    });
}

// Each joinMatch by code counts one lookup.
async function readCodeLookupCount({ userId }) {
    return (await readDocument(`rateLimits/${userId}_codeLookup`)).count;
}

test("five callbacks for one code join once, and the scanner works again after leaving", async () => {
    const [first, second] = await Promise.all([flows.createWaitingMatch(), flows.createWaitingMatch()]);
    const scanner = createFakeScanner();
    const { config } = await renderApp({ player: first.guest, path: "/battle", services: { scanner } });

    await pressButton("Join");
    await scanRepeatedly(scanner, `${config.publicPagesUrl}/battle/${first.code}`);
    await screen.findByText("Set the stake");
    expect(await readCodeLookupCount(first.guest)).toBe(1);

    await pressButton("Leave battle");
    await pressButton("Leave");
    await pressButton("Join");
    await scanRepeatedly(scanner, `${config.publicPagesUrl}/battle/${second.code}`);
    await screen.findByText("Set the stake");
    expect((await readMatch(second.matchId)).guestId).toBe(first.guest.userId);
});

test("a QR code from elsewhere is named as the cause", async () => {
    const scanner = createFakeScanner();
    await renderApp({ player: await createPlayer(), path: "/join-battle", services: { scanner } });

    await scanRepeatedly(scanner, "https://menu.example/table/12");

    expect(await screen.findByText("That QR code isn't from Spinward.")).toBeOnTheScreen();
});

test("with the camera denied, Settings is offered and a typed code joins", async () => {
    const { code, guest } = await flows.createWaitingMatch();
    const scanner = createFakeScanner({ permission: { status: "denied", canAskAgain: false } });
    await renderApp({ player: guest, path: "/join-battle", services: { scanner } });

    await pressButton("Open Settings");
    fireEvent.changeText(screen.getByLabelText("Battle code"), code);
    await pressButton("Join battle");

    expect(Linking.openSettings).toHaveBeenCalled();
    expect(await screen.findByText("Set the stake")).toBeOnTheScreen();
});

test("a stake above the balance is explained and kept", async () => {
    const { host } = await flows.createStakingMatch();
    await renderApp({ player: host });

    fireEvent.changeText(await screen.findByLabelText("Your stake"), "１０１");

    expect(await screen.findByText("That's more than you have.")).toBeOnTheScreen();
    expect(screen.getByLabelText("Your stake")).toHaveDisplayValue("１０１");
});

test("going back during a match asks first, and a concession shows the result", async () => {
    const { host, guest } = await flows.createLiveMatch();
    await renderApp({ player: host });
    await pressButton(`Extreme finish for ${guest.nickname}`);

    await (Platform.OS === "android" ? pressAndroidBack() : pressButton("Leave battle"));
    await pressButton("Concede");

    expect(await screen.findByText("100 → 80")).toBeOnTheScreen();
    expect(impactAsync).toHaveBeenCalledWith("heavy");
});

test("an idle match warns at 20 minutes, and a queue that arrives after 30 is explained", async () => {
    const { matchId, host } = await flows.createLiveMatch();
    await ageMatch(matchId, 21 * MINUTE_MS);
    await renderApp({ player: host });
    await screen.findByText(/Abandoned in \d+ min/);
    setNetworkConnected(false);
    await pressButton(`Spin finish for ${host.nickname}`);
    await screen.findByText("1 waiting to sync");
    await ageMatch(matchId, 10 * MINUTE_MS);

    setNetworkConnected(true);

    await waitUntil(async () => (await readMatch(matchId)).status === "abandoned");
    expect(
        await screen.findByText("The battle was abandoned before your phone could sync."),
    ).toBeOnTheScreen();
});

test("a match in the history opens with every finish", async () => {
    const { host, guest } = await flows.createFinishedMatch();
    await renderApp({ player: guest, path: "/history" });

    await pressButton(new RegExp(`^Lost 0–4 to ${host.nickname}`));

    expect(await screen.findByText("Extreme finish")).toBeOnTheScreen();
    expect(screen.getByText("Spin finish")).toBeOnTheScreen();
});
