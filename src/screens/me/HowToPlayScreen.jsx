import { COIN_CLAIM_AMOUNT, FINISH_POINTS, FINISH_TYPES, INITIAL_STAR_COINS } from "@spinward/domain";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import AppText from "../../components/common/AppText.jsx";
import PillButton from "../../components/common/PillButton.jsx";
import SectionHeader from "../../components/common/SectionHeader.jsx";
import SurfaceCard from "../../components/common/SurfaceCard.jsx";
import ScreenLayout from "../../components/layout/ScreenLayout.jsx";
import GuideRow from "../../components/me/GuideRow.jsx";
import { colors, currencyVisuals, finishVisuals, spacing } from "../../theme/theme.js";
import { formatSignedNumber } from "../../utils/formatting.js";

const STEP_ICONS = {
    find: "bulletin-board",
    pair: "qrcode-scan",
    stake: "star-circle-outline",
    score: "sword-cross",
};

export default function HowToPlayScreen({ navigation }) {
    const { t } = useTranslation();
    const footer = (
        <PillButton
            label={t("me.leaderboards.findBattle")}
            onPress={() => navigation.popTo("Tabs", { screen: "Board" })}
        />
    );
    return (
        <ScreenLayout title={t("me.menu.howToPlay")} footer={footer} showOfflineStrip={false} scroll>
            <AppText color={colors.onSurfaceVariant}>{t("me.howToPlay.intro")}</AppText>
            <SurfaceCard style={styles.card}>
                {Object.entries(STEP_ICONS).map(([step, icon], index) => (
                    <GuideRow
                        key={step}
                        icon={icon}
                        title={`${index + 1}. ${t(`me.howToPlay.steps.${step}.title`)}`}
                        text={t(`me.howToPlay.steps.${step}.text`)}
                    />
                ))}
            </SurfaceCard>
            <SectionHeader title={t("me.howToPlay.finishesTitle")} />
            <SurfaceCard style={styles.card}>
                {FINISH_TYPES.map((type) => (
                    <GuideRow
                        key={type}
                        {...finishVisuals[type]}
                        title={t(`battle.finishes.${type}`)}
                        figure={formatSignedNumber(FINISH_POINTS[type])}
                        text={t(`me.howToPlay.finishes.${type}`)}
                    />
                ))}
            </SurfaceCard>
            <SurfaceCard style={styles.card}>
                <GuideRow
                    {...currencyVisuals.coins}
                    title={t("me.howToPlay.coinsTitle")}
                    text={t("me.howToPlay.coins", { initial: INITIAL_STAR_COINS, claim: COIN_CLAIM_AMOUNT })}
                />
                <GuideRow
                    icon="shield-check-outline"
                    color={colors.tertiary}
                    title={t("me.howToPlay.safetyTitle")}
                    text={t("me.howToPlay.safety")}
                />
            </SurfaceCard>
        </ScreenLayout>
    );
}

const styles = StyleSheet.create({
    card: { gap: spacing.lg },
});
