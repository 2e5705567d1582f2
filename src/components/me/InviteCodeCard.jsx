import { useTranslation } from "react-i18next";
import { Share, StyleSheet, View } from "react-native";
import { useServices } from "../../context/services.js";
import { colors, spacing } from "../../theme/theme.js";
import AppText from "../common/AppText.jsx";
import CodeBoxes from "../common/CodeBoxes.jsx";
import CopyChip from "../common/CopyChip.jsx";
import PillButton from "../common/PillButton.jsx";
import QrCodePanel from "../common/QrCodePanel.jsx";
import SurfaceCard from "../common/SurfaceCard.jsx";
import { showErrorMessage } from "../layout/flashMessages.js";

const QR_CODE_SIZE = 120;

/** The user's own invite code, to scan, copy or share. */
export default function InviteCodeCard({ code }) {
    const { t } = useTranslation();
    const { config } = useServices();
    const url = `${config.publicPagesUrl}/invite/${code}`;

    function handleShare() {
        Share.share({ message: t("me.invite.shareMessage", { code, url }) }).catch(showErrorMessage);
    }

    return (
        <SurfaceCard>
            <AppText role="heading" aria-level={2} variant="headline" align="center">
                {t("me.invite.heading")}
            </AppText>
            <AppText color={colors.onSurfaceVariant} align="center">
                {t("me.invite.message")}
            </AppText>
            <QrCodePanel value={url} label={t("me.invite.qrLabel")} size={QR_CODE_SIZE} />
            <CodeBoxes code={code} />
            <View style={styles.actions}>
                <CopyChip text={code} />
                <PillButton compact icon="share-variant" label={t("me.invite.share")} onPress={handleShare} />
            </View>
        </SurfaceCard>
    );
}

const styles = StyleSheet.create({
    actions: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        justifyContent: "center",
        gap: spacing.sm,
    },
});
