import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { colors, spacing } from "../../theme/theme.js";
import { formatNumber } from "../../utils/formatting.js";
import AppIcon from "../common/AppIcon.jsx";
import AppText from "../common/AppText.jsx";
import SurfaceCard from "../common/SurfaceCard.jsx";
import PlayerHeader from "../entities/PlayerHeader.jsx";

export default function TournamentAbout({ tournament }) {
    const { t } = useTranslation();
    const { description, prizes, startTokens, organiserId } = tournament;
    const amount = t("common.amounts.tokens", { count: startTokens, amount: formatNumber(startTokens) });
    const sections = [
        { name: "prizes", icon: "trophy-outline", color: colors.gold, text: prizes },
        {
            name: "rules",
            icon: "hexagon-slice-6",
            color: colors.tertiary,
            text: t("events.about.rulesText", { amount }),
        },
    ];
    return (
        <View style={styles.about}>
            <SurfaceCard>
                <PlayerHeader userId={organiserId} caption={t("events.about.organiser")} />
                {description ? <AppText selectable>{description}</AppText> : null}
            </SurfaceCard>
            {sections
                .filter(({ text }) => text)
                .map(({ name, icon, color, text }) => (
                    <SurfaceCard key={name}>
                        <View style={styles.heading}>
                            <AppIcon name={icon} color={color} />
                            <AppText role="heading" aria-level={3} variant="title">
                                {t(`events.about.${name}`)}
                            </AppText>
                        </View>
                        <AppText selectable>{text}</AppText>
                    </SurfaceCard>
                ))}
            <AppText variant="caption">{t("events.about.disclaimer")}</AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    about: { gap: spacing.gap },
    heading: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
});
