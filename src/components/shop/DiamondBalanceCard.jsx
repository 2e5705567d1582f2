import { DIAMOND_PRICES } from "@spinward/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { colors, spacing } from "../../theme/theme.js";
import AppText from "../common/AppText.jsx";
import CurrencyAmount from "../common/CurrencyAmount.jsx";
import SurfaceCard from "../common/SurfaceCard.jsx";

export default function DiamondBalanceCard({ balance }) {
    const { t } = useTranslation();
    const [initialBalance] = useState(balance);
    return (
        <SurfaceCard tint={colors.red} role="group" aria-label={t("shop.balance")} style={styles.card}>
            <AppText variant="label">{t("shop.balance")}</AppText>
            <CurrencyAmount currency="diamonds" amount={balance} countFrom={initialBalance} variant="hero" />
            <AppText variant="caption">{t("shop.uses", DIAMOND_PRICES)}</AppText>
        </SurfaceCard>
    );
}

const styles = StyleSheet.create({
    card: { gap: spacing.xs, alignItems: "flex-start" },
});
