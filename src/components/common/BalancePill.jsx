import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { colors, radii, sizes, spacing } from "../../theme/theme.js";
import { formatNumber } from "../../utils/formatting.js";
import CurrencyAmount from "./CurrencyAmount.jsx";
import PressableSurface from "./PressableSurface.jsx";

/** A balance in a glass pill, for headers. It renders nothing while `amount` is undefined. */
export default function BalancePill({ currency = "coins", amount, onPress, style }) {
    const { t } = useTranslation();
    if (amount === undefined) {
        return null;
    }
    const amountProps = { currency, amount, maxFontSizeMultiplier: 1.15 };
    if (!onPress) {
        return <CurrencyAmount {...amountProps} style={[styles.pill, style]} />;
    }
    return (
        <PressableSurface
            label={t(`common.amounts.${currency}`, { count: amount, amount: formatNumber(amount) })}
            onPress={onPress}
            style={[styles.target, style]}
        >
            <View aria-hidden>
                <CurrencyAmount {...amountProps} style={styles.pill} />
            </View>
        </PressableSurface>
    );
}

const styles = StyleSheet.create({
    target: { minHeight: sizes.touchTarget, justifyContent: "center" },
    pill: {
        minHeight: sizes.chip,
        paddingHorizontal: spacing.md,
        borderRadius: radii.pill,
        borderWidth: 1,
        borderColor: colors.cardBorder,
        backgroundColor: colors.control,
    },
});
