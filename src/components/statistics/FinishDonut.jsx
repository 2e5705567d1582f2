import { sumFinishCounts } from "@spinward/domain";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, G } from "react-native-svg";
import { colors, finishVisuals } from "../../theme/theme.js";
import { formatNumber } from "../../utils/formatting.js";
import AppText from "../common/AppText.jsx";
import { buildDonutSegments } from "./donutSegments.js";

const RADIUS = 43;
const STROKE_WIDTH = 14;
const MAX_LARGE_TOTAL = 9999;
const CIRCLE = { circumference: 2 * Math.PI * RADIUS, gapLength: 3 };

/** The share of each finish type as a ring around the total. */
export default function FinishDonut({ finishCounts, size }) {
    const { t } = useTranslation();
    const totalCount = sumFinishCounts(finishCounts);
    return (
        <View accessible role="img" aria-label={t("me.stats.chartLabel", { count: totalCount })}>
            <Svg width={size} height={size} viewBox="-50 -50 100 100">
                <G transform="rotate(-90)" fill="none" strokeWidth={STROKE_WIDTH}>
                    {totalCount === 0 && <Circle r={RADIUS} stroke={colors.hairline} />}
                    {buildDonutSegments(finishCounts, CIRCLE).map(({ type, offset, length }) => (
                        <Circle
                            key={type}
                            r={RADIUS}
                            stroke={finishVisuals[type].color}
                            strokeDasharray={[length, CIRCLE.circumference - length]}
                            strokeDashoffset={CIRCLE.circumference - offset}
                        />
                    ))}
                </G>
            </Svg>
            <View style={styles.center}>
                <AppText
                    variant={totalCount > MAX_LARGE_TOTAL ? "numeral" : "title"}
                    maxFontSizeMultiplier={1}
                >
                    {formatNumber(totalCount)}
                </AppText>
                <AppText variant="caption" maxFontSizeMultiplier={1}>
                    {t("me.stats.finishes", { count: totalCount })}
                </AppText>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    center: { position: "absolute", inset: 0, alignItems: "center", justifyContent: "center" },
});
