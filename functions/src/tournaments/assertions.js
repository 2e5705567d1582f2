import { createRefusal } from "../core/refusals.js";

export function assertTournamentExists(tournament) {
    if (!tournament) {
        throw createRefusal("tournament-not-found", "No tournament has this ID.");
    }
}

export function assertOrganiser(tournament, userId) {
    assertTournamentExists(tournament);
    if (tournament.organiserId !== userId) {
        throw createRefusal("organiser-required", `User ${userId} is not the tournament's organiser.`);
    }
}

export function assertDraft({ status }) {
    if (status !== "draft") {
        throw createRefusal("tournament-published", `Expected status "draft", found "${status}".`);
    }
}

export function assertOpen({ status }) {
    if (status !== "open") {
        const reason = status === "draft" ? "tournament-unpublished" : "tournament-finished";
        throw createRefusal(reason, `Expected status "open", found "${status}".`);
    }
}
