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
import { flattenPages } from "./flattenPages.js";
import { RequestError, runRequest } from "./requestErrors.js";

export const PAGE_SIZE = 20;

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

/** Converts useServerQuery's options to TanStack's. */
export function buildQueryOptions(firebase, { read, persist = false, ...options }) {
    return { ...options, queryFn: () => runRequest(() => read(firebase)), meta: { persist } };
}

/**
 * Reads once and caches. Returns `{ data, isPending, error, updatedAt, refetch }`.
 *
 * @param {object} options `read(firebase)` returns JSON data. `persist: true` also keeps it in AsyncStorage,
 *   which is unencrypted: never set it for private data. The rest goes to useQuery.
 */
export function useServerQuery(options) {
    const { firebase } = useServices();
    const result = useQuery(buildQueryOptions(firebase, options));
    return { data: result.data, ...describeQueryState(result) };
}

/**
 * Reads a list in pages. Returns useServerQuery's state with `rows`, `hasNextPage`, `fetchNextPage` and
 * `isFetchingNextPage` in place of `data`.
 *
 * @param {object} options `readPage(firebase, cursor)` returns `{ rows, nextCursor }`; the first cursor is
 *   null. `persist` and the rest are as in useServerQuery.
 */
export function usePagedServerQuery({ readPage, maxPageCount = Infinity, persist = false, ...options }) {
    const { firebase } = useServices();
    const result = useInfiniteQuery({
        ...options,
        queryFn: ({ pageParam }) => runRequest(() => readPage(firebase, pageParam)),
        initialPageParam: null,
        getNextPageParam: (lastPage, pages) => (pages.length < maxPageCount ? lastPage.nextCursor : null),
        meta: { persist },
    });
    const rows = useMemo(() => flattenPages(result.data?.pages), [result.data]);
    return {
        rows,
        ...describeQueryState(result),
        hasNextPage: result.hasNextPage,
        fetchNextPage: () => result.fetchNextPage({ cancelRefetch: false }),
        isFetchingNextPage: result.isFetchingNextPage,
    };
}

/** A cursor is cached as JSON. A Timestamp keeps its nanoseconds, which epoch milliseconds would lose. */
function encodeCursor(document, orderField) {
    const value = document.get(orderField);
    return value instanceof Timestamp
        ? { id: document.id, time: value.toJSON() }
        : { id: document.id, value };
}

async function readOrderedPage(baseQuery, { orderField, direction }, cursor) {
    const constraints = [orderBy(orderField, direction), orderBy(documentId(), direction), limit(PAGE_SIZE)];
    if (cursor) {
        constraints.push(startAfter(cursor.time ? Timestamp.fromJSON(cursor.time) : cursor.value, cursor.id));
    }
    const { docs } = await getDocsFromServer(query(baseQuery, ...constraints));
    const isFullPage = docs.length === PAGE_SIZE;
    return {
        rows: docs.map(parseSnapshot),
        nextCursor: isFullPage ? encodeCursor(docs[PAGE_SIZE - 1], orderField) : null,
    };
}

/**
 * A usePagedServerQuery over Firestore, 20 rows to a page and by default newest first.
 * `buildQuery(firestore)` returns the filtered query without order or limit.
 */
export function usePagedQuery({ buildQuery, orderField = "createdAt", direction = "desc", ...options }) {
    return usePagedServerQuery({
        ...options,
        readPage: ({ firestore }, cursor) =>
            readOrderedPage(buildQuery(firestore), { orderField, direction }, cursor),
    });
}
