import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";
import { colors } from "../../theme/theme.js";
import AppIcon from "./AppIcon.jsx";
import SpinningTop from "./SpinningTop.jsx";

/** A decorative stadium that holds a top or, when given, `icon`. */
export default function ArenaDrawing({ size, icon, color = colors.primary }) {
    return (
        <View aria-hidden>
            <Svg width={size} height={size} viewBox="-96 -96 192 192">
                <Circle
                    r={94}
                    fill="none"
                    stroke={color}
                    strokeOpacity={0.35}
                    strokeWidth={2}
                    strokeDasharray="5 4"
                />
                <Circle r={70} fill={color} fillOpacity={0.08} stroke={color} strokeOpacity={0.25} />
            </Svg>
            <View style={styles.center}>
                {icon ? (
                    <AppIcon name={icon} size={size * 0.3} color={color} />
                ) : (
                    <SpinningTop size={size * 0.41} color={color} bladeCount={6} />
                )}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    center: { position: "absolute", inset: 0, alignItems: "center", justifyContent: "center" },
});
