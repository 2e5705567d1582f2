import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { colors, sizes, spacing } from "../../theme/theme.js";
import { formatDayAndTime } from "../../utils/formatting.js";
import AppIcon from "../common/AppIcon.jsx";
import AppText from "../common/AppText.jsx";
import CurrencyAmount from "../common/CurrencyAmount.jsx";

const ICONS = {
    purchase: "cart-outline",
    grant: "gift-outline",
    tournament: "trophy-outline",
    post: "forum-outline",
    refund: "undo-variant",
};

export default function LedgerRow({ entry }) {
    const { t } = useTranslation();
    const kind = entry.reason === "purchase" && !entry.storeTransactionId ? "grant" : entry.reason;
    const isIncomplete = entry.status === "pending" || entry.status === "refunded";
    const time = formatDayAndTime(entry.createdAt);
    return (
        <View accessible style={styles.row}>
            <AppIcon name={ICONS[kind]} size={22} color={colors.onSurfaceVariant} />
            <View style={styles.text}>
                <AppText variant="bodyStrong">{t(`shop.ledger.${kind}`)}</AppText>
                <AppText variant="caption">
                    {isIncomplete ? t(`shop.ledger.${entry.status}`, { time }) : time}
                </AppText>
            </View>
            <CurrencyAmount
                signed
                currency="diamonds"
                amount={entry.delta}
                color={entry.delta > 0 ? colors.primary : undefined}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.md,
        minHeight: sizes.field,
        paddingVertical: spacing.sm,
    },
    text: { flex: 1 },
});
