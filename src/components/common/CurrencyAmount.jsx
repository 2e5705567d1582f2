import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { currencyVisuals, spacing, typography } from "../../theme/theme.js";
import { formatNumber, formatSignedNumber } from "../../utils/formatting.js";
import AppIcon from "./AppIcon.jsx";
import AppText from "./AppText.jsx";
import CountingNumber from "./CountingNumber.jsx";

const MIN_ICON_SIZE = 17;
const ICON_TO_FONT_RATIO = 0.85;

/**
 * An icon and an amount of `currency` ("coins", "diamonds" or "tokens"), announced as "640 star coins".
 * `signed` adds + or −. With `countFrom`, the number counts from that value and on every later change.
 * Other props go to `AppText`.
 */
export default function CurrencyAmount({
    currency = "coins",
    amount,
    variant = "numeral",
    signed = false,
    countFrom,
    style,
    ...textProps
}) {
    const { t } = useTranslation();
    const visual = currencyVisuals[currency];
    const format = signed ? formatSignedNumber : formatNumber;
    const iconSize = Math.max(MIN_ICON_SIZE, Math.round(typography[variant].fontSize * ICON_TO_FONT_RATIO));
    return (
        <View
            accessible
            role="img"
            aria-label={t(`common.amounts.${currency}`, { count: Math.abs(amount), amount: format(amount) })}
            style={[styles.row, style]}
        >
            <AppIcon name={visual.icon} size={iconSize} color={visual.color} />
            {countFrom === undefined ? (
                <AppText variant={variant} {...textProps}>
                    {format(amount)}
                </AppText>
            ) : (
                <CountingNumber
                    value={amount}
                    from={countFrom}
                    format={format}
                    variant={variant}
                    {...textProps}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: "row", alignItems: "center", gap: spacing.xs + spacing.xxs },
});
