import { usePlayerName } from "../../data/profiles.js";

/** Returns the names of both players of a match, by user ID. */
export function usePlayerNames({ hostId, guestId }) {
    return { [hostId]: usePlayerName(hostId), [guestId]: usePlayerName(guestId) };
}
