import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../theme/theme.js";
import { formatNumber } from "../../utils/formatting.js";
import AppText from "../common/AppText.jsx";
import TopAvatar from "../common/TopAvatar.jsx";
import { useIsCompactScreen } from "../layout/useIsCompactScreen.js";

const AVATAR_SIZE = 72;
const COMPACT_AVATAR_SIZE = 52;

/** A player's avatar, nickname, city and battle count, with `children` at the end of the row. */
export default function ProfileSummary({ profile, children }) {
    const { t } = useTranslation();
    const isCompact = useIsCompactScreen();
    const battleCount = profile.wins + profile.losses;
    return (
        <View style={styles.row}>
            <TopAvatar
                userId={profile.id}
                nickname={profile.nickname}
                size={isCompact ? COMPACT_AVATAR_SIZE : AVATAR_SIZE}
                spinUp
            />
            <View style={styles.text}>
                <AppText
                    role="heading"
                    variant={isCompact ? "title" : "headline"}
                    numberOfLines={2}
                    maxFontSizeMultiplier={1.2}
                >
                    {profile.nickname}
                </AppText>
                <AppText variant="caption">
                    {t("me.summary.battles", {
                        city: t(`cities.${profile.homeCity}`),
                        count: battleCount,
                        amount: formatNumber(battleCount),
                    })}
                </AppText>
            </View>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
    text: { flex: 1 },
});
