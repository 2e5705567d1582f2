import { MINUTE_MS } from "@spinward/domain";
import { useTranslation } from "react-i18next";

import { useSession } from "../context/session.js";
import { readDocument, useServerQuery } from "./core/serverQueries.js";

const PROFILE_STALE_TIME_MS = 5 * MINUTE_MS;

export function getProfileQueryKey(userId) {
    return ["profile", userId];
}

async function readProfile(firestore, userId) {
    const profile = await readDocument(firestore, `users/${userId}`);
    return profile?.deletedAt ? null : profile;
}

/**
 * Returns the query of a player's public profile, whose `data` is null for a deleted player or a null
 * `userId`. The user's own profile is live. Pass `staleTime: 0` where the figures must be current.
 */
export function useProfile(userId, { staleTime = PROFILE_STALE_TIME_MS } = {}) {
    const session = useSession();
    const isOtherPlayer = Boolean(userId) && userId !== session.userId;
    const profileQuery = useServerQuery({
        queryKey: getProfileQueryKey(userId),
        read: ({ firestore }) => readProfile(firestore, userId),
        enabled: isOtherPlayer,
        staleTime,
        persist: true,
    });
    if (isOtherPlayer) {
        return profileQuery;
    }
    return { ...profileQuery, data: userId ? session.profile : null, isPending: false, error: null };
}

/** Returns a player's nickname, "Deleted player", or a neutral label while the profile is unknown. */
export function usePlayerName(userId) {
    const { t } = useTranslation();
    const { data: profile } = useProfile(userId);
    if (profile === undefined) {
        return t("app.unknownPlayer");
    }
    return profile === null ? t("common.deletedPlayer") : profile.nickname;
}
