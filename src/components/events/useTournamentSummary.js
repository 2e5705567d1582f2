import { listEntrantIds } from "@spinward/domain";
import { useTranslation } from "react-i18next";

import { useSession } from "../../context/session.js";
import { usePlayerName } from "../../data/profiles.js";

/** Returns the line under a tournament's name: "Organised by Mei · 37 entrants". */
export function useTournamentSummary(tournament) {
    const { t } = useTranslation();
    const { userId } = useSession();
    const name = usePlayerName(tournament.organiserId);
    if (tournament.status === "draft") {
        return t("events.draftSummary");
    }
    return [
        t(tournament.organiserId === userId ? "events.organisedByYou" : "events.organisedBy", { name }),
        t("events.entrantCount", { count: listEntrantIds(tournament).length }),
    ].join(" · ");
}
