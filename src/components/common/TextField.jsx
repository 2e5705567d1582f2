import { countCharacters } from "@spinward/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, TextInput, View } from "react-native";
import { colors, sizes, spacing, typography } from "../../theme/theme.js";
import AppText from "./AppText.jsx";
import FieldError from "./FieldError.jsx";
import FieldFrame from "./FieldFrame.jsx";
import RoundIconButton from "./RoundIconButton.jsx";

const MULTILINE_MIN_HEIGHT = 112;
// iOS does not move an input that scrolls by itself above the keyboard, so there it grows with its text.
const CAN_MULTILINE_SCROLL = Platform.OS !== "ios";
const MULTILINE_MAX_HEIGHT = CAN_MULTILINE_SCROLL ? 260 : undefined;

/**
 * A text input whose `label` floats above the text. `error` is translated text and replaces `hint`.
 * `maxCharacters` shows a code-point counter and never truncates, since `maxLength` breaks Zhuyin input.
 * `password` adds the visibility toggle. `ref` and other props go to `TextInput`.
 */
export default function TextField({
    label,
    value,
    error,
    hint,
    placeholder,
    maxCharacters,
    password = false,
    multiline = false,
    readOnly = false,
    onFocus,
    onBlur,
    style,
    inputStyle,
    ...inputProps
}) {
    const { t } = useTranslation();
    const [isFocused, setIsFocused] = useState(false);
    const [isRevealed, setIsRevealed] = useState(false);
    const isLabelRaised = isFocused || Boolean(value) || Boolean(placeholder);
    const focusColor = isFocused ? colors.primary : undefined;
    const characterCount = maxCharacters ? countCharacters(value) : 0;

    function handleFocus(event) {
        setIsFocused(true);
        onFocus?.(event);
    }

    function handleBlur(event) {
        setIsFocused(false);
        onBlur?.(event);
    }

    return (
        <View style={[styles.field, style]}>
            <FieldFrame focused={isFocused} invalid={Boolean(error)}>
                <TextInput
                    aria-label={label}
                    aria-invalid={Boolean(error)}
                    value={value}
                    placeholder={isLabelRaised ? placeholder : label}
                    placeholderTextColor={isLabelRaised ? colors.outline : colors.onSurfaceVariant}
                    selectionColor={colors.primary}
                    keyboardAppearance="dark"
                    multiline={multiline}
                    readOnly={readOnly}
                    scrollEnabled={CAN_MULTILINE_SCROLL || !multiline}
                    secureTextEntry={password && !isRevealed}
                    {...(password && { autoCapitalize: "none", autoCorrect: false })}
                    onFocus={handleFocus}
                    onBlur={handleBlur}
                    style={[
                        styles.input,
                        multiline && styles.multiline,
                        isLabelRaised && (multiline ? styles.multilineUnderLabel : styles.underLabel),
                        readOnly && styles.readOnly,
                        inputStyle,
                    ]}
                    {...inputProps}
                />
                {isLabelRaised && (
                    <AppText
                        aria-hidden
                        variant="caption"
                        color={error ? colors.error : focusColor}
                        numberOfLines={1}
                        maxFontSizeMultiplier={1.15}
                        style={styles.label}
                    >
                        {label}
                    </AppText>
                )}
                {password && (
                    <RoundIconButton
                        variant="plain"
                        icon={isRevealed ? "eye-off-outline" : "eye-outline"}
                        label={t(isRevealed ? "common.hidePassword" : "common.showPassword")}
                        color={colors.onSurfaceVariant}
                        onPress={() => setIsRevealed(!isRevealed)}
                        style={styles.toggle}
                    />
                )}
            </FieldFrame>
            {Boolean(error || hint || maxCharacters) && (
                <View style={styles.footer}>
                    <View style={styles.message}>
                        <FieldError message={error} />
                        {!error && hint ? <AppText variant="caption">{hint}</AppText> : null}
                    </View>
                    {maxCharacters && (
                        <AppText
                            variant="caption"
                            color={characterCount > maxCharacters ? colors.error : undefined}
                        >
                            {`${characterCount}/${maxCharacters}`}
                        </AppText>
                    )}
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    field: { gap: spacing.xs },
    input: {
        flex: 1,
        minWidth: 0,
        minHeight: sizes.field - 2,
        paddingHorizontal: spacing.lg,
        paddingTop: spacing.lg,
        paddingBottom: spacing.lg,
        fontSize: typography.body.fontSize,
        color: colors.onSurface,
        outlineWidth: 0,
        outlineStyle: "solid",
    },
    readOnly: { color: colors.outline },
    underLabel: { paddingTop: spacing.xl + spacing.xxs, paddingBottom: spacing.sm - spacing.xxs },
    multiline: { minHeight: MULTILINE_MIN_HEIGHT, maxHeight: MULTILINE_MAX_HEIGHT, textAlignVertical: "top" },
    // A margin, not padding, so that scrolled text does not pass under the label.
    multilineUnderLabel: {
        marginTop: spacing.xl + spacing.xs,
        minHeight: MULTILINE_MIN_HEIGHT - spacing.xl - spacing.xs,
        paddingTop: 0,
        paddingBottom: spacing.sm,
    },
    label: {
        position: "absolute",
        top: spacing.sm - spacing.xxs,
        left: spacing.lg,
        right: spacing.lg,
        fontSize: typography.badge.fontSize,
        pointerEvents: "none",
    },
    toggle: { marginRight: spacing.xs },
    footer: { flexDirection: "row", gap: spacing.sm, paddingHorizontal: spacing.xs },
    message: { flex: 1 },
});
