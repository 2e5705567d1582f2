import { parseInteger } from "@spinward/domain";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, View } from "react-native";

import { colors, radii, sizes, spacing, typography } from "../../../theme/theme.js";
import AppText from "../../common/AppText.jsx";
import PressableSurface from "../../common/PressableSurface.jsx";
import { useIsCompactScreen } from "../../layout/useIsCompactScreen.js";

// A battle to 4 points ends on 4, 5 or 6. A narrow phone has room for one button less.
const USUAL_SCORES = [0, 1, 2, 3, 4, 5, 6];

/** One player's score as text: one tap for a usual score, or typed. */
export default function ScorePicker({ name, seed, value, isWinner, disabled, onChange }) {
    const { t } = useTranslation();
    const scores = useIsCompactScreen() ? USUAL_SCORES.slice(0, -1) : USUAL_SCORES;

    function renderScore(score) {
        const isSelected = parseInteger(value) === score;
        return (
            <PressableSurface
                key={score}
                role="radio"
                aria-checked={isSelected}
                label={t("bracket.result.scoreChoice", { name, score })}
                disabled={disabled}
                onPress={() => onChange(String(score))}
                style={styles.target}
            >
                <View style={[styles.key, isSelected && styles.selectedKey]}>
                    <AppText variant="title" color={isSelected ? colors.onPrimary : colors.onSurface}>
                        {score}
                    </AppText>
                </View>
            </PressableSurface>
        );
    }

    return (
        <View style={styles.picker}>
            <View style={styles.player}>
                <AppText variant="badge" color={colors.onSurfaceVariant}>
                    {seed}
                </AppText>
                <AppText
                    variant="title"
                    color={isWinner ? colors.primary : undefined}
                    numberOfLines={2}
                    style={styles.name}
                >
                    {name}
                </AppText>
                <TextInput
                    aria-label={t("bracket.result.scoreField", { name })}
                    value={value}
                    onChangeText={onChange}
                    readOnly={disabled}
                    placeholder="–"
                    placeholderTextColor={colors.outline}
                    inputMode="numeric"
                    returnKeyType="done"
                    keyboardAppearance="dark"
                    selectTextOnFocus
                    selectionColor={colors.primary}
                    maxFontSizeMultiplier={1.2}
                    style={[styles.input, isWinner && styles.winnerInput]}
                />
            </View>
            <View style={styles.keys}>{scores.map(renderScore)}</View>
        </View>
    );
}

const styles = StyleSheet.create({
    picker: { gap: spacing.xs },
    player: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
    name: { flex: 1 },
    input: {
        width: 64,
        height: sizes.touchTarget,
        padding: 0,
        borderWidth: 1,
        borderColor: colors.controlBorder,
        borderRadius: radii.tile,
        backgroundColor: colors.surfaceContainerLowest,
        color: colors.onSurface,
        fontFamily: typography.headline.fontFamily,
        fontSize: typography.headline.fontSize,
        textAlign: "center",
    },
    winnerInput: { borderColor: colors.primary, color: colors.primary },
    keys: { flexDirection: "row", marginHorizontal: -spacing.xxs },
    target: { flex: 1, padding: spacing.xxs },
    key: {
        alignItems: "center",
        justifyContent: "center",
        minHeight: sizes.touchTarget,
        borderRadius: radii.tile,
        backgroundColor: colors.control,
    },
    selectedKey: { backgroundColor: colors.primary },
});
