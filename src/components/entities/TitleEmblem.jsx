import { StyleSheet, View } from "react-native";
import { colors, titleVisuals } from "../../theme/theme.js";
import AppIcon from "../common/AppIcon.jsx";
import SpinMotion from "../common/SpinMotion.jsx";
import SpinningTop from "../common/SpinningTop.jsx";

const BASE_BLADE_COUNT = 3;
const ICON_TO_SIZE_RATIO = 0.36;

/** A title's decorative top: its colour, its icon, and one more blade for each level. */
export default function TitleEmblem({ title, size, locked = false, spinUp = false }) {
    const { color, icon } = locked ? { color: colors.outline, icon: "lock" } : titleVisuals[title.name];
    const top = (
        <SpinningTop size={size} color={color} bladeCount={BASE_BLADE_COUNT + title.level} hasHub={false} />
    );
    return (
        <View>
            {spinUp ? <SpinMotion>{top}</SpinMotion> : top}
            <View style={styles.core}>
                <AppIcon name={icon} size={size * ICON_TO_SIZE_RATIO} color={color} />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    core: { position: "absolute", inset: 0, alignItems: "center", justifyContent: "center" },
});
