import { rankEntries } from "@spinward/domain";
import { collection, query, where } from "firebase/firestore";

import { useSession } from "../../context/session.js";
import { useAction, useCallable } from "../core/actions.js";
import { useLiveDocument } from "../core/liveQueries.js";
import { deleteOwnedDocument, updateOwnedDocument } from "../core/ownedWrites.js";
import { runRequest } from "../core/requestErrors.js";
import { readDocument, readRows, usePagedQuery } from "../core/serverQueries.js";
import { getBracketPath } from "./bracketPath.js";

const BRACKET_LISTS_KEY = ["brackets"];
const INVALIDATES_LISTS = { invalidates: [BRACKET_LISTS_KEY] };

/** Lists a tournament's brackets or, without `tournamentId`, the user's own. */
export function useBracketList(tournamentId) {
    const { userId } = useSession();
    const [field, value] = tournamentId ? ["tournamentId", tournamentId] : ["ownerId", userId];
    return usePagedQuery({
        queryKey: [...BRACKET_LISTS_KEY, field, value],
        buildQuery: (firestore) => query(collection(firestore, "brackets"), where(field, "==", value)),
        persist: true,
    });
}

/** Listens to a bracket. It needs no session. */
export function useBracket(shareSlug) {
    return useLiveDocument({
        queryKey: ["bracket", shareSlug],
        path: getBracketPath(shareSlug),
        persist: true,
    });
}

export function useCreateBracket() {
    return useCallable("createBracket", INVALIDATES_LISTS);
}

export function useUpdatePlayerNames() {
    return useCallable("updatePlayerNames", INVALIDATES_LISTS);
}

export function useChangeBracketPassword() {
    return useCallable("changeBracketPassword");
}

export function useRenameBracket() {
    return useAction(
        ({ shareSlug, title }, { firebase }) =>
            updateOwnedDocument(firebase, getBracketPath(shareSlug), { title }),
        INVALIDATES_LISTS,
    );
}

export function useDeleteBracket(options) {
    return useAction((shareSlug, { firebase }) => deleteOwnedDocument(firebase, getBracketPath(shareSlug)), {
        ...INVALIDATES_LISTS,
        ...options,
    });
}

async function readEntrantNames(firestore, tournamentId) {
    const entries = await readRows(collection(firestore, "tournaments", tournamentId, "entries"));
    const profiles = await Promise.all(
        rankEntries(entries).map(({ userId }) => readDocument(firestore, `users/${userId}`)),
    );
    return profiles.map((profile) => profile?.nickname).filter(Boolean);
}

/** Reads the nicknames of a tournament's entrants, in the order of its standings. */
export function useImportEntrants() {
    return useAction((tournamentId, { firebase }) =>
        runRequest(() => readEntrantNames(firebase.firestore, tournamentId)),
    );
}
