import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import { flattenPages } from "./flattenPages.js";
import { useLiveDocument } from "./liveQueries.js";

function findListedRow(queryClient, listsKey, rowId) {
    return queryClient
        .getQueriesData({ queryKey: listsKey })
        .flatMap(([, list]) => flattenPages(list?.pages))
        .find(({ id }) => id === rowId);
}

/** Replaces a row in every cached list, or removes it when `newRow` is null. */
export function replaceListedRow(queryClient, listsKey, rowId, newRow) {
    const replaceInPage = (page) => ({
        ...page,
        rows: page.rows.map((row) => (row.id === rowId ? newRow : row)).filter(Boolean),
    });
    for (const { queryKey, state } of queryClient.getQueryCache().findAll({ queryKey: listsKey })) {
        // The other rows are as old as before, so the list keeps its time and its need of a refresh.
        const { data: list, dataUpdatedAt: updatedAt, isInvalidated } = state;
        if (list) {
            queryClient.setQueryData(
                queryKey,
                { ...list, pages: list.pages.map(replaceInPage) },
                { updatedAt },
            );
        }
        if (isInvalidated) {
            queryClient.invalidateQueries({ queryKey, refetchType: "none" });
        }
    }
}

/**
 * A useLiveDocument for a row of the paged lists under `listsKey`. A list's copy is shown until the server
 * answers, and the lists then follow the document without further reads.
 */
export function useListedDocument({ listsKey, collectionPath, documentId }) {
    const queryClient = useQueryClient();
    const path = `${collectionPath}/${documentId}`;
    const liveQuery = useLiveDocument({ queryKey: ["listedDocument", path], path, persist: true });
    const { data, isLive } = liveQuery;

    useEffect(() => {
        if (isLive && data !== undefined) {
            replaceListedRow(queryClient, listsKey, documentId, data);
        }
    }, [queryClient, listsKey, documentId, data, isLive]);

    return data === undefined
        ? { ...liveQuery, data: findListedRow(queryClient, listsKey, documentId) }
        : liveQuery;
}
