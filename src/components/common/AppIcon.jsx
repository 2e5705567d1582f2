import { StyleSheet, Text } from "react-native";
import glyphs from "../../../assets/fonts/iconGlyphs.json";
import { colors, fontFamilies } from "../../theme/theme.js";

/**
 * A decorative Material Design icon. The control or text beside it carries the accessible name.
 * `npm run icons` adds a new `name` to the font.
 */
export default function AppIcon({ name, size = 20, color = colors.onSurface, style }) {
    return (
        <Text aria-hidden allowFontScaling={false} style={[styles.icon, { fontSize: size, color }, style]}>
            {glyphs[name]}
        </Text>
    );
}

const styles = StyleSheet.create({
    icon: { fontFamily: fontFamilies.icons, fontWeight: "normal", userSelect: "none" },
});
