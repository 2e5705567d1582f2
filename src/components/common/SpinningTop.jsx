import { buildBladePath, TOP_GEOMETRY } from "@spinward/domain";
import { memo, useId } from "react";
import { View } from "react-native";
import Svg, { Circle, Defs, Path, RadialGradient, Stop } from "react-native-svg";
import { colors } from "../../theme/theme.js";

/** The decorative drawing of a top from above. `hasHub={false}` leaves the core empty for an initial. */
function SpinningTop({
    size,
    color = colors.primary,
    bladeCount = TOP_GEOMETRY.logoBladeCount,
    hasHub = true,
    style,
}) {
    const gradientId = useId();
    return (
        <View aria-hidden style={style}>
            <Svg width={size} height={size} viewBox={TOP_GEOMETRY.viewBox}>
                <Defs>
                    <RadialGradient
                        id={gradientId}
                        cx="0"
                        cy="0"
                        r={TOP_GEOMETRY.tipRadius}
                        gradientUnits="userSpaceOnUse"
                    >
                        {TOP_GEOMETRY.bladeStops.map(({ offset, opacity }) => (
                            <Stop key={offset} offset={offset} stopColor={color} stopOpacity={opacity} />
                        ))}
                    </RadialGradient>
                </Defs>
                <Path d={buildBladePath(bladeCount)} fill={`url(#${gradientId})`} />
                <Circle r={TOP_GEOMETRY.ringRadius} fill={color} />
                <Circle r={TOP_GEOMETRY.coreRadius} fill={TOP_GEOMETRY.coreColor} />
                {hasHub && (
                    <Circle
                        r={TOP_GEOMETRY.arcRadius}
                        fill="none"
                        stroke={color}
                        strokeOpacity={TOP_GEOMETRY.arcOpacity}
                        strokeWidth={TOP_GEOMETRY.arcWidth}
                        strokeDasharray={TOP_GEOMETRY.arcDashes}
                    />
                )}
                {hasHub && <Circle r={TOP_GEOMETRY.hubRadius} fill={color} />}
            </Svg>
        </View>
    );
}

export default memo(SpinningTop);
