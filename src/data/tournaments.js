import { listEntrantIds, rankEntries } from "@spinward/domain";
import { collection, limit, orderBy, query, where } from "firebase/firestore";
import { useEffect, useEffectEvent, useMemo, useRef, useState } from "react";

import { useSession } from "../context/session.js";
import { useAction, useCallable } from "./core/actions.js";
import { callFunction } from "./core/callFunction.js";
import { useLiveDocument, useLiveRows } from "./core/liveQueries.js";
import { updateOwnedDocument } from "./core/ownedWrites.js";
import { RequestError, runRequest } from "./core/requestErrors.js";
import { PAGE_SIZE, readDocument, usePagedQuery } from "./core/serverQueries.js";

const FINISHED_QUERY_KEY = ["tournaments", "finished"];
const NEWEST_FIRST = orderBy("createdAt", "desc");

function buildMemberQuery(firestore, userId, statuses) {
    return query(
        collection(firestore, "tournaments"),
        where("memberIds", "array-contains", userId),
        where("status", "in", statuses),
    );
}

/** Returns a live query of the open tournaments in which the user is an entrant. The lobby offers all of them. */
export function usePlayableTournaments() {
    const { userId } = useSession();
    // Not persisted: a stored list could lack a newly joined tournament, and hosting needs a connection anyway.
    const openQuery = useLiveRows({
        queryKey: ["tournaments", "open"],
        buildQuery: (firestore) => query(buildMemberQuery(firestore, userId, ["open"]), NEWEST_FIRST),
    });
    const data = openQuery.data?.filter((tournament) => listEntrantIds(tournament).includes(userId));
    return { ...openQuery, data };
}

/** The user's newest drafts and open tournaments, live. `fetchNextPage` widens the listener by a page. */
function useActiveTournaments() {
    const { userId } = useSession();
    const [rowLimit, setRowLimit] = useState(PAGE_SIZE);
    // One further row tells whether a next page exists.
    const { data, isLive, isPending, error, refetch } = useLiveRows({
        queryKey: ["tournaments", "active"],
        buildQuery: (firestore) =>
            query(buildMemberQuery(firestore, userId, ["draft", "open"]), NEWEST_FIRST, limit(rowLimit + 1)),
        persist: true,
    });
    return {
        rows: data?.slice(0, rowLimit) ?? [],
        isPending,
        error: data ? null : error,
        refetch,
        hasNextPage: data?.length > rowLimit,
        isFetchingNextPage: rowLimit > PAGE_SIZE && !isLive && !error,
        fetchNextPage() {
            setRowLimit(rowLimit + PAGE_SIZE);
            return refetch();
        },
    };
}

/** The user's finished tournaments. They are read again when one of `activeIds` disappears, as on finishing. */
function useFinishedTournaments(activeIds) {
    const { userId } = useSession();
    const finishedQuery = usePagedQuery({
        queryKey: FINISHED_QUERY_KEY,
        buildQuery: (firestore) => buildMemberQuery(firestore, userId, ["finished"]),
        persist: true,
    });
    const previousIdsRef = useRef([]);
    const refetchIfOutdated = useEffectEvent(() => {
        if (previousIdsRef.current.some((id) => !activeIds.includes(id))) {
            finishedQuery.refetch();
        }
        previousIdsRef.current = activeIds;
    });
    const activeKey = activeIds.join();
    useEffect(() => refetchIfOutdated(), [activeKey]);

    return { ...finishedQuery, rows: finishedQuery.rows.filter(({ id }) => !activeIds.includes(id)) };
}

