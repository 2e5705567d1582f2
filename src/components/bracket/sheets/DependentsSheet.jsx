import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { translateError } from "../../../locales/translateError.js";
import { colors, radii, sizes, spacing } from "../../../theme/theme.js";
import AppIcon from "../../common/AppIcon.jsx";
import AppText from "../../common/AppText.jsx";
import NoticeStrip from "../../common/NoticeStrip.jsx";
import ConfirmSheet from "../../modals/ConfirmSheet.jsx";
import { formatMatchSummary } from "../matchText.js";

/** Confirms giving `match` the new `winner` (null clears it), and lists the `dependents` that this clears. */
export default function DependentsSheet({ match, winner, dependents, error, ...sheetProps }) {
    const { t } = useTranslation();
    const { slot } = match;
    const count = dependents.length;
    const title = winner
        ? t("bracket.dependents.changeTitle", { name: match[`${winner}Name`] })
        : t("bracket.dependents.clearTitle", { slot });
    const confirmLabel = winner
        ? t("bracket.dependents.changeConfirm", { count })
        : t("bracket.dependents.clearConfirm", { count: count + 1 });

    return (
        <ConfirmSheet
            visible
            danger
            title={title}
            message={
                count > 0
                    ? t("bracket.dependents.message", { count, slot })
                    : t("bracket.dependents.noDependents")
            }
            confirmLabel={confirmLabel}
            cancelLabel={t("bracket.dependents.keep")}
            {...sheetProps}
        >
            {error && <NoticeStrip tone="error" message={translateError(error)} />}
            {dependents.map((dependent) => (
                <View key={dependent.slot} style={styles.row}>
                    <AppText variant="code" color={colors.onSurfaceVariant}>
                        {dependent.slot}
                    </AppText>
                    <AppText variant="bodyStrong" style={styles.summary}>
                        {formatMatchSummary(t, dependent)}
                    </AppText>
                    <AppIcon name="eraser" color={colors.error} />
                </View>
            ))}
        </ConfirmSheet>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.md,
        minHeight: sizes.touchTarget + spacing.xs,
        paddingHorizontal: spacing.md,
        paddingVertical: spacing.xs,
        borderWidth: 1,
        borderColor: colors.hairline,
        borderRadius: radii.tile,
        backgroundColor: colors.background,
    },
    summary: { flex: 1 },
});
