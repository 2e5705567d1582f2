import { useTranslation } from "react-i18next";

import { useJoinTournament } from "../../data/tournaments.js";
import { showFlashMessage } from "../layout/flashMessages.js";

/** The join action, which announces whether the user joined, rejoined or was an entrant already. */
export function useJoinWithMessage(options) {
    const { t } = useTranslation();
    return useJoinTournament({
        ...options,
        onSuccess: ({ outcome }) =>
            showFlashMessage({
                message: t(`events.join.${outcome}`),
                tone: outcome === "alreadyJoined" ? "info" : "success",
            }),
    });
}
