import { parseSnapshot } from "@spinward/domain";
import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useEffectEvent, useRef } from "react";

import { waitForPaint } from "../../utils/waitForPaint.js";
import { useAction } from "../core/actions.js";
import { useListener } from "../core/liveQueries.js";
import { appendResult, buildNewerResultsQuery } from "./appendResult.js";

// The SDK's work for each snapshot grows with the listener's result set, so the listener restarts beyond this size.
const MAX_LISTENED_RESULT_COUNT = 6;

function getResultsQueryKey(shareSlug) {
    return ["bracketResults", shareSlug];
}

/** Listens to a bracket's result log. The log only grows, so cached results are neither read nor parsed again. */
export function useBracketResults(shareSlug) {
    const queryClient = useQueryClient();
    const queryKey = getResultsQueryKey(shareSlug);
    const getCachedResults = () => queryClient.getQueryData(queryKey) ?? [];
    const listenedCountRef = useRef(0);
    const resultsQuery = useListener({
        queryKey,
        buildTarget: (firestore) => buildNewerResultsQuery(firestore, shareSlug, getCachedResults().length),
        parse(snapshot) {
            listenedCountRef.current = snapshot.size;
            const cachedResults = getCachedResults();
            const newDocuments = snapshot.docs.filter(({ id }) => Number(id) > cachedResults.length);
            return [...cachedResults, ...newDocuments.map(parseSnapshot)];
        },
        persist: true,
    });

    const restartLargeListener = useEffectEvent(() => {
        if (listenedCountRef.current > MAX_LISTENED_RESULT_COUNT) {
            listenedCountRef.current = 0;
            waitForPaint().then(resultsQuery.refetch);
        }
    });
    useEffect(() => restartLargeListener(), [resultsQuery.updatedAt]);

    return resultsQuery;
}

/** Saves `{ bracket, seenResults, newResult }`; see appendResult. */
export function useSaveResult() {
    const queryClient = useQueryClient();
    return useAction((variables, { firebase, userId }) =>
        appendResult(firebase, {
            ...variables,
            authorId: userId,
            onResults: (results) =>
                queryClient.setQueryData(getResultsQueryKey(variables.bracket.shareSlug), (cachedResults) =>
                    cachedResults?.length >= results.length ? cachedResults : results,
                ),
        }),
    );
}
