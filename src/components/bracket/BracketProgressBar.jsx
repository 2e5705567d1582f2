import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../theme/theme.js";
import AppText from "../common/AppText.jsx";
import ProgressTrack from "../common/ProgressTrack.jsx";
import RoundIconButton from "../common/RoundIconButton.jsx";
import SurfaceCard from "../common/SurfaceCard.jsx";

/** The bar under a bracket: its progress, and the ways to move around it. `onFit` is given only with a grid. */
export default function BracketProgressBar({ playedCount, matchCount, onSearch, onChooseRound, onFit }) {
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
            <RoundIconButton icon="magnify" label={t("bracket.search.title")} onPress={onSearch} />
            <RoundIconButton
                icon="format-list-numbered"
                label={t("bracket.grid.rounds")}
                onPress={onChooseRound}
            />
            {onFit && (
                <RoundIconButton icon="fit-to-screen-outline" label={t("bracket.grid.fit")} onPress={onFit} />
            )}
        </SurfaceCard>
    );
}

const styles = StyleSheet.create({
    bar: { flexDirection: "row", alignItems: "center", gap: spacing.xs, padding: spacing.sm },
    progress: { flex: 1, gap: spacing.xs, paddingHorizontal: spacing.xs },
});
