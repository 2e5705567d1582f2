import { memo, useId } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Svg, { Circle, Defs, RadialGradient, Rect, Stop } from "react-native-svg";
import { colors } from "../../theme/theme.js";

// centerX is a fraction of the screen's width; centerY is in points below the top safe area.
const VARIANTS = {
    corner: { centerX: 0.85, centerY: -4, color: colors.primary, glowOpacity: 0.26 },
    profile: { centerX: 0.13, centerY: 44, color: colors.primary, glowOpacity: 0.24 },
    tournament: { centerX: 0.85, centerY: -4, color: colors.tertiary, glowOpacity: 0.26 },
    brand: { centerX: 0.5, centerY: 92, color: colors.primary, glowOpacity: 0.24 },
    arena: { centerX: 0.5, centerY: 180, color: colors.primary, glowOpacity: 0.24 },
    victory: { centerX: 0.5, centerY: 120, color: colors.gold, glowOpacity: 0.26 },
};
const RINGS = [
    { radius: 80, opacity: 0.18 },
    { radius: 135, opacity: 0.13 },
    { radius: 250, opacity: 0.08 },
    { radius: 330, opacity: 0.06 },
];
const RAIL_RADIUS = 190;
const GLOW_RADIUS = 430;

/** A stadium seen from above: a glow, rings and a toothed rail. */
function StadiumBackdrop({ variant, topInset }) {
    const { width, height } = useWindowDimensions();
    const id = useId();
    const { centerX, centerY, color, glowOpacity } = VARIANTS[variant];
    const center = { cx: width * centerX, cy: topInset + centerY };
    return (
        <View aria-hidden style={styles.backdrop}>
            <Svg width={width} height={height}>
                <Defs>
                    <RadialGradient
                        id={`${id}-glow`}
                        {...center}
                        r={GLOW_RADIUS}
                        gradientUnits="userSpaceOnUse"
                    >
                        <Stop offset={0} stopColor={color} stopOpacity={glowOpacity} />
                        <Stop offset={1} stopColor={color} stopOpacity={0} />
                    </RadialGradient>
                    <RadialGradient
                        id={`${id}-floor`}
                        cx={0}
                        cy={height}
                        r={GLOW_RADIUS}
                        gradientUnits="userSpaceOnUse"
                    >
                        <Stop offset={0} stopColor={colors.tertiaryContainer} stopOpacity={0.55} />
                        <Stop offset={1} stopColor={colors.tertiaryContainer} stopOpacity={0} />
                    </RadialGradient>
                </Defs>
                <Rect width={width} height={height} fill={`url(#${id}-glow)`} />
                <Rect width={width} height={height} fill={`url(#${id}-floor)`} />
                {RINGS.map(({ radius, opacity }) => (
                    <Circle
                        key={radius}
                        {...center}
                        r={radius}
                        fill="none"
                        stroke={color}
                        strokeOpacity={opacity}
                    />
                ))}
                <Circle
                    {...center}
                    r={RAIL_RADIUS}
                    fill="none"
                    stroke={color}
                    strokeOpacity={0.1}
                    strokeWidth={9}
                    strokeDasharray="2 7"
                />
            </Svg>
        </View>
    );
}

export default memo(StadiumBackdrop);

const styles = StyleSheet.create({
    backdrop: { position: "absolute", inset: 0, overflow: "hidden", pointerEvents: "none" },
});
