import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../theme/theme.js";
import AppText from "../common/AppText.jsx";
import ProgressTrack from "../common/ProgressTrack.jsx";
import SurfaceCard from "../common/SurfaceCard.jsx";
import BracketNavigationButtons from "./BracketNavigationButtons.jsx";

/** The bar under a bracket: its progress, and the ways to move around it. */
function BracketProgressBar({ playedCount, matchCount, ...buttonProps }) {
    const { t } = useTranslation();
    const progressText = t("bracket.progress", { playedCount, matchCount });
    return (
        <SurfaceCard style={styles.bar}>
            <View style={styles.progress}>
                <AppText variant="label" maxFontSizeMultiplier={1.15}>
                    {progressText}
                </AppText>
                <ProgressTrack progress={playedCount / matchCount} label={progressText} height={6} />
            </View>
            <BracketNavigationButtons {...buttonProps} />
        </SurfaceCard>
    );
}

export default memo(BracketProgressBar);

const styles = StyleSheet.create({
    bar: { flexDirection: "row", alignItems: "center", gap: spacing.xs, padding: spacing.sm },
    progress: { flex: 1, gap: spacing.xs, paddingHorizontal: spacing.xs },
});
