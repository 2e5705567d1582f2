import { getTitle } from "@spinward/domain";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing, titleVisuals } from "../../theme/theme.js";
import { formatNumber } from "../../utils/formatting.js";
import AppText from "../common/AppText.jsx";
import SurfaceCard from "../common/SurfaceCard.jsx";
import TitleEmblem from "./TitleEmblem.jsx";

const EMBLEM_SIZE = 88;

/** Announces that the title at `level` was just unlocked. */
export default function TitleCelebration({ level, style }) {
    const { t } = useTranslation();
    const title = getTitle(level);
    const { color } = titleVisuals[title.name];
    return (
        <SurfaceCard accessible role="status" aria-live="polite" tint={color} style={[styles.card, style]}>
            <TitleEmblem title={title} size={EMBLEM_SIZE} spinUp />
            <View style={styles.text}>
                <AppText variant="label">{t("me.titles.celebration.label")}</AppText>
                <AppText variant="display" color={color} maxFontSizeMultiplier={1}>
                    {t(`titles.${title.name}`)}
                </AppText>
                <AppText variant="caption">
                    {t("me.titles.celebration.message", { amount: formatNumber(title.minCoins) })}
                </AppText>
            </View>
        </SurfaceCard>
    );
}

const styles = StyleSheet.create({
    card: { flexDirection: "row", alignItems: "center", gap: spacing.md, paddingLeft: spacing.md },
    text: { flex: 1 },
});
