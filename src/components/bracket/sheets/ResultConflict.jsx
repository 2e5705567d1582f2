import { useTranslation } from "react-i18next";

import NoticeStrip from "../../common/NoticeStrip.jsx";
import PillButton from "../../common/PillButton.jsx";
import { formatMatchSummary } from "../matchText.js";

/** Shows what another editor did to the open match. `latestMatch` is null when its players have changed. */
export default function ResultConflict({ latestMatch, onContinue, onClose }) {
    const { t } = useTranslation();
    if (!latestMatch) {
        return (
            <>
                <NoticeStrip message={t("bracket.result.playersChanged")} />
                <PillButton variant="secondary" label={t("common.close")} onPress={onClose} />
            </>
        );
    }
    const message =
        latestMatch.status === "finished"
            ? t("bracket.result.changedResult", { summary: formatMatchSummary(t, latestMatch) })
            : t("bracket.result.changedCleared");
    return (
        <>
            <NoticeStrip title={t("bracket.result.changedTitle")} message={message} />
            <PillButton label={t("bracket.result.keepTheirs")} onPress={onClose} />
            <PillButton variant="secondary" label={t("bracket.result.useMine")} onPress={onContinue} />
        </>
    );
}
