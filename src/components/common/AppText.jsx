import { Children } from "react";
import { StyleSheet, Text } from "react-native";
import { colors, fontFamilies, typography } from "../../theme/theme.js";

const CJK_PATTERN = /[\u2E80-\u9FFF\uF900-\uFAFF\uFF00-\uFFEF]/;
const MAX_FONT_SCALE = 1.6;

function containsCjk(children) {
    return Children.toArray(children).some((child) => typeof child === "string" && CJK_PATTERN.test(child));
}

/** All text of the app. `variant` is a key of `typography`; other props go to `Text`. */
export default function AppText({ variant = "body", color, align, style, children, ...textProps }) {
    // The heading font has no CJK glyphs, and the system would substitute them in regular weight.
    const needsSystemBold = typography[variant].fontFamily === fontFamilies.heading && containsCjk(children);
    return (
        <Text
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={[
                styles.text,
                variantStyles[variant],
                needsSystemBold && styles.systemBold,
                color && { color },
                align && { textAlign: align },
                style,
            ]}
            {...textProps}
        >
            {children}
        </Text>
    );
}

const variantStyles = StyleSheet.create(typography);

const styles = StyleSheet.create({
    text: { color: colors.onSurface },
    systemBold: { fontFamily: "System", fontWeight: "700" },
});
