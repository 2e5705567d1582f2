import { parseSnapshot } from "@spinward/domain";
import { onlineManager, useInfiniteQuery, useQuery } from "@tanstack/react-query";
import {
    doc,
    documentId,
    getDocFromServer,
    getDocsFromServer,
    limit,
    orderBy,
    query,
    startAfter,
    Timestamp,
} from "firebase/firestore";
import { useMemo } from "react";

import { useServices } from "../../context/services.js";
import { RequestError, runRequest } from "./requestErrors.js";

const PAGE_SIZE = 20;
const OFFLINE_ERROR = new RequestError("offline");

/** Reads from the server only: the SDK's own cache would answer an offline read with an empty result. */
export async function readDocument(firestore, path) {
    return parseSnapshot(await getDocFromServer(doc(firestore, path)));
}

export async function readRows(firestoreQuery) {
    return (await getDocsFromServer(firestoreQuery)).docs.map(parseSnapshot);
}

function describeQueryState({ isPending, isPaused, error, dataUpdatedAt, refetch }) {
    const isOfflineWithoutData = isPending && isPaused;
    return {
        isPending: isPending && !isPaused,
        error: isOfflineWithoutData ? OFFLINE_ERROR : error,
        updatedAt: dataUpdatedAt || null,
        // A paused refetch resolves only on reconnection, which would leave pull-to-refresh spinning.
        refetch: () => (onlineManager.isOnline() ? refetch() : Promise.resolve()),
    };
}

/**
 * Reads once and caches. Returns `{ data, isPending, error, updatedAt, refetch }`.
 *
 * @param {object} options `read(firebase)` returns JSON data. `persist: true` also keeps it in AsyncStorage,
 *   which is unencrypted: never set it for private data. The rest goes to useQuery.
 */
export function useServerQuery({ read, persist = false, ...options }) {
    const { firebase } = useServices();
    const result = useQuery({
        ...options,
        queryFn: () => runRequest(() => read(firebase)),
        meta: { persist },
    });
    return { data: result.data, ...describeQueryState(result) };
}

async function readPage(baseQuery, timeField, cursor) {
    const constraints = [orderBy(timeField, "desc"), orderBy(documentId(), "desc"), limit(PAGE_SIZE)];
    if (cursor) {
        constraints.push(startAfter(Timestamp.fromJSON(cursor.time), cursor.id));
    }
    const { docs } = await getDocsFromServer(query(baseQuery, ...constraints));
    const lastDocument = docs[PAGE_SIZE - 1];
    return {
        rows: docs.map(parseSnapshot),
        nextCursor: lastDocument ? { time: lastDocument.get(timeField).toJSON(), id: lastDocument.id } : null,
    };
}

/**
 * Reads a list in pages of 20, newest first. Returns useServerQuery's state with `rows`, `hasNextPage`,
 * `fetchNextPage` and `isFetchingNextPage` in place of `data`.
 *
 * @param {object} options `buildQuery(firestore)` returns the filtered query without order or limit, and
 *   `timeField` names the Timestamp field that orders it. `persist` and the rest are as in useServerQuery.
 */
export function usePagedQuery({ buildQuery, timeField = "createdAt", persist = false, ...options }) {
    const { firebase } = useServices();
    const result = useInfiniteQuery({
        ...options,
        queryFn: ({ pageParam }) =>
            runRequest(() => readPage(buildQuery(firebase.firestore), timeField, pageParam)),
        initialPageParam: null,
        getNextPageParam: (lastPage) => lastPage.nextCursor,
        meta: { persist },
    });
    const rows = useMemo(() => result.data?.pages.flatMap((page) => page.rows) ?? [], [result.data]);
    return {
        rows,
        ...describeQueryState(result),
        hasNextPage: result.hasNextPage,
        fetchNextPage: () => result.fetchNextPage({ cancelRefetch: false }),
        isFetchingNextPage: result.isFetchingNextPage,
    };
}
