import { parseSnapshot } from "@spinward/domain";
import { hashKey, skipToken, useQuery, useQueryClient } from "@tanstack/react-query";
import { doc, onSnapshot } from "firebase/firestore";
import { useEffect, useEffectEvent, useState } from "react";

import { useServices } from "../../context/services.js";
import { convertToRequestError, RequestError } from "./requestErrors.js";

const CONNECTING = { isLive: false, error: null };
const LIVE = { isLive: true, error: null };
const DISCONNECTED = { isLive: false, error: new RequestError("offline") };

/**
 * Listens to `buildTarget(firestore)` and stores `parse(snapshot)` of each server snapshot in the query
 * cache, which outlives the listener.
 */
export function useListener({ queryKey, buildTarget, parse, persist = false, enabled = true }) {
    const { firebase } = useServices();
    const queryClient = useQueryClient();
    const { data, dataUpdatedAt } = useQuery({ queryKey, queryFn: skipToken, meta: { persist } });
    const [attemptCount, setAttemptCount] = useState(0);
    const [lastReport, setLastReport] = useState(null);
    const listenerId = hashKey([queryKey, attemptCount]);

    const startListener = useEffectEvent(() => {
        let reportedState = null;

        function reportState(state) {
            if (state !== reportedState) {
                reportedState = state;
                setLastReport({ listenerId, state });
            }
        }

        function handleSnapshot(snapshot) {
            if (!snapshot.metadata.fromCache) {
                queryClient.setQueryData(queryKey, parse(snapshot));
            }
            reportState(snapshot.metadata.fromCache ? DISCONNECTED : LIVE);
        }

        function handleError(error) {
            if (error.code === "permission-denied") {
                queryClient.setQueryData(queryKey, null);
                reportState(LIVE);
            } else {
                reportState({ isLive: false, error: convertToRequestError(error) });
            }
        }

        return onSnapshot(
            buildTarget(firebase.firestore),
            { includeMetadataChanges: true },
            handleSnapshot,
            handleError,
        );
    });

    useEffect(() => (enabled ? startListener() : undefined), [listenerId, enabled]);

    const { isLive, error } = lastReport?.listenerId === listenerId ? lastReport.state : CONNECTING;
    // A cached "removed" may be outdated, as after joining a tournament, so it waits for the server's answer.
    const knownData = data === null && !isLive ? undefined : data;
    return {
        data: knownData,
        isLive,
        isPending: knownData === undefined && !error,
        error,
        updatedAt: dataUpdatedAt || null,
        refetch: async () => setAttemptCount((count) => count + 1),
    };
}

/**
 * Listens to the document at `path`. Returns `{ data, isLive, isPending, error, updatedAt, refetch }`, where
 * `data` is null for a removed or unreadable document and `isLive` tells that the server has confirmed it.
 * `queryKey` must change with `path`; `persist` and `enabled` are as in useServerQuery.
 */
export function useLiveDocument({ path, ...options }) {
    return useListener({
        ...options,
        buildTarget: (firestore) => doc(firestore, path),
        parse: parseSnapshot,
    });
}

/** Like useLiveDocument, for the rows of `buildQuery(firestore)`. */
export function useLiveRows({ buildQuery, ...options }) {
    return useListener({
        ...options,
        buildTarget: buildQuery,
        parse: (snapshot) => snapshot.docs.map(parseSnapshot),
    });
}

/** Hides a live query's cached data until the server has answered or failed, so a form never starts from it. */
export function omitUnconfirmedData(liveQuery) {
    return liveQuery.isLive || liveQuery.error
        ? liveQuery
        : { ...liveQuery, data: undefined, isPending: true };
}
