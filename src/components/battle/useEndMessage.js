import { useTranslation } from "react-i18next";

import { useSession } from "../../context/session.js";
import { usePlayerName } from "../../data/profiles.js";

/** Explains a match that ended in any way but by reaching its target. Returns null for one that did. */
export function useEndMessage({ endReason, leaverId, hasGuest }) {
    const { t } = useTranslation();
    const { userId } = useSession();
    const name = usePlayerName(leaverId);
    if (endReason === "target-reached") {
        return null;
    }
    if (!leaverId) {
        return t(`battle.ended.${endReason}.message`);
    }
    if (leaverId === userId) {
        return t(`battle.ended.${endReason}.byYou`);
    }
    return t(hasGuest ? `battle.ended.${endReason}.byOpponent` : "battle.ended.left.declined", { name });
}
