import { getTitleProgress } from "@spinward/domain";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../theme/theme.js";
import { formatNumber } from "../../utils/formatting.js";
import AppText from "../common/AppText.jsx";
import ProgressTrack from "../common/ProgressTrack.jsx";
import TitleBadge from "../common/TitleBadge.jsx";

/** The held title, a track and the next title. The track fills from `previousStarCoins` when that is given. */
export default function TitleProgress({
    titleLevel,
    starCoins,
    previousStarCoins = 0,
    showCaption = true,
    style,
}) {
    const { t } = useTranslation();
    const { nextTitle, missingCoins, fraction } = getTitleProgress({ titleLevel, starCoins });
    const previousFraction = getTitleProgress({ titleLevel, starCoins: previousStarCoins }).fraction;
    const caption = nextTitle
        ? t("me.titles.missingCoins", {
              count: missingCoins,
              amount: formatNumber(missingCoins),
              title: t(`titles.${nextTitle.name}`),
          })
        : t("me.titles.highest");

    return (
        <View style={[styles.progress, style]}>
            <View style={styles.row}>
                <TitleBadge level={titleLevel} />
                <ProgressTrack
                    progress={fraction}
                    from={previousFraction}
                    label={caption}
                    style={styles.track}
                />
                {nextTitle && <TitleBadge level={nextTitle.level} />}
            </View>
            {showCaption && <AppText variant="caption">{caption}</AppText>}
        </View>
    );
}

const styles = StyleSheet.create({
    progress: { gap: spacing.sm },
    row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
    track: { flex: 1 },
});
