import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { colors, spacing } from "../../theme/theme.js";
import { formatNumber } from "../../utils/formatting.js";
import StatTile from "../common/StatTile.jsx";

export default function OwnEntryTiles({ entry }) {
    const { t } = useTranslation();
    return (
        <View style={styles.row}>
            <StatTile
                color={colors.tertiary}
                value={formatNumber(entry.tokens)}
                label={t("events.detail.yourTokens")}
            />
            <StatTile color={colors.tertiary} value={`#${entry.rank}`} label={t("events.detail.yourRank")} />
            <StatTile
                color={colors.tertiary}
                value={t("events.standings.record", entry)}
                label={t("events.detail.record")}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: "row", gap: spacing.sm },
});
