import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { colors, spacing, titleVisuals } from "../../theme/theme.js";
import AppText from "../common/AppText.jsx";
import CurrencyAmount from "../common/CurrencyAmount.jsx";
import StatusBadge from "../common/StatusBadge.jsx";
import SurfaceCard from "../common/SurfaceCard.jsx";
import TitleEmblem from "../entities/TitleEmblem.jsx";

const EMBLEM_SIZE = 56;

/** One step of the title ladder, for a player who holds the title at `heldLevel`. */
export default function TitleRow({ title, heldLevel }) {
    const { t } = useTranslation();
    const { color } = titleVisuals[title.name];
    const isHeld = title.level === heldLevel;
    const isLocked = title.level > heldLevel;
    const unlockedLabel = t(isHeld ? "me.titles.current" : "me.titles.unlocked");
    return (
        <SurfaceCard
            accessible
            role="group"
            aria-label={`${t(`titles.${title.name}`)}: ${isLocked ? t("me.titles.locked") : unlockedLabel}`}
            tint={isHeld ? color : undefined}
            style={styles.card}
        >
            <TitleEmblem title={title} size={EMBLEM_SIZE} locked={isLocked} spinUp={isHeld} />
            <View style={styles.text}>
                <AppText variant="title" color={color}>
                    {t(`titles.${title.name}`)}
                </AppText>
                <View style={styles.details}>
                    <CurrencyAmount amount={title.minCoins} color={colors.onSurfaceVariant} />
                    {isLocked ? (
                        <AppText variant="caption">{t("me.titles.locked")}</AppText>
                    ) : (
                        <StatusBadge
                            icon="check"
                            label={unlockedLabel}
                            color={isHeld ? colors.onSurface : colors.primary}
                        />
                    )}
                </View>
            </View>
        </SurfaceCard>
    );
}

const styles = StyleSheet.create({
    card: {
        flexDirection: "row",
        alignItems: "center",
        paddingVertical: spacing.md,
        paddingLeft: spacing.md,
    },
    text: { flex: 1, gap: spacing.xxs },
    details: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        justifyContent: "space-between",
        gap: spacing.xs,
    },
});
