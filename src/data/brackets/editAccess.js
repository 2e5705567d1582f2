import { DAY_MS, MINUTE_MS } from "@spinward/domain";
import { skipToken, useQuery, useQueryClient } from "@tanstack/react-query";

import { useSession } from "../../context/session.js";
import { useCallable } from "../core/actions.js";
import { useServerTime } from "../core/serverTime.js";

// No client can read a grant, so the phone remembers the ones it received. The rules remain the authority.
const EDIT_GRANTS_KEY = ["bracketEditGrants"];

function useEditGrants() {
    return useQuery({ queryKey: EDIT_GRANTS_KEY, queryFn: skipToken, meta: { persist: true } }).data ?? [];
}

/**
 * Returns the user's role in `bracket`: "owner", "editor", "expired" (an editor whose grant has ended), "viewer",
 * or "guest" without a profile.
 */
export function useBracketRole(bracket) {
    const { status, userId } = useSession();
    const grant = useEditGrants().find(({ shareSlug }) => shareSlug === bracket.shareSlug);
    const now = useServerTime(MINUTE_MS);
    if (status !== "ready") {
        return "guest";
    }
    if (userId === bracket.ownerId) {
        return "owner";
    }
    if (!grant) {
        return "viewer";
    }
    return grant.expiresAt > now && grant.passwordVersion === bracket.passwordVersion ? "editor" : "expired";
}

/** Returns `{ shareSlug, title, size, createdAt }` of other owners' brackets that the user edited in the last day. */
export function useCoEditedBrackets() {
    const now = useServerTime(MINUTE_MS);
    return useEditGrants().filter(({ expiresAt }) => expiresAt > now - DAY_MS);
}

export function useUnlockBracket({ shareSlug, title, size, createdAt }) {
    const queryClient = useQueryClient();
    return useCallable("unlockBracket", {
        onSuccess({ expiresAt, passwordVersion }) {
            queryClient.setQueryData(EDIT_GRANTS_KEY, (grants = []) => [
                { shareSlug, title, size, createdAt, expiresAt, passwordVersion },
                ...grants.filter((grant) => grant.shareSlug !== shareSlug),
            ]);
        },
    });
}
