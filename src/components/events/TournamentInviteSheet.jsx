import { useTranslation } from "react-i18next";
import { Share, StyleSheet, View } from "react-native";

import { useServices } from "../../context/services.js";
import { spacing } from "../../theme/theme.js";
import AppText from "../common/AppText.jsx";
import CodeBoxes from "../common/CodeBoxes.jsx";
import CopyChip from "../common/CopyChip.jsx";
import FilterChip from "../common/FilterChip.jsx";
import QrCodePanel from "../common/QrCodePanel.jsx";
import { showErrorMessage } from "../layout/flashMessages.js";
import { useIsCompactScreen } from "../layout/useIsCompactScreen.js";
import BottomSheet from "../modals/BottomSheet.jsx";

const QR_SIZE = 200;
const COMPACT_QR_SIZE = 140;

export default function TournamentInviteSheet({ tournament: { name, inviteCode: code }, visible, onClose }) {
    const { t } = useTranslation();
    const isCompact = useIsCompactScreen();
    const url = `${useServices().config.publicPagesUrl}/tournament/${code}`;

    function handleShare() {
        Share.share({ message: t("events.invite.shareMessage", { name, code, url }) }).catch(
            showErrorMessage,
        );
    }

    return (
        <BottomSheet visible={visible} title={t("events.invite.title")} onClose={onClose}>
            <View style={styles.row}>
                <QrCodePanel
                    value={url}
                    label={t("events.invite.qrLabel")}
                    size={isCompact ? COMPACT_QR_SIZE : QR_SIZE}
                />
            </View>
            <CodeBoxes code={code} />
            <AppText variant="caption" align="center">
                {t("events.invite.hint")}
            </AppText>
            <View style={styles.row}>
                <CopyChip text={code} />
                <FilterChip icon="share-variant-outline" label={t("common.share")} onPress={handleShare} />
            </View>
        </BottomSheet>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", gap: spacing.sm },
});