/** Returns a paged query of the user's tournaments. Each row has a `group`: "organising", "entered" or "finished". */
export function useMyTournaments() {
    const { userId } = useSession();
    const activeQuery = useActiveTournaments();
    const finishedQuery = useFinishedTournaments(activeQuery.rows.map(({ id }) => id));
    // The finished tournaments follow the last page of the active ones.
    const hasAllActiveRows = !activeQuery.hasNextPage && !activeQuery.isFetchingNextPage;
    const groups = {
        organising: activeQuery.rows.filter(({ organiserId }) => organiserId === userId),
        entered: activeQuery.rows.filter(({ organiserId }) => organiserId !== userId),
        finished: hasAllActiveRows ? finishedQuery.rows : [],
    };
    return {
        ...(hasAllActiveRows ? finishedQuery : activeQuery),
        rows: Object.entries(groups).flatMap(([group, rows]) => rows.map((row) => ({ ...row, group }))),
        isPending: finishedQuery.isPending || activeQuery.isPending,
        error: finishedQuery.error ?? activeQuery.error,
        updatedAt: finishedQuery.updatedAt,
        refetch: () => activeQuery.refetch().then(finishedQuery.refetch),
    };
}

export function useTournament(tournamentId) {
    return useLiveDocument({
        queryKey: ["tournament", tournamentId],
        path: `tournaments/${tournamentId}`,
        enabled: Boolean(tournamentId),
        persist: true,
    });
}

export function useTournamentEntry(tournamentId, userId) {
    return useLiveDocument({
        queryKey: ["tournament", tournamentId, "entry", userId],
        path: `tournaments/${tournamentId}/entries/${userId}`,
        enabled: Boolean(tournamentId && userId),
        persist: true,
    });
}

/** Returns a live query whose `rows` are the active entries in rank order, each with its `rank`. */
export function useTournamentStandings(tournamentId) {
    const entriesQuery = useLiveRows({
        queryKey: ["tournament", tournamentId, "entries"],
        buildQuery: (firestore) =>
            query(
                collection(firestore, `tournaments/${tournamentId}/entries`),
                where("status", "==", "active"),
            ),
        persist: true,
    });
    const rows = useMemo(() => rankEntries(entriesQuery.data ?? []), [entriesQuery.data]);
    // Cached standings stay on screen through a disconnection.
    return { ...entriesQuery, rows, error: entriesQuery.data ? null : entriesQuery.error };
}

function updatePublishedTournament(firebase, { tournamentId, name, description, prizes, posterUrl }) {
    return updateOwnedDocument(firebase, `tournaments/${tournamentId}`, {
        name,
        description,
        prizes,
        posterUrl,
    });
}

async function saveDraft(firebase, draft) {
    try {
        await callFunction(firebase, "saveTournamentDraft", draft);
    } catch (error) {
        if (error.reason !== "tournament-published") {
            throw error;
        }
        // An earlier attempt to publish succeeded, and its response was lost.
        await updatePublishedTournament(firebase, draft);
        const { startTokens } = await runRequest(() =>
            readDocument(firebase.firestore, `tournaments/${draft.tournamentId}`),
        );
        if (startTokens !== draft.startTokens) {
            throw new RequestError("start-tokens-locked", { startTokens });
        }
    }
}

/** Variables: the form's fields, `tournamentId` and `posterUrl`. */
export function useSaveTournament({ isDraft }) {
    const saveTournament = isDraft ? saveDraft : updatePublishedTournament;
    return useAction((fields, { firebase }) => saveTournament(firebase, fields), {
        invalidates: [FINISHED_QUERY_KEY],
    });
}

/** Saves the draft, then publishes it. Takes the variables of useSaveTournament. */
export function usePublishTournament() {
    return useAction(async (draft, { firebase }) => {
        await saveDraft(firebase, draft);
        return callFunction(firebase, "publishTournament", { tournamentId: draft.tournamentId });
    });
}

export function useDeleteTournamentDraft(options) {
    return useCallable("deleteTournamentDraft", options);
}

export function useFinishTournament(options) {
    return useCallable("finishTournament", { ...options, invalidates: [FINISHED_QUERY_KEY] });
}

export function useJoinTournament(options) {
    return useCallable("joinTournament", options);
}

export function useLeaveTournament(options) {
    return useCallable("leaveTournament", options);
}

export function useRemoveEntrant(options) {
    return useCallable("removeEntrant", options);
}
