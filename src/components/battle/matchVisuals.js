import { getMatchSide } from "@spinward/domain";

import { colors } from "../../theme/theme.js";

const SIDE_COLORS = { host: colors.primary, guest: colors.tertiary };

export function getSideColor(match, userId) {
    return SIDE_COLORS[getMatchSide(match, userId)];
}

/** Returns the key of `currencyVisuals` for what a match is played for. */
export function getMatchCurrency({ tournamentId }) {
    return tournamentId ? "tokens" : "coins";
}
