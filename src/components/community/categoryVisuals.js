import { colors } from "../../theme/theme.js";

export const CATEGORY_VISUALS = {
    experience: { color: colors.blue, icon: "lightbulb-on-outline" },
    trade: { color: colors.gold, icon: "tag-outline" },
    mods: { color: colors.purple, icon: "wrench" },
    showcase: { color: colors.orange, icon: "star-four-points" },
    official: { color: colors.primary, icon: "check-decagram" },
};
