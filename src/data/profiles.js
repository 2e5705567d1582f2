import { MINUTE_MS } from "@spinward/domain";
import { useQueries } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { useServices } from "../context/services.js";
import { useSession } from "../context/session.js";
import { buildQueryOptions, readDocument, useServerQuery } from "./core/serverQueries.js";

const PROFILE_STALE_TIME_MS = 5 * MINUTE_MS;

async function readProfile(firestore, userId) {
    const profile = await readDocument(firestore, `users/${userId}`);
    return profile?.deletedAt ? null : profile;
}

function describeProfileQuery(userId) {
    return {
        queryKey: ["profile", userId],
        read: ({ firestore }) => readProfile(firestore, userId),
        staleTime: PROFILE_STALE_TIME_MS,
        persist: true,
    };
}

/** Caches the profiles of a list's rows, so that rows outside the viewport also have their names offline. */
export function useProfilePrefetch(userIds) {
    const { firebase } = useServices();
    const session = useSession();
    const otherUserIds = [...new Set(userIds)].filter((userId) => userId && userId !== session.userId);
    useQueries({
        queries: otherUserIds.map((userId) => buildQueryOptions(firebase, describeProfileQuery(userId))),
        combine: () => null,
    });
}

/**
 * Returns the query of a player's public profile, whose `data` is null for a deleted player or a null
 * `userId`. The user's own profile is live. Pass `staleTime: 0` where the figures must be current.
 */
export function useProfile(userId, { staleTime = PROFILE_STALE_TIME_MS } = {}) {
    const session = useSession();
    const isOtherPlayer = Boolean(userId) && userId !== session.userId;
    const profileQuery = useServerQuery({
        ...describeProfileQuery(userId),
        enabled: isOtherPlayer,
        staleTime,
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
