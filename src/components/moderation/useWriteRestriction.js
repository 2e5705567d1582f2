import { getWriteRestriction, SECOND_MS } from "@spinward/domain";

import { useSession } from "../../context/session.js";
import { useServerTime } from "../../data/core/serverTime.js";

const REFRESH_INTERVAL_MS = 10 * SECOND_MS;

/** Returns `{ reason, minutes? }` while the user cannot post challenges or comments, and otherwise null. */
export function useWriteRestriction() {
    const { account } = useSession();
    return getWriteRestriction(account, useServerTime(REFRESH_INTERVAL_MS));
}
