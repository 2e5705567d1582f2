import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSession } from "../../context/session.js";
import { colors, currencyVisuals, spacing } from "../../theme/theme.js";
import { formatNumber } from "../../utils/formatting.js";
import AppIcon from "../common/AppIcon.jsx";
import AppText from "../common/AppText.jsx";
import SectionHeader from "../common/SectionHeader.jsx";
import SurfaceCard from "../common/SurfaceCard.jsx";

/** What account deletion removes, with the user's own balances, and what it keeps. */
export default function DeletionSummary() {
    const { t } = useTranslation();
    const { profile, account } = useSession();

    function describeBalance(currency, count) {
        return {
            ...currencyVisuals[currency],
            text: t(`common.amounts.${currency}`, { count, amount: formatNumber(count) }),
        };
    }

    const losses = [
        { icon: "account-outline", text: t("settings.deletion.losses.profile") },
        describeBalance("coins", profile.starCoins),
        describeBalance("diamonds", account.redDiamonds),
        { icon: "forum-outline", text: t("settings.deletion.losses.content") },
        { icon: "trophy-outline", text: t("settings.deletion.losses.tournaments") },
        account.activeMatchId && { icon: "sword-cross", text: t("settings.deletion.losses.match") },
    ].filter(Boolean);

    return (
        <>
            <SurfaceCard>
                <SectionHeader title={t("settings.deletion.lostHeading")} />
                {losses.map(({ icon, color = colors.onSurfaceVariant, text }) => (
                    <View key={icon} style={styles.row}>
                        <AppIcon name={icon} color={color} />
                        <AppText style={styles.text}>{text}</AppText>
                    </View>
                ))}
            </SurfaceCard>
            <AppText variant="caption" style={styles.note}>
                {t("settings.deletion.kept")}
            </AppText>
        </>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: "row", gap: spacing.md },
    text: { flex: 1 },
    note: { paddingHorizontal: spacing.xs },
});
