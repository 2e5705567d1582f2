import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useSession } from "../../context/session.js";
import { colors, spacing } from "../../theme/theme.js";
import AppText from "../common/AppText.jsx";
import CurrencyAmount from "../common/CurrencyAmount.jsx";
import SurfaceCard from "../common/SurfaceCard.jsx";

/** What publishing costs, beside the user's balance. */
export default function DiamondCostCard({ price, style }) {
    const { t } = useTranslation();
    const balance = useSession().account.redDiamonds;
    const missingCount = price - balance;
    return (
        <SurfaceCard style={[styles.card, style]}>
            <View style={styles.row}>
                <AppText variant="bodyStrong" style={styles.label}>
                    {t("shop.cost.price")}
                </AppText>
                <CurrencyAmount currency="diamonds" amount={price} variant="title" />
            </View>
            <View style={styles.row}>
                <AppText color={colors.onSurfaceVariant} style={styles.label}>
                    {t("shop.balance")}
                </AppText>
                <CurrencyAmount currency="diamonds" amount={balance} />
            </View>
            {missingCount > 0 && (
                <AppText variant="caption" color={colors.onWarningContainer}>
                    {t("shop.cost.missing", { count: missingCount })}
                </AppText>
            )}
        </SurfaceCard>
    );
}

const styles = StyleSheet.create({
    card: { gap: spacing.sm },
    row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
    label: { flex: 1 },
});
