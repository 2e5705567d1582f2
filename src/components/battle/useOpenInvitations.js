import { isMatchOverdue, SECOND_MS } from "@spinward/domain";

import { useBlockedUserIds } from "../../data/blockedUsers.js";
import { useServerTime } from "../../data/core/serverTime.js";
import { useMatchInvitations } from "../../data/matches.js";

const CLOCK_INTERVAL_MS = 15 * SECOND_MS;

/** Returns the waiting matches to which the user is invited, without overdue ones and those of blocked players. */
export function useOpenInvitations() {
    const now = useServerTime(CLOCK_INTERVAL_MS);
    const { data: matches } = useMatchInvitations();
    const blockedUserIds = useBlockedUserIds();
    return matches?.filter((match) => !blockedUserIds.has(match.hostId) && !isMatchOverdue(match, now)) ?? [];
}
