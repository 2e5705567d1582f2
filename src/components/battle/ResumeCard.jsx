import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useUnsentScoreCount } from "../../data/scoring.js";
import { colors } from "../../theme/theme.js";
import AppIcon from "../common/AppIcon.jsx";
import AppText from "../common/AppText.jsx";
import SurfaceCard from "../common/SurfaceCard.jsx";

/** Leads back to the user's active match. */
export default function ResumeCard({ matchId }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const unsentCount = useUnsentScoreCount();
    return (
        <SurfaceCard
            tint={colors.primary}
            label={t("battle.resume.title")}
            onPress={() => navigation.navigate("Match", { matchId })}
            style={styles.card}
        >
            <AppIcon name="sword-cross" size={32} color={colors.primary} />
            <View style={styles.text}>
                <AppText variant="title">{t("battle.resume.title")}</AppText>
                <AppText variant="caption">
                    {unsentCount > 0
                        ? t("battle.sync.waiting", { count: unsentCount })
                        : t("battle.resume.message")}
                </AppText>
            </View>
            <AppIcon name="chevron-right" size={24} color={colors.primary} />
        </SurfaceCard>
    );
}

const styles = StyleSheet.create({
    card: { flexDirection: "row", alignItems: "center" },
    text: { flex: 1 },
});
