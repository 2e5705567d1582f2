import MaskedView from "@react-native-masked-view/masked-view";
import { StyleSheet, View } from "react-native";
import { mixColors } from "../../theme/colorMath.js";
import { gradients } from "../../theme/theme.js";
import AppText from "./AppText.jsx";
import GradientFill from "./GradientFill.jsx";

const MAX_FONT_SCALE = 1.2;

/** A heading filled with the brand gradient. `children` is a string; `align` is "left" or "center". */
export default function GradientHeading({
    variant = "display",
    align = "left",
    numberOfLines,
    maxFontSizeMultiplier = MAX_FONT_SCALE,
    style,
    children,
}) {
    const characters = Array.from(children);
    // Each glyph has its own colour, so the mask alone shows the gradient where masking is unsupported.
    const glyphs = characters.map((character, index) => (
        <AppText
            key={index}
            variant={variant}
            maxFontSizeMultiplier={maxFontSizeMultiplier}
            color={mixColors(...gradients.heading, (index + 0.5) / characters.length)}
        >
            {character}
        </AppText>
    ));
    const text = (
        <AppText
            variant={variant}
            align={align}
            numberOfLines={numberOfLines}
            maxFontSizeMultiplier={maxFontSizeMultiplier}
        >
            {glyphs}
        </AppText>
    );

    return (
        <View
            accessible
            role="heading"
            aria-label={children}
            style={[align === "center" ? styles.centered : styles.leading, style]}
        >
            <MaskedView maskElement={text}>
                <GradientFill colors={gradients.heading} direction="horizontal" />
                <View aria-hidden style={styles.sizer}>
                    {text}
                </View>
            </MaskedView>
        </View>
    );
}

const styles = StyleSheet.create({
    leading: { alignSelf: "flex-start", maxWidth: "100%" },
    centered: { alignSelf: "center", maxWidth: "100%" },
    sizer: { opacity: 0 },
});
