import AsyncStorage from "@react-native-async-storage/async-storage";
import { HEARTBEAT_INTERVAL_MS, HOUR_MS, MINUTE_MS } from "@spinward/domain";
import { screen, waitFor } from "@testing-library/react-native";
import { disableNetwork } from "firebase/firestore";

import { createPlayer } from "../dev/seed/createPlayer.js";
import { callOverHttp } from "../tests/support/callOverHttp.js";
import { readDocument } from "../tests/support/documents.js";
import { ageMatch, createMatchFlows, readMatch } from "../tests/support/matchFlows.js";
import { setAppState, setNetworkConnected } from "../tests/support/phone/deviceEvents.js";
import { setPhoneClockAhead } from "../tests/support/phone/phoneClock.js";
import { renderApp } from "../tests/support/phone/renderApp.jsx";
import { pressControl } from "../tests/support/phone/userActions.js";
import { createPost } from "../tests/support/posts.js";
import { waitUntil } from "../tests/support/waitUntil.js";
import { getServerTime } from "./data/core/serverTime.js";
import { getUserStorageKey } from "./services/userStorage.js";

const flows = createMatchFlows(callOverHttp);

const { setInterval: originalSetInterval } = globalThis;

afterEach(() => {
    globalThis.setInterval = originalSetInterval;
});

function disableHeartbeatTimer() {
    globalThis.setInterval = (callback, delay) =>
        originalSetInterval(delay === HEARTBEAT_INTERVAL_MS ? () => {} : callback, delay);
}

function waitUntilClockOffsetIsStored({ userId }) {
    return waitUntil(async () =>
        (await AsyncStorage.getItem(getUserStorageKey(userId, "queries")))?.includes("clockOffset"),
    );
}

test("a launch without a connection counts down on the server's clock", async () => {
    const { matchId, host } = await flows.createLiveMatch();
    await ageMatch(matchId, 21 * MINUTE_MS);
    setPhoneClockAhead(HOUR_MS);
    await renderApp({ player: host });
    await screen.findByText(/Abandoned in [89] min/);
    await waitUntilClockOffsetIsStored(host);
    setNetworkConnected(false);

    await renderApp();

    expect(await screen.findByText(/Reconnect within [89] min/)).toBeOnTheScreen();
});

describe("on return from the background", () => {
    test("a stale list is read again", async () => {
        const player = await createPlayer();
        await createPost(player, { title: "Earlier post", hidden: true });
        await renderApp({ player, path: "/my-posts" });
        await screen.findByText("Earlier post");
        setAppState("background");
        await createPost(player, { title: "Later post", hidden: true });
        setPhoneClockAhead(MINUTE_MS);

        setAppState("active");

        expect(await screen.findByText("Later post")).toBeOnTheScreen();
    });

    test("a change of the phone's clock is corrected", async () => {
        const player = await createPlayer();
        setPhoneClockAhead(HOUR_MS);
        await renderApp({ player, path: "/how-to-play" });
        await waitUntilClockOffsetIsStored(player);
        setAppState("background");
        setPhoneClockAhead(0);

        setAppState("active");

        await waitFor(() => expect(Math.abs(getServerTime() - Date.now())).toBeLessThan(MINUTE_MS));
    });

    test("listeners that have lost the server connect again", async () => {
        const { firebase } = await renderApp({ player: await createPlayer(), path: "/blocked-players" });
        await screen.findByRole("heading", { name: "Blocked players" });
        setAppState("background");
        await disableNetwork(firebase.firestore);
        await screen.findByText("Offline");

        setAppState("active");

        await waitFor(() => expect(screen.queryByText("Offline")).not.toBeOnTheScreen());
    });

    test("queued scores are sent over a network that returned meanwhile", async () => {
        const { matchId, host } = await flows.createLiveMatch();
        await renderApp({ player: host });
        await screen.findByRole("button", { name: `Spin finish for ${host.nickname}` });
        setNetworkConnected(false);
        await pressControl(`Spin finish for ${host.nickname}`);
        await screen.findByText("1 waiting to sync");
        setAppState("background");
        setNetworkConnected(true);

        setAppState("active");

        await waitFor(() => expect(screen.queryByText("1 waiting to sync")).not.toBeOnTheScreen());
        expect((await readMatch(matchId)).lastAppliedSeq).toBe(1);
    });

    test("a countdown is current before its next tick", async () => {
        const { host } = await flows.createLiveMatch();
        await renderApp({ player: host });
        await screen.findByRole("button", { name: `Spin finish for ${host.nickname}` });
        await waitUntilClockOffsetIsStored(host);
        setNetworkConnected(false);
        setAppState("background");
        setPhoneClockAhead(21 * MINUTE_MS);

        setAppState("active");

        expect(screen.getByText(/Reconnect within [89] min/)).toBeOnTheScreen();
    });

    test("the host writes a heartbeat before its next interval", async () => {
        const { matchId, host } = await flows.createLiveMatch();
        const readHeartbeatTime = async () =>
            (await readDocument(`matches/${matchId}/presence/${host.userId}`))?.heartbeatAt.toMillis();
        disableHeartbeatTimer();
        await renderApp({ player: host });
        const firstHeartbeatTime = await waitUntil(readHeartbeatTime);
        setAppState("background");

        setAppState("active");

        await waitFor(async () => expect(await readHeartbeatTime()).toBeGreaterThan(firstHeartbeatTime));
    });
});
