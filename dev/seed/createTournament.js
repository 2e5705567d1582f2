import { randomUUID } from "node:crypto";

import { DEFAULT_START_TOKENS, MINUTE_MS } from "@spinward/domain";
import { getFirestore } from "firebase-admin/firestore";

import { findUnusedCode, writeCode } from "../../functions/src/core/codes.js";
import { buildEntry } from "../../functions/src/tournaments/entries.js";
import { buildTournamentDraft } from "../../functions/src/tournaments/lifecycle.js";
import { getEntryReference, getTournamentReference } from "../../functions/src/tournaments/references.js";

/**
 * Writes a tournament without charging for it. Each of `entries` is `{ userId }` plus any entry field, such as
 * `tokens`. Further fields, such as `prizes`, go into the tournament.
 */
export function createTournament({
    tournamentId = randomUUID(),
    organiserId,
    status = "open",
    startTokens = DEFAULT_START_TOKENS,
    entries = [],
    now = Date.now(),
    ...fields
}) {
    const draft = buildTournamentDraft({
        name: "Club Cup",
        description: "",
        prizes: "",
        posterUrl: null,
        ...fields,
        startTokens,
        organiserId,
        now,
    });
    const entryDocuments = entries.map(({ userId, ...entryFields }, index) => ({
        ...buildEntry({ tournamentId, userId, tokens: startTokens, now: now + index * MINUTE_MS }),
        ...entryFields,
    }));
    const entrantIds = entryDocuments
        .filter((entry) => entry.status === "active")
        .map(({ userId }) => userId);

    return getFirestore().runTransaction(async (transaction) => {
        const inviteCode = status === "draft" ? null : await findUnusedCode(transaction);
        if (inviteCode) {
            writeCode(transaction, inviteCode, { kind: "tournament", targetId: tournamentId });
        }
        transaction.create(getTournamentReference(tournamentId), {
            ...draft,
            status,
            inviteCode,
            memberIds: [...new Set([organiserId, ...entrantIds])],
            isOrganiserEntrant: entrantIds.includes(organiserId),
        });
        entryDocuments.forEach((entry) =>
            transaction.create(getEntryReference(tournamentId, entry.userId), entry),
        );
        return { tournamentId, inviteCode };
    });
}
