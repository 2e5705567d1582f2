import { StyleSheet, View } from "react-native";
import { colors, gradients, radii, shadows, sizes, spacing } from "../../theme/theme.js";
import AppIcon from "./AppIcon.jsx";
import GradientFill from "./GradientFill.jsx";
import PressableSurface from "./PressableSurface.jsx";

/** The main action of a list screen. Pass it to `ScreenLayout` as `floatingAction`. */
export default function FloatingActionButton({ icon = "plus", label, onPress }) {
    return (
        <PressableSurface label={label} onPress={onPress} style={styles.button}>
            <View style={styles.face}>
                <GradientFill colors={gradients.button} />
                <AppIcon name={icon} size={28} color={colors.onPrimary} />
            </View>
        </PressableSurface>
    );
}

const styles = StyleSheet.create({
    button: {
        position: "absolute",
        right: spacing.screen,
        bottom: spacing.screen,
        borderRadius: radii.card,
        boxShadow: shadows.floating,
    },
    face: {
        width: sizes.floatingAction,
        height: sizes.floatingAction,
        alignItems: "center",
        justifyContent: "center",
        borderRadius: radii.card,
        overflow: "hidden",
    },
});
