import { createContext, useContext } from "react";

export const SessionContext = createContext(null);

/**
 * Returns `{ status, userId, profile, account }`, live and also available offline.
 *
 * `status` is "signedOut", "connecting" (signed in, profile not read yet), "needsProfile" or "ready".
 * `profile` and `account` are set when it is "ready", which holds on every screen but sign-in and Bracket.
 */
export function useSession() {
    return useContext(SessionContext);
}
