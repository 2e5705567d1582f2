import { CODE_LENGTH, normalizeCode } from "@spinward/domain";
import { useState } from "react";
import { Platform, StyleSheet, TextInput, View } from "react-native";
import { colors, spacing } from "../../theme/theme.js";
import CodeBoxes from "./CodeBoxes.jsx";
import FieldError from "./FieldError.jsx";

// Both keyboards are Latin-only, so no input method composes text that the boxes cannot show.
const KEYBOARD_TYPE = Platform.select({ android: "visible-password", default: "ascii-capable" });

/**
 * Code boxes over one invisible input named `label`. `onChangeText` receives the normalised code, also from a
 * pasted link. `error` is translated text. Other props go to `TextInput`.
 */
export default function CodeInput({ label, value, onChangeText, error, style, ...inputProps }) {
    const [isFocused, setIsFocused] = useState(false);
    const activeIndex = isFocused ? Math.min(value.length, CODE_LENGTH - 1) : undefined;

    function handleChangeText(text) {
        onChangeText(Array.from(normalizeCode(text)).slice(0, CODE_LENGTH).join(""));
    }

    return (
        <View style={[styles.field, style]}>
            <View>
                <View aria-hidden>
                    <CodeBoxes code={value} activeIndex={activeIndex} invalid={Boolean(error)} />
                </View>
                <TextInput
                    aria-label={label}
                    aria-invalid={Boolean(error)}
                    value={value}
                    onChangeText={handleChangeText}
                    onFocus={() => setIsFocused(true)}
                    onBlur={() => setIsFocused(false)}
                    keyboardType={KEYBOARD_TYPE}
                    keyboardAppearance="dark"
                    autoCapitalize="characters"
                    autoComplete="off"
                    autoCorrect={false}
                    returnKeyType="go"
                    caretHidden
                    style={styles.input}
                    {...inputProps}
                />
            </View>
            <FieldError message={error} style={styles.error} />
        </View>
    );
}

const styles = StyleSheet.create({
    field: { alignSelf: "stretch", gap: spacing.sm },
    // iOS delivers no touches, and so no paste menu, to a view with an opacity of 0.01 or less.
    input: { position: "absolute", inset: 0, opacity: 0.02, color: colors.transparent },
    error: { justifyContent: "center" },
});
