import fc from "fast-check";
import { buildLiveMatch } from "../../../tests/support/matchBuilders.js";
import { buildInitialProfile } from "../common/index.js";
import { calculateSettlement } from "./settlement.js";

function buildProfile(fields) {
    return { ...buildInitialProfile({ nickname: "Mei", homeCity: "TW-TPE" }), ...fields };
}

function settleHostWin({ host, guest, stake = 20 }) {
    const match = buildLiveMatch({
        status: "finished",
        winnerId: "host",
        hostStake: stake,
        guestStake: stake,
    });
    return calculateSettlement(match, { host: buildProfile(host), guest: buildProfile(guest) });
}

test("coins are conserved and no balance falls below 0, whatever the stake", () => {
    const property = fc.property(fc.nat(3000), fc.nat(3000), fc.nat(3000), (hostCoins, guestCoins, stake) => {
        const [host, guest] = settleHostWin({
            host: { starCoins: hostCoins },
            guest: { starCoins: guestCoins },
            stake,
        });

        expect(host.changes.starCoins + guest.changes.starCoins).toBe(hostCoins + guestCoins);
        expect(guest.changes.starCoins).toBe(Math.max(0, guestCoins - stake));
    });

    fc.assert(property, { seed: 1 });
});

test("a win extends the streak and a loss ends it, keeping the longest", () => {
    const streaks = { currentStreak: 3, longestStreak: 3 };

    const [host, guest] = settleHostWin({ host: streaks, guest: streaks });

    expect(host.changes).toMatchObject({ currentStreak: 4, longestStreak: 4 });
    expect(guest.changes).toMatchObject({ currentStreak: 0, longestStreak: 3 });
});

test("reaching 200 coins unlocks the second title", () => {
    const [host] = settleHostWin({ host: { starCoins: 180 } });

    expect(host.outcome).toEqual({ balanceBefore: 180, balanceAfter: 200, titleLevel: 2, isTitleNew: true });
});

test("falling below a title's coins keeps the title", () => {
    const [, guest] = settleHostWin({ guest: { starCoins: 200, titleLevel: 2 } });

    expect(guest.outcome).toMatchObject({ titleLevel: 2, isTitleNew: false });
});
