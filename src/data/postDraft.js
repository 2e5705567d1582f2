import AsyncStorage from "@react-native-async-storage/async-storage";
import { useQuery } from "@tanstack/react-query";

import { useSession } from "../context/session.js";
import { getUserStorageKey } from "../services/userStorage.js";

function getDraftKey(userId) {
    return getUserStorageKey(userId, "postDraft");
}

/** Stores the composer's `{ draftId, fields, photos }`. */
export function savePostDraft(userId, { draftId, fields, photos }) {
    const storedPhotos = photos.map(({ localUri, url, uploadedAt }) => ({ localUri, url, uploadedAt }));
    return AsyncStorage.setItem(
        getDraftKey(userId),
        JSON.stringify({ draftId, fields, photos: storedPhotos }),
    );
}

export function clearPostDraft(userId) {
    return AsyncStorage.removeItem(getDraftKey(userId));
}

/** Reads the stored draft once per mount. Returns `{ draft, isLoaded }`, where `draft` is null if there is none. */
export function useStoredPostDraft() {
    const { userId } = useSession();
    const { data, isFetchedAfterMount } = useQuery({
        queryKey: ["postDraft", userId],
        queryFn: async () => JSON.parse(await AsyncStorage.getItem(getDraftKey(userId))),
        networkMode: "always",
        refetchOnMount: "always",
        staleTime: Infinity,
    });
    return { draft: data ?? null, isLoaded: isFetchedAfterMount };
}
