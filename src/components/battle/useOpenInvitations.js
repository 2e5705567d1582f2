import { isMatchOverdue, SECOND_MS } from "@spinward/domain";

import { useServerTime } from "../../data/core/serverTime.js";
import { useMatchInvitations } from "../../data/matches.js";

const CLOCK_INTERVAL_MS = 15 * SECOND_MS;

/** Returns the waiting matches to which the user is invited and whose time has not run out. */
export function useOpenInvitations() {
    const now = useServerTime(CLOCK_INTERVAL_MS);
    const { data: matches } = useMatchInvitations();
    return matches?.filter((match) => !isMatchOverdue(match, now)) ?? [];
}
