import {
    joinTournamentRequestSchema,
    removeEntrantRequestSchema,
    tournamentDraftRequestSchema,
    tournamentRequestSchema,
} from "@spinward/domain";

import { defineCallable } from "../core/defineCallable.js";
import { leaveTournament, removeEntrant } from "./entries.js";
import { eraseUserData } from "./eraseUserData.js";
import { joinTournament } from "./joinTournament.js";
import {
    deleteTournamentDraft,
    finishTournament,
    publishTournament,
    saveTournamentDraft,
} from "./lifecycle.js";

export const tournamentsArea = {
    createFunctions: () => ({
        saveTournamentDraft: defineCallable({ schema: tournamentDraftRequestSchema }, saveTournamentDraft),
        deleteTournamentDraft: defineCallable({ schema: tournamentRequestSchema }, deleteTournamentDraft),
        publishTournament: defineCallable({ schema: tournamentRequestSchema }, publishTournament),
        finishTournament: defineCallable({ schema: tournamentRequestSchema }, finishTournament),
        joinTournament: defineCallable({ schema: joinTournamentRequestSchema }, joinTournament),
        leaveTournament: defineCallable({ schema: tournamentRequestSchema }, leaveTournament),
        removeEntrant: defineCallable({ schema: removeEntrantRequestSchema }, removeEntrant),
    }),
    eraseUserData,
};
