import { deriveTopAppearance } from "@spinward/domain";
import { StyleSheet, View } from "react-native";
import { colors } from "../../theme/theme.js";
import AppText from "./AppText.jsx";
import SpinMotion from "./SpinMotion.jsx";
import SpinningTop from "./SpinningTop.jsx";

const INITIAL_TO_SIZE_RATIO = 0.32;

/**
 * A player's decorative top. Colour and blade count derive from `userId`; `color` overrides the colour.
 * Without `nickname` (loading or deleted) it is grey. `spinUp` turns the blades when it appears.
 */
export default function TopAvatar({ userId, nickname, size = 44, color, spinUp = false, style }) {
    const appearance = deriveTopAppearance(userId ?? "");
    const topColor = color ?? (nickname ? appearance.color : colors.outline);
    const fontSize = Math.round(size * INITIAL_TO_SIZE_RATIO);
    const top = (
        <SpinningTop size={size} color={topColor} bladeCount={appearance.bladeCount} hasHub={!nickname} />
    );
    return (
        <View aria-hidden style={[{ width: size, height: size }, style]}>
            {spinUp ? <SpinMotion>{top}</SpinMotion> : top}
            {nickname ? (
                <View style={styles.core}>
                    <AppText
                        variant="title"
                        color={topColor}
                        allowFontScaling={false}
                        style={{ fontSize, lineHeight: fontSize * 1.3 }}
                    >
                        {Array.from(nickname)[0].toUpperCase()}
                    </AppText>
                </View>
            ) : null}
        </View>
    );
}

const styles = StyleSheet.create({
    core: { position: "absolute", inset: 0, alignItems: "center", justifyContent: "center" },
});
