import { BRACKET_LIMITS, countCharacters } from "@spinward/domain";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { colors, sizes, spacing } from "../../../theme/theme.js";
import AppIcon from "../../common/AppIcon.jsx";
import AppText from "../../common/AppText.jsx";
import CardSegment from "../../common/CardSegment.jsx";
import PressableSurface from "../../common/PressableSurface.jsx";
import RoundIconButton from "../../common/RoundIconButton.jsx";

/** A player of the list being edited. `onMove(offset)` is absent once the order is fixed. */
export default function SeedRow({ name, seed, isLast, onEdit, onMove }) {
    const { t } = useTranslation();
    const isTooLong = countCharacters(name) > BRACKET_LIMITS.playerNameLength;
    return (
        <CardSegment isFirst={seed === 1} isLast={isLast} style={styles.row}>
            <PressableSurface
                label={t("bracket.setup.editPlayer", { seed, name })}
                onPress={onEdit}
                style={styles.player}
            >
                <AppText variant="numeral" color={colors.onSurfaceVariant} style={styles.seed}>
                    {seed}
                </AppText>
                <AppText
                    variant="bodyStrong"
                    color={isTooLong ? colors.error : undefined}
                    numberOfLines={2}
                    style={styles.name}
                >
                    {name}
                </AppText>
                <AppIcon
                    name={isTooLong ? "alert-circle-outline" : "pencil-outline"}
                    size={18}
                    color={isTooLong ? colors.error : colors.outline}
                />
            </PressableSurface>
            {onMove && (
                <>
                    <RoundIconButton
                        variant="plain"
                        icon="chevron-up"
                        label={t("bracket.setup.moveUp", { name })}
                        disabled={seed === 1}
                        onPress={() => onMove(-1)}
                    />
                    <RoundIconButton
                        variant="plain"
                        icon="chevron-down"
                        label={t("bracket.setup.moveDown", { name })}
                        disabled={isLast}
                        onPress={() => onMove(1)}
                    />
                </>
            )}
        </CardSegment>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: "row", alignItems: "center", paddingRight: spacing.xs },
    player: {
        flex: 1,
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.sm,
        minHeight: sizes.touchTarget + spacing.xs,
        paddingRight: spacing.md,
    },
    seed: { minWidth: 28 },
    name: { flex: 1 },
});
