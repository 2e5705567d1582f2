import { HOUR_MS, parseSnapshot } from "@spinward/domain";
import { getFirestore, Timestamp } from "firebase-admin/firestore";

import { findUnusedCode, writeCode } from "../core/codes.js";
import { consumeRateLimit } from "../core/rateLimits.js";
import { readAccount } from "../core/readAccount.js";
import { publishPaidItem } from "../diamonds/publishPaidItem.js";
import { assertUsableImages } from "../media/imageRecords.js";
import { assertDraft, assertOpen, assertOrganiser } from "./assertions.js";
import { getTournamentReference } from "./references.js";

// Drafts are free, so nothing else bounds their number.
const DRAFT_SAVE_LIMIT = { name: "tournamentDraft", maxCount: 60, windowMs: HOUR_MS };

/** Builds the document of a new draft. `fields` are the form's fields and `posterUrl`. */
export function buildTournamentDraft({ organiserId, now, ...fields }) {
    return {
        ...fields,
        organiserId,
        status: "draft",
        inviteCode: null,
        memberIds: [organiserId],
        isOrganiserEntrant: false,
        createdAt: Timestamp.fromMillis(now),
    };
}

export async function saveTournamentDraft({ data: { tournamentId, ...fields }, userId, now }) {
    await consumeRateLimit(userId, DRAFT_SAVE_LIMIT, now);
    const reference = getTournamentReference(tournamentId);
    await getFirestore().runTransaction(async (transaction) => {
        const account = await readAccount(transaction, userId);
        const draft = parseSnapshot(await transaction.get(reference));
        if (draft) {
            assertOrganiser(draft, userId);
            assertDraft(draft);
        }
        if (fields.posterUrl !== null && fields.posterUrl !== draft?.posterUrl) {
            await assertUsableImages(account.data(), [fields.posterUrl], transaction);
        }
        transaction.set(
            reference,
            buildTournamentDraft({ ...fields, organiserId: userId, now: draft?.createdAt ?? now }),
        );
    });
    return { tournamentId };
}

export async function deleteTournamentDraft({ data: { tournamentId }, userId }) {
    const reference = getTournamentReference(tournamentId);
    await getFirestore().runTransaction(async (transaction) => {
        const draft = parseSnapshot(await transaction.get(reference));
        if (draft) {
            assertOrganiser(draft, userId);
            assertDraft(draft);
            transaction.delete(reference);
        }
    });
}

/** The tournament's ID is the request ID, so a second tap or a second phone is not charged again. */
export async function publishTournament({ data: { tournamentId }, userId, now }) {
    const reference = getTournamentReference(tournamentId);
    const tournament = parseSnapshot(await reference.get());
    assertOrganiser(tournament, userId);

    async function openTournament(transaction) {
        assertOrganiser(parseSnapshot(await transaction.get(reference)), userId);
        const inviteCode = await findUnusedCode(transaction);
        writeCode(transaction, inviteCode, { kind: "tournament", targetId: tournamentId });
        transaction.update(reference, { status: "open", inviteCode });
        return tournamentId;
    }

    if (tournament.status === "draft") {
        await publishPaidItem({
            userId,
            requestId: tournamentId,
            reason: "tournament",
            now,
            writeItem: openTournament,
        });
    }
    return { tournamentId };
}

/** Entries stay as they are, so a live match still settles on them. */
export async function finishTournament({ data: { tournamentId }, userId }) {
    const reference = getTournamentReference(tournamentId);
    const tournament = parseSnapshot(await reference.get());
    assertOrganiser(tournament, userId);
    if (tournament.status !== "finished") {
        assertOpen(tournament);
        await reference.update({ status: "finished" });
    }
}
