import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { colors } from "../../../theme/theme.js";
import AppText from "../../common/AppText.jsx";
import CopyChip from "../../common/CopyChip.jsx";
import PillButton from "../../common/PillButton.jsx";
import QrCodePanel from "../../common/QrCodePanel.jsx";
import { useIsCompactScreen } from "../../layout/useIsCompactScreen.js";
import BottomSheet from "../../modals/BottomSheet.jsx";
import { useBracketLink } from "../useBracketLink.js";

export default function ShareSheet({ bracket, onClose }) {
    const { t } = useTranslation();
    const isCompact = useIsCompactScreen();
    const { link, shareLink } = useBracketLink(bracket);
    const footer = (
        <PillButton
            icon="share-variant-outline"
            label={t("bracket.share.send")}
            onPress={() => shareLink()}
        />
    );
    return (
        <BottomSheet visible title={t("bracket.share.title")} footer={footer} onClose={onClose}>
            <AppText color={colors.onSurfaceVariant}>{t("bracket.share.message")}</AppText>
            <QrCodePanel value={link} label={t("bracket.share.qrCode")} size={isCompact ? 150 : 220} />
            <CopyChip text={link} label={t("bracket.share.copy")} style={styles.copy} />
        </BottomSheet>
    );
}

const styles = StyleSheet.create({
    copy: { alignSelf: "center" },
});
