import { MINUTE_MS } from "@spinward/domain";
import { createPlayer } from "../../dev/seed/createPlayer.js";
import { createBackend } from "../support/createBackend.js";
import { expectRefusal } from "../support/expectRefusal.js";
import { ageMatch, createMatchFlows, readActiveMatchId, readMatch } from "../support/matchFlows.js";

const RACE_TIMEOUT_MS = 60_000;

const { callAs } = createBackend();
const { createWaitingMatch, createStakingMatch, createConfirmedMatch, createLiveMatch } =
    createMatchFlows(callAs);

describe("createMatch", () => {
    test("issues a 7-character code that expires after 10 minutes", async () => {
        const { matchId, code } = await createWaitingMatch();

        const match = await readMatch(matchId);

        expect(code).toMatch(/^[A-HJ-NP-Z2-9]{7}$/);
        expect(match.expiresAt - match.createdAt).toBe(10 * MINUTE_MS);
    });

    test("returns the same match to a retry", async () => {
        const { matchId, code, host } = await createWaitingMatch();

        expect(await callAs(host, "createMatch")).toMatchObject({ matchId, code });
    });

    test("replaces the host's expired match", async () => {
        const { matchId, host } = await createWaitingMatch();
        await ageMatch(matchId, 10 * MINUTE_MS);

        const replacement = await callAs(host, "createMatch");

        expect(await readActiveMatchId(host)).toBe(replacement.matchId);
        expect(await readMatch(matchId)).toMatchObject({ status: "abandoned", endReason: "code-expired" });
    });

    test("refuses a player who is in a match", async () => {
        const { guest } = await createStakingMatch();

        await expectRefusal(callAs(guest, "createMatch"), "match-already-active");
    });

    test("refuses a player without star coins", async () => {
        await expectRefusal(callAs(await createPlayer({ starCoins: 0 }), "createMatch"), "no-star-coins");
    });
});

describe("joinMatch", () => {
    test("pairs by a code in lower case with a hyphen, also when repeated", async () => {
        const { matchId, code, host, guest } = await createWaitingMatch();
        const request = { code: `${code.slice(0, 3)}-${code.slice(3)}`.toLowerCase() };

        await callAs(guest, "joinMatch", request);
        await callAs(guest, "joinMatch", request);

        expect(await readMatch(matchId)).toMatchObject({
            status: "staking",
            playerIds: [host.userId, guest.userId],
        });
    });

    test("refuses the host's own code and keeps the match waiting", async () => {
        const { matchId, code, host } = await createWaitingMatch();

        await expectRefusal(callAs(host, "joinMatch", { code }), "own-match-code");

        expect((await readMatch(matchId)).status).toBe("waiting");
    });

    test("refuses a code older than 10 minutes", async () => {
        const { matchId, code, guest } = await createWaitingMatch();
        await ageMatch(matchId, 10 * MINUTE_MS);

        await expectRefusal(callAs(guest, "joinMatch", { code }), "code-expired");
    });

    test("refuses the code of a cancelled match", async () => {
        const { matchId, code, host, guest } = await createWaitingMatch();
        await callAs(host, "leaveMatch", { matchId });

        await expectRefusal(callAs(guest, "joinMatch", { code }), "match-cancelled");
    });

    test("names a friend's invite code as the cause", async () => {
        const player = await createPlayer();

        await expectRefusal(callAs(player, "joinMatch", { code: player.inviteCode }), "code-for-invite");
    });

    test("refuses a match ID from a player who was not invited", async () => {
        const { matchId, guest } = await createWaitingMatch();

        await expectRefusal(callAs(guest, "joinMatch", { matchId }), "match-not-found");
    });

    test("cancels the guest's own unused code", async () => {
        const { matchId, code, guest } = await createWaitingMatch();
        const unusedMatch = await callAs(guest, "createMatch");

        await callAs(guest, "joinMatch", { code });

        expect(await readActiveMatchId(guest)).toBe(matchId);
        expect((await readMatch(unusedMatch.matchId)).status).toBe("abandoned");
    });

    test("refuses a player who is in another match", async () => {
        const [{ guest }, { code }] = await Promise.all([createLiveMatch(), createWaitingMatch()]);

        await expectRefusal(callAs(guest, "joinMatch", { code }), "match-already-active");
    });

    test(
        "admits one of two guests who race for a code",
        async () => {
            const { matchId, code, guest } = await createWaitingMatch();
            const guests = [guest, await createPlayer()];

            const results = await Promise.allSettled(
                guests.map((player) => callAs(player, "joinMatch", { code })),
            );

            const winnerIndex = results.findIndex(({ status }) => status === "fulfilled");
            expect(results[1 - winnerIndex].reason.details.reason).toBe("code-used");
            expect((await readMatch(matchId)).guestId).toBe(guests[winnerIndex].userId);
            expect(await readActiveMatchId(guests[1 - winnerIndex])).toBeNull();
        },
        RACE_TIMEOUT_MS,
    );
});

describe("staking", () => {
    test.each([
        [0, "number-too-small:1"],
        [2.5, "integer-required"],
        [101, "stake-above-balance"],
    ])("a stake of %d from a balance of 100 gives %s", async (stake, expectedReason) => {
        const { matchId, guest } = await createStakingMatch();

        await expectRefusal(
            callAs(guest, "confirmStakes", { matchId, stake, targetPoints: 4 }),
            expectedReason,
        );
    });

    test("unequal stakes cannot start", async () => {
        const { terms, host, guest } = await createConfirmedMatch();

        const { canStart } = await callAs(guest, "confirmStakes", { ...terms, stake: 30 });

        expect(canStart).toBe(false);
        await expectRefusal(callAs(host, "startMatch", terms), "stakes-unequal");
    });

    test("a retracted stake cannot start", async () => {
        const { matchId, terms, host, guest } = await createConfirmedMatch();

        await callAs(guest, "retractStake", { matchId });

        await expectRefusal(callAs(host, "startMatch", terms), "stakes-unconfirmed");
    });

    test("a target outside 3 to 7 is refused", async () => {
        const { matchId, host } = await createStakingMatch();

        await expectRefusal(
            callAs(host, "setTargetPoints", { matchId, targetPoints: 8 }),
            "number-too-large:7",
        );
    });

    test("a player outside the match cannot start it", async () => {
        const { terms } = await createConfirmedMatch();

        await expectRefusal(callAs(await createPlayer(), "startMatch", terms), "match-not-found");
    });

    test(
        "a double-tapped Start begins the match once",
        async () => {
            const { matchId, terms, host, guest } = await createConfirmedMatch();
            await Promise.all([callAs(guest, "startMatch", terms), callAs(guest, "startMatch", terms)]);
            const startedMatch = await readMatch(matchId);

            await callAs(host, "startMatch", terms);

            expect(startedMatch.status).toBe("live");
            expect(await readMatch(matchId)).toEqual(startedMatch);
        },
        RACE_TIMEOUT_MS,
    );
});
