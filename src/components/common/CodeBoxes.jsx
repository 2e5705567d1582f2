import { CODE_LENGTH } from "@spinward/domain";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { colors, radii, sizes, spacing } from "../../theme/theme.js";
import AppText from "./AppText.jsx";

const MAX_BOX_WIDTH = 44;

/** Shows `code` one character to a box, announced as "Code K 7 M X 4 P D". */
export default function CodeBoxes({ code, activeIndex, invalid = false, style }) {
    const { t } = useTranslation();
    const characters = Array.from(code);
    return (
        <View
            accessible
            role="img"
            aria-label={t("common.spelledCode", { characters: characters.join(" ") })}
            style={[styles.row, style]}
        >
            {Array.from({ length: CODE_LENGTH }, (_, index) => (
                <View
                    key={index}
                    style={[styles.box, invalid && styles.invalid, index === activeIndex && styles.active]}
                >
                    <AppText variant="codeLarge" color={colors.primary} maxFontSizeMultiplier={1.2}>
                        {characters[index]}
                    </AppText>
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: "row",
        alignSelf: "stretch",
        justifyContent: "center",
        gap: spacing.xs + spacing.xxs,
    },
    box: {
        flex: 1,
        maxWidth: MAX_BOX_WIDTH,
        height: sizes.button,
        alignItems: "center",
        justifyContent: "center",
        borderRadius: radii.badge,
        borderWidth: 1,
        borderColor: colors.controlBorder,
        backgroundColor: colors.background,
    },
    active: { borderColor: colors.primary, borderWidth: 2 },
    invalid: { borderColor: colors.error },
});
