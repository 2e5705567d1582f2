import { getPlayerStake, MINUTE_MS } from "@spinward/domain";
import { act, screen } from "@testing-library/react-native";
import { impactAsync } from "expo-haptics";
import { useKeepAwake } from "expo-keep-awake";
import { Linking, Platform } from "react-native";
import { createFakeScanner } from "../../../dev/fakeScanner.js";
import { createPlayer } from "../../../dev/seed/createPlayer.js";
import { callOverHttp } from "../../../tests/support/callOverHttp.js";
import { readDocument } from "../../../tests/support/documents.js";
import { ageMatch, createMatchFlows, readMatch } from "../../../tests/support/matchFlows.js";
import {
    pressAndroidBack,
    setAppState,
    setNetworkConnected,
} from "../../../tests/support/phone/deviceEvents.js";
import { renderApp } from "../../../tests/support/phone/renderApp.jsx";
import { pressControl, typeText } from "../../../tests/support/phone/userActions.js";
import { waitUntil } from "../../../tests/support/waitUntil.js";

jest.mock("expo-haptics", () => ({ ...jest.requireActual("expo-haptics"), impactAsync: jest.fn() }));
jest.mock("expo-keep-awake", () => ({ useKeepAwake: jest.fn() }));

const flows = createMatchFlows(callOverHttp);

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

    await pressControl("Join");
    await scanRepeatedly(scanner, `${config.publicPagesUrl}/battle/${first.code}`);
    await screen.findByText("Set the stake");
    expect(await readCodeLookupCount(first.guest)).toBe(1);

    await pressControl("Leave battle");
    await pressControl("Leave");
    await pressControl("Join");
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

    await pressControl("Open Settings");
    await typeText("Battle code", code);
    await pressControl("Join battle");

    expect(Linking.openSettings).toHaveBeenCalled();
    expect(await screen.findByText("Set the stake")).toBeOnTheScreen();
});

test("camera access granted in Settings opens the scanner on return", async () => {
    const scanner = createFakeScanner({ permission: { status: "denied", canAskAgain: false } });
    await renderApp({ player: await createPlayer(), path: "/join-battle", services: { scanner } });
    await pressControl("Open Settings");
    setAppState("background");
    scanner.getPermission = async () => ({ status: "granted", canAskAgain: true });

    setAppState("active");

    expect(await screen.findByText("Point the camera at the QR code")).toBeOnTheScreen();
});

test("going back from the host's QR code cancels the code", async () => {
    const { matchId, host } = await flows.createWaitingMatch();
    await renderApp({ player: host, path: "/battle" });
    await screen.findByRole("img", { name: "QR code of this battle" });

    await (Platform.OS === "android" ? pressAndroidBack() : pressControl("Close"));

    expect(await screen.findByRole("button", { name: "Host" })).toBeOnTheScreen();
    expect(await readMatch(matchId)).toMatchObject({ status: "abandoned", leaverId: host.userId });
});

test("a stake above the balance is explained and kept", async () => {
    const { host } = await flows.createStakingMatch();
    await renderApp({ player: host });

    await typeText("Your stake", "１０１");

    expect(await screen.findByText("That's more than you have.")).toBeOnTheScreen();
    expect(screen.getByLabelText("Your stake")).toHaveDisplayValue("１０１");
});

test("changing a confirmed stake withdraws its confirmation on the server", async () => {
    const { matchId, host } = await flows.createConfirmedMatch();
    await renderApp({ player: host });

    await typeText("Your stake", "30");

    await waitUntil(async () => !getPlayerStake(await readMatch(matchId), host.userId).isConfirmed);
    expect(screen.getByRole("button", { name: "Start battle" })).toBeDisabled();
});

test("a changed target asks for the stake's confirmation again", async () => {
    const { matchId, guest } = await flows.createConfirmedMatch();
    await renderApp({ player: guest });

    await pressControl("First to 7", "radio");

    expect(await screen.findByRole("button", { name: "Confirm stake" })).toBeOnTheScreen();
    expect((await readMatch(matchId)).targetPoints).toBe(7);
});

test.each([
    ["hosting", flows.createWaitingMatch, "Cancel"],
    ["scoring", flows.createLiveMatch, "Leave battle"],
])("the screen stays awake while %s", async (_, createMatch, buttonName) => {
    const { host } = await createMatch();
    useKeepAwake.mockClear();

    await renderApp({ player: host });

    await screen.findByRole("button", { name: buttonName });
    expect(useKeepAwake).toHaveBeenCalled();
});

test("a guest whose own phone is offline sees Reconnecting", async () => {
    const { guest } = await flows.createLiveMatch();
    await renderApp({ player: guest });
    await screen.findByText("Ready to launch");

    setNetworkConnected(false);

    expect(await screen.findByText("Reconnecting")).toBeOnTheScreen();
    expect(screen.getByText(/^Your phone is offline/)).toBeOnTheScreen();
});

test("a guest has no free exit while the host's heartbeat is stale", async () => {
    const { matchId, guest } = await flows.createLiveMatch();
    await ageMatch(matchId, MINUTE_MS);
    await renderApp({ player: guest });
    await screen.findByText(/phone is out of contact/);

    await pressControl("Leave battle");

    expect(await screen.findByText("Concede this battle?")).toBeOnTheScreen();
});

test("Done on the result leads to Me", async () => {
    const { matchId, host } = await flows.createFinishedMatch();
    await renderApp({ player: host, path: `/match/${matchId}` });

    await pressControl("Done");

    expect(await screen.findByRole("tab", { name: "Me", selected: true })).toBeOnTheScreen();
});

test("going back during a match asks first, and a concession shows the result", async () => {
    const { host, guest } = await flows.createLiveMatch();
    await renderApp({ player: host });
    await pressControl(`Extreme finish for ${guest.nickname}`);

    await (Platform.OS === "android" ? pressAndroidBack() : pressControl("Leave battle"));
    await pressControl("Concede");

    expect(await screen.findByText("100 → 80")).toBeOnTheScreen();
    expect(impactAsync).toHaveBeenCalledWith("heavy");
});

test("an idle match warns at 20 minutes, and a queue that arrives after 30 is explained", async () => {
    const { matchId, host } = await flows.createLiveMatch();
    await ageMatch(matchId, 21 * MINUTE_MS);
    await renderApp({ player: host });
    await screen.findByText(/Abandoned in \d+ min/);
    setNetworkConnected(false);
    await pressControl(`Spin finish for ${host.nickname}`);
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

    await pressControl(new RegExp(`^Lost 0–4 to ${host.nickname}`));

    expect(await screen.findByText("Extreme finish")).toBeOnTheScreen();
    expect(screen.getByText("Spin finish")).toBeOnTheScreen();
});
