import { DIAMOND_PRICES } from "@spinward/domain";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { applyOpacity } from "../../theme/colorMath.js";
import { currencyVisuals, radii, sizes, spacing } from "../../theme/theme.js";
import AppIcon from "../common/AppIcon.jsx";
import AppText from "../common/AppText.jsx";
import PillButton from "../common/PillButton.jsx";
import SurfaceCard from "../common/SurfaceCard.jsx";
import { useIsCompactScreen } from "../layout/useIsCompactScreen.js";

const { color, icon } = currencyVisuals.diamonds;
const GEM_SIZES = [32, 24, 22];
const MIN_BUTTON_WIDTH = 92;

/** One pack. `gemCount` (1 to 3) pictures its size, and `price` is the store's text, where known. */
export default function DiamondPackRow({
    pack,
    gemCount,
    price,
    isSuggested,
    pending,
    disabled,
    onPurchase,
}) {
    const { t } = useTranslation();
    const isCompact = useIsCompactScreen();
    const name = t("common.amounts.diamonds", { count: pack.diamondCount, amount: pack.diamondCount });
    return (
        <SurfaceCard style={styles.card}>
            {!isCompact && (
                <View style={styles.gems}>
                    {Array.from({ length: gemCount }, (_, index) => (
                        <AppIcon key={index} name={icon} size={GEM_SIZES[gemCount - 1]} color={color} />
                    ))}
                </View>
            )}
            <View style={styles.text}>
                <AppText variant="title">{name}</AppText>
                <AppText variant="caption">
                    {t("shop.packCovers", {
                        count: Math.floor(pack.diamondCount / DIAMOND_PRICES.tournament),
                        postCount: Math.floor(pack.diamondCount / DIAMOND_PRICES.post),
                    })}
                </AppText>
            </View>
            <PillButton
                compact
                variant={isSuggested ? "primary" : "secondary"}
                label={price ?? t("shop.buy")}
                accessibilityLabel={t(price ? "shop.buyPackAtPrice" : "shop.buyPack", { name, price })}
                pending={pending}
                disabled={disabled}
                onPress={onPurchase}
                style={styles.button}
            />
        </SurfaceCard>
    );
}

const styles = StyleSheet.create({
    card: { flexDirection: "row", alignItems: "center", padding: spacing.md },
    gems: {
        width: sizes.field,
        height: sizes.field,
        flexDirection: "row",
        flexWrap: "wrap-reverse",
        alignContent: "center",
        justifyContent: "center",
        borderRadius: radii.tile,
        backgroundColor: applyOpacity(color, 0.14),
    },
    text: { flex: 1, gap: spacing.xxs },
    button: { minWidth: MIN_BUTTON_WIDTH },
});
