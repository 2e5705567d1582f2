import { parseInteger } from "@spinward/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, View } from "react-native";
import { colors, fontFamilies, sizes, spacing, typography } from "../../theme/theme.js";
import FieldError from "./FieldError.jsx";
import RoundIconButton from "./RoundIconButton.jsx";

/**
 * An integer that can be stepped or typed. The buttons stay within `min` and `max`; typed text is reported
 * unclamped, as NaN when it is not an integer, so that the caller can explain the refusal through `error`.
 */
export default function NumberStepper({
    label,
    value,
    onChange,
    min = 0,
    max = Infinity,
    step = 1,
    variant = "hero",
    color = colors.primary,
    error,
    disabled = false,
    style,
}) {
    const { t } = useTranslation();
    const [typedText, setTypedText] = useState("");
    const isInvalid = Number.isNaN(value);
    const formattedValue = isInvalid ? "" : String(value);
    const text = Object.is(parseInteger(typedText), value) ? typedText : formattedValue;

    function handleChangeText(nextText) {
        setTypedText(nextText);
        onChange(parseInteger(nextText));
    }

    function handleStep(delta) {
        onChange(isInvalid ? min : Math.min(max, Math.max(min, value + delta)));
    }

    return (
        <View style={[styles.stepper, style]}>
            <View style={styles.row}>
                <RoundIconButton
                    icon="minus"
                    label={t("common.decrease", { label })}
                    disabled={disabled || value <= min}
                    onPress={() => handleStep(-step)}
                />
                <TextInput
                    aria-label={label}
                    aria-invalid={Boolean(error)}
                    value={text}
                    onChangeText={handleChangeText}
                    readOnly={disabled}
                    inputMode="numeric"
                    returnKeyType="done"
                    keyboardAppearance="dark"
                    selectTextOnFocus
                    selectionColor={colors.primary}
                    maxFontSizeMultiplier={1.2}
                    style={[
                        styles.input,
                        { fontSize: typography[variant].fontSize, color: error ? colors.error : color },
                    ]}
                />
                <RoundIconButton
                    icon="plus"
                    label={t("common.increase", { label })}
                    disabled={disabled || value >= max}
                    onPress={() => handleStep(step)}
                />
            </View>
            <FieldError message={error} style={styles.error} />
        </View>
    );
}

const styles = StyleSheet.create({
    stepper: { gap: spacing.xs },
    row: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
    input: {
        flex: 1,
        minWidth: 0,
        minHeight: sizes.touchTarget,
        padding: 0,
        textAlign: "center",
        fontFamily: fontFamilies.heading,
        outlineWidth: 0,
        outlineStyle: "solid",
    },
    error: { justifyContent: "center" },
});
