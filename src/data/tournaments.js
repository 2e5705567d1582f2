import { listEntrantIds, rankEntries } from "@spinward/domain";
import { collection, orderBy, query, where } from "firebase/firestore";
import { useEffect, useEffectEvent, useMemo, useRef } from "react";

import { useSession } from "../context/session.js";
import { useAction, useCallable } from "./core/actions.js";
import { callFunction } from "./core/callFunction.js";
import { useLiveDocument, useLiveRows } from "./core/liveQueries.js";
import { updateOwnedDocument } from "./core/ownedWrites.js";
import { usePagedQuery } from "./core/serverQueries.js";

const FINISHED_QUERY_KEY = ["tournaments", "finished"];

function buildMemberQuery(firestore, userId, statuses) {
    return query(
        collection(firestore, "tournaments"),
        where("memberIds", "array-contains", userId),
        where("status", "in", statuses),
    );
}

/** The user's drafts and open tournaments, live and newest first. */
function useActiveTournaments() {
    const { userId } = useSession();
    return useLiveRows({
        queryKey: ["tournaments", "active"],
        buildQuery: (firestore) =>
            query(buildMemberQuery(firestore, userId, ["draft", "open"]), orderBy("createdAt", "desc")),
        persist: true,
    });
}

/** Returns a live query of the open tournaments in which the user is an entrant. */
export function usePlayableTournaments() {
    const { userId } = useSession();
    const activeQuery = useActiveTournaments();
    const data = activeQuery.data?.filter((tournament) => listEntrantIds(tournament).includes(userId));
    return { ...activeQuery, data };
}

/** Returns a paged query of the user's tournaments. Each row has a `group`: "organising", "entered" or "finished". */
export function useMyTournaments() {
    const { userId } = useSession();
    const activeQuery = useActiveTournaments();
    const finishedQuery = usePagedQuery({
        queryKey: FINISHED_QUERY_KEY,
        buildQuery: (firestore) => buildMemberQuery(firestore, userId, ["finished"]),
        persist: true,
    });

    // A tournament that leaves the live list may have been finished by its organiser.
    const activeTournaments = activeQuery.data ?? [];
    const previousCountRef = useRef(0);
    const refetchFinished = useEffectEvent(() => finishedQuery.refetch());
    useEffect(() => {
        if (activeTournaments.length < previousCountRef.current) {
            refetchFinished();
        }
        previousCountRef.current = activeTournaments.length;
    }, [activeTournaments.length]);

    const activeIds = activeTournaments.map(({ id }) => id);
    const groups = {
        organising: activeTournaments.filter(({ organiserId }) => organiserId === userId),
        entered: activeTournaments.filter(({ organiserId }) => organiserId !== userId),
        finished: finishedQuery.rows.filter(({ id }) => !activeIds.includes(id)),
    };
    return {
        ...finishedQuery,
        rows: Object.entries(groups).flatMap(([group, rows]) => rows.map((row) => ({ ...row, group }))),
        isPending: finishedQuery.isPending || activeQuery.isPending,
        error: finishedQuery.error ?? (activeQuery.data ? null : activeQuery.error),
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
